import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';
import AppText from '../../../Control/AppText';
import Icon from '../../../Control/Icon';
import RichTextView from '../../../Control/RichTextView';
import { useStyles } from '../../../Hooks/useStyles';
import { selectCurrentUser } from '../../../Redux/selectors';
import { radii, spacing } from '../../../Themes';

/** A preview only: the server appends the signature. */
const SignatureBlock = () => {
  const styles = useStyles(createStyles);
  const signatureHtml = useSelector(
    state => selectCurrentUser(state)?.signatureHtml,
  );

  return (
    <View style={styles.block}>
      <View style={styles.heading}>
        <Icon name="lock-outline" size={18} color="muted" />
        <AppText variant="caption" color="muted">
          Your signature
        </AppText>
      </View>
      {signatureHtml ? (
        <RichTextView html={signatureHtml} />
      ) : (
        <AppText color="muted">None yet. Add one in Profile.</AppText>
      )}
    </View>
  );
};

const createStyles = palette =>
  StyleSheet.create({
    block: {
      gap: spacing.xs,
      padding: spacing.md,
      borderWidth: 1,
      borderStyle: 'dashed',
      borderColor: palette.outline,
      borderRadius: radii.card,
    },
    heading: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  });

export default SignatureBlock;
