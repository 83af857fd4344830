import { useEffect, useImperativeHandle, useRef, useState } from 'react';
// The package's index also imports the native WebView.
import { createHTML } from 'react-native-pell-rich-editor/src/editor';

const FRAME_STYLE = { flex: 1, minHeight: 0, width: '100%', border: 0 };

const FONT_FACES = [
  ['Regular', 400, 'normal'],
  ['Bold', 700, 'normal'],
  ['Italic', 400, 'italic'],
  ['BoldItalic', 700, 'italic'],
]
  .map(
    ([name, weight, style]) =>
      `@font-face { font-family: Inter; font-weight: ${weight}; font-style: ${style}; src: url('/app/fonts/Inter-${name}.ttf'); }`,
  )
  .join('\n');

/** Runs pell's own page in an iframe, and speaks the messages that its WebView would. */
const RichEditor = ({
  ref,
  initialContentHTML,
  placeholder,
  editorStyle,
  editorInitializedCallback,
  onChange,
  onFocus,
  onBlur,
  ...pageOptions
}) => {
  const frameRef = useRef(null);
  const toolbarListenerRef = useRef(null);
  const contentResolversRef = useRef([]);
  const [page] = useState(() =>
    createHTML({ ...pageOptions, ...editorStyle, initialCSSText: FONT_FACES }),
  );

  const sendAction = (type, name, data) =>
    frameRef.current?.contentWindow.postMessage(
      JSON.stringify({ type, name, data }),
      '*',
    );

  useImperativeHandle(ref, () => ({
    sendAction,
    showAndroidKeyboard() {},
    commandDOM: script => sendAction('content', 'commandDOM', script),
    insertHTML: html => sendAction('html', 'result', html),
    insertLink: (title, url) => sendAction('link', 'result', { title, url }),
    registerToolbar(listener) {
      toolbarListenerRef.current = listener;
    },
    getContentHtml: () =>
      new Promise(resolve => {
        contentResolversRef.current.push(resolve);
        sendAction('content', 'postHtml');
      }),
  }));

  useEffect(() => {
    const handlers = {
      CONTENT_CHANGE: onChange,
      CONTENT_FOCUSED: onFocus,
      CONTENT_BLUR: onBlur,
      CONTENT_HTML_RESPONSE: html => contentResolversRef.current.shift()(html),
      SELECTION_CHANGE: formats => toolbarListenerRef.current?.(formats),
    };
    const handleMessage = event => {
      if (event.source === frameRef.current?.contentWindow) {
        const { type, data } = JSON.parse(event.data);
        handlers[type]?.(data);
      }
    };
    window.addEventListener('message', handleMessage);
    return () => window.removeEventListener('message', handleMessage);
  }, [onChange, onFocus, onBlur]);

  useEffect(() => {
    sendAction('content', 'setContentStyle', editorStyle);
  }, [editorStyle]);

  const initializePage = () => {
    if (initialContentHTML) {
      sendAction('content', 'setHtml', initialContentHTML);
    }
    sendAction('content', 'setPlaceholder', placeholder ?? '');
    editorInitializedCallback();
    if (pageOptions.initialFocus) {
      sendAction('content', 'focus');
    }
  };

  return (
    <iframe
      ref={frameRef}
      title="Rich text editor"
      srcDoc={page}
      onLoad={initializePage}
      style={FRAME_STYLE}
    />
  );
};

export default RichEditor;
