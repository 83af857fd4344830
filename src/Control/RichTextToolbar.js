import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStyles } from '../Hooks/useStyles';
import { radii } from '../Themes';
import IconButton from './IconButton';
import LinkSheet from './LinkSheet';

const FORMAT_BUTTONS = [
  { format: 'bold', icon: 'format-bold', label: 'Bold' },
  { format: 'italic', icon: 'format-italic', label: 'Italic' },
  {
    format: 'unorderedList',
    icon: 'format-list-bulleted',
    label: 'Bulleted list',
  },
  {
    format: 'orderedList',
    icon: 'format-list-numbered',
    label: 'Numbered list',
  },
];

/** The formatting buttons of `editor`, followed by `children`. */
const RichTextToolbar = ({ editor, style, children }) => {
  const styles = useStyles(createStyles);
  const [isLinkSheetOpen, setIsLinkSheetOpen] = useState(false);

  const renderFormatButton = ({ format, icon, label }) => {
    const isActive = editor.activeFormats.includes(format);
    return (
      <IconButton
        key={format}
        icon={icon}
        label={label}
        aria-selected={isActive}
        color={isActive ? 'onPrimary' : 'text'}
        onPress={() => editor.toggleFormat(format)}
        style={isActive && styles.activeButton}
      />
    );
  };

  return (
    <View style={style}>
      <View style={styles.buttons}>
        {FORMAT_BUTTONS.map(renderFormatButton)}
        <IconButton
          icon="link-variant"
          label="Link"
          onPress={() => setIsLinkSheetOpen(true)}
        />
        {children}
      </View>
      <LinkSheet
        isVisible={isLinkSheetOpen}
        onClose={() => setIsLinkSheetOpen(false)}
        onAdd={editor.insertLink}
      />
    </View>
  );
};

const createStyles = palette =>
  StyleSheet.create({
    buttons: { flexDirection: 'row', justifyContent: 'space-between' },
    activeButton: {
      borderRadius: radii.card,
      backgroundColor: palette.primary,
    },
  });

export default RichTextToolbar;
