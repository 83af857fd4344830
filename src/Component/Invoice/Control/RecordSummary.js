import { StyleSheet, View } from 'react-native';
import AppText from '../../../Control/AppText';
import { spacing } from '../../../Themes';
import Amount from './Amount';

/** The body of a card for a money record: its title and amount, then a `chip` and `detail`. */
const RecordSummary = ({ title, cents, isCancelled, chip, detail }) => (
  <>
    <View style={styles.row}>
      <AppText variant="bodyStrong" style={styles.text}>
        {title}
      </AppText>
      <Amount cents={cents} isCancelled={isCancelled} />
    </View>
    <View style={styles.row}>
      {Boolean(chip) && <View>{chip}</View>}
      <AppText variant="caption" color="muted" style={styles.text}>
        {detail}
      </AppText>
    </View>
  </>
);

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.sm,
    rowGap: spacing.xs,
  },
  text: { flexGrow: 1 },
});

export default RecordSummary;
