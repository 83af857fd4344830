import { useRef, useState } from 'react';

/** The state and commands that a RichTextEditor shares with its RichTextToolbar. */
export const useRichTextEditor = () => {
  const ref = useRef(null);
  const [activeFormats, setActiveFormats] = useState([]);

  return {
    ref,
    activeFormats,
    setActiveFormats,
    toggleFormat(format) {
      ref.current.showAndroidKeyboard();
      ref.current.sendAction(format, 'result');
    },
    insertLink: ({ text, url }) => ref.current.insertLink(text, url),
    insertHtml: html => ref.current.insertHTML(html),
    /** Resolves to the current content, which `onChange` reports after a delay. */
    getHtml: () => ref.current.getContentHtml(),
  };
};
