import { StyleSheet, View } from 'react-native';
import Button from './Button';
import { spacing } from '../Themes';

/** A footer's `secondary` and optional `primary` Button props, side by side where they fit. */
const ButtonRow = ({ secondary, primary }) => (
  <View style={styles.row}>
    <Button variant="secondary" style={styles.secondary} {...secondary} />
    {primary && <Button style={styles.primary} {...primary} />}
  </View>
);

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  secondary: { flexGrow: 1 },
  primary: { flexGrow: 4 },
});

export default ButtonRow;
