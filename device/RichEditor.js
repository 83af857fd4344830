import { useRef, useState } from 'react';
import { StyleSheet } from 'react-native';
import { RichEditor as PellEditor } from 'react-native-pell-rich-editor';

/** pell's editor, filling its parent. The caller scales the text, so Android's own zoom is off. */
const RichEditor = ({ initialContentHTML, onChange, ...editorProps }) => {
  const [page, setPage] = useState({ key: 0, html: initialContentHTML });
  const latestHtmlRef = useRef(initialContentHTML);

  const handleChange = html => {
    latestHtmlRef.current = html;
    onChange(html);
  };

  // The system can kill a WebView's process to free memory, which leaves it blank.
  const remountPage = () =>
    setPage({ key: page.key + 1, html: latestHtmlRef.current });

  return (
    <PellEditor
      key={page.key}
      initialContentHTML={page.html}
      onChange={handleChange}
      onContentProcessDidTerminate={remountPage}
      onRenderProcessGone={remountPage}
      textZoom={100}
      style={styles.editor}
      {...editorProps}
    />
  );
};

const styles = StyleSheet.create({ editor: { flex: 1 } });

export default RichEditor;
