import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../Themes';
import Divider from './Divider';
import FieldFrame from './FieldFrame';
import RichTextEditor from './RichTextEditor';
import RichTextToolbar from './RichTextToolbar';

/**
 * A form field for formatted text, driven by `editor` from useRichTextSubmit.
 * `value` is HTML, and is read only when the field mounts.
 */
const RichTextField = ({ editor, label, value, error, hint, onChange }) => {
  const [isFocused, setIsFocused] = useState(false);

  return (
    <FieldFrame label={label} error={error} hint={hint} isFocused={isFocused}>
      <View style={styles.content}>
        <RichTextEditor
          editor={editor}
          label={label}
          initialHtml={value}
          onChange={onChange}
          onFocus={() => setIsFocused(true)}
          onBlur={() => setIsFocused(false)}
        />
        <Divider />
        <RichTextToolbar editor={editor} style={styles.toolbar} />
      </View>
    </FieldFrame>
  );
};

const styles = StyleSheet.create({
  content: { flex: 1, minHeight: 220 },
  toolbar: { padding: spacing.xs },
});

export default RichTextField;
