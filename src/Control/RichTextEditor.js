import { useMemo } from 'react';
import { StyleSheet, View, useWindowDimensions } from 'react-native';
import { useServices } from '../Hooks/useServices';
import { useTheme } from '../Hooks/useTheme';
import { MAX_FONT_SCALE, radii, spacing, typography } from '../Themes';

const buildEditorStyle = (palette, fontScale) => {
  const { fontSize, lineHeight } = typography.body;
  const scale = Math.min(fontScale, MAX_FONT_SCALE);
  return {
    backgroundColor: palette.card,
    color: palette.text,
    placeholderColor: palette.muted,
    contentCSSText: `padding: ${spacing.md}px; font: ${fontSize * scale}px/${lineHeight * scale}px Inter, system-ui, sans-serif;`,
    // pell cannot change cssText later, so links follow the text's colour across themes.
    cssText: `a { color: inherit; } p, ul, ol { margin: ${spacing.xs}px 0; } ul, ol { padding-left: 1.6em; }`,
  };
};

const buildLabelScript = label =>
  `$('#content').setAttribute('role', 'textbox');
   $('#content').setAttribute('aria-multiline', 'true');
   $('#content').setAttribute('aria-label', ${JSON.stringify(label)});`;

/**
 * An editable area for formatted text, driven by `editor` from
 * useRichTextEditor. `initialHtml` is read once, and must be sanitised or come
 * from this editor. Pasted content arrives as plain text.
 */
const RichTextEditor = ({
  editor,
  label,
  initialHtml,
  autoFocus = false,
  ...editorProps
}) => {
  const { RichEditor } = useServices();
  const { palette } = useTheme();
  const { fontScale } = useWindowDimensions();
  const editorStyle = useMemo(
    () => buildEditorStyle(palette, fontScale),
    [palette, fontScale],
  );

  const handleInitialized = () => {
    editor.ref.current.registerToolbar(editor.setActiveFormats);
    editor.ref.current.commandDOM(buildLabelScript(label));
  };

  return (
    <View style={styles.editor}>
      <RichEditor
        ref={editor.ref}
        initialContentHTML={initialHtml}
        initialFocus={autoFocus}
        editorStyle={editorStyle}
        editorInitializedCallback={handleInitialized}
        autoCapitalize="sentences"
        autoCorrect
        pasteAsPlainText
        defaultHttps={false}
        useContainer={false}
        {...editorProps}
      />
    </View>
  );
};

const styles = StyleSheet.create({
  editor: {
    flexGrow: 1,
    minHeight: 120,
    overflow: 'hidden',
    borderRadius: radii.card,
  },
});

export default RichTextEditor;
