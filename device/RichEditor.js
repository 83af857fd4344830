import { StyleSheet } from 'react-native';
import { RichEditor as PellEditor } from 'react-native-pell-rich-editor';

/** pell's editor, filling its parent. The caller scales the text, so Android's own zoom is off. */
const RichEditor = props => (
  <PellEditor textZoom={100} style={styles.editor} {...props} />
);

const styles = StyleSheet.create({ editor: { flex: 1 } });

export default RichEditor;
