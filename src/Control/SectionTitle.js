import { StyleSheet } from 'react-native';
import { spacing } from '../Themes';
import AppText from './AppText';

/** The small heading above a group of cards or fields. */
const SectionTitle = ({ style, children }) => (
  <AppText
    role="heading"
    variant="captionStrong"
    color="muted"
    style={[styles.title, style]}
  >
    {children}
  </AppText>
);

const styles = StyleSheet.create({
  title: { marginTop: spacing.xs, marginBottom: -spacing.xs },
});

export default SectionTitle;
