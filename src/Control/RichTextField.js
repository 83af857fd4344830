import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useRichTextEditor } from '../Hooks/useRichTextEditor';
import { spacing } from '../Themes';
import Divider from './Divider';
import FieldFrame from './FieldFrame';
import RichTextEditor from './RichTextEditor';
import RichTextToolbar from './RichTextToolbar';

/** A form field for formatted text. `value` is HTML, and is read only when the field mounts. */
const RichTextField = ({
  label,
  value,
  placeholder,
  error,
  hint,
  onChange,
}) => {
  const editor = useRichTextEditor();
  const [isFocused, setIsFocused] = useState(false);

  const handleBlur = () => {
    setIsFocused(false);
    // An editor that is closing never answers, and its value is no longer needed.
    editor.getHtml().then(onChange, () => {});
  };

  return (
    <FieldFrame label={label} error={error} hint={hint} isFocused={isFocused}>
      <View style={styles.content}>
        <RichTextEditor
          editor={editor}
          label={label}
          initialHtml={value}
          placeholder={placeholder}
          onChange={onChange}
          onFocus={() => setIsFocused(true)}
          onBlur={handleBlur}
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
