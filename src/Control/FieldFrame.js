import { StyleSheet, View } from 'react-native';
import { useStyles } from '../Hooks/useStyles';
import { radii, spacing } from '../Themes';
import AppText from './AppText';
import ErrorText from './ErrorText';

/** What every boxed field shares: the label above, the outline, and the error or hint below. */
const FieldFrame = ({ label, error, hint, isFocused, style, children }) => {
  const styles = useStyles(createStyles);

  return (
    <View style={[styles.field, style]}>
      {Boolean(label) && <AppText variant="captionStrong">{label}</AppText>}
      <View
        style={[
          styles.box,
          isFocused && styles.focused,
          Boolean(error) && styles.invalid,
        ]}
      >
        {children}
      </View>
      <ErrorText message={error} />
      {!error && Boolean(hint) && (
        <AppText variant="caption" color="muted">
          {hint}
        </AppText>
      )}
    </View>
  );
};

const createStyles = palette =>
  StyleSheet.create({
    field: { gap: spacing.xs },
    box: {
      flexDirection: 'row',
      alignItems: 'center',
      borderWidth: 1,
      borderColor: palette.outline,
      borderRadius: radii.card,
      backgroundColor: palette.card,
    },
    focused: {
      borderColor: palette.link,
      outlineColor: palette.link,
      outlineStyle: 'solid',
      outlineWidth: 1,
    },
    invalid: { borderColor: palette.danger, outlineColor: palette.danger },
  });

export default FieldFrame;
