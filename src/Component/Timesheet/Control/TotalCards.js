import { formatDuration } from '@kelpie/rules/dates/duration';
import { sumMinutes } from '@kelpie/rules/time/timesheet';
import { StyleSheet, View } from 'react-native';
import AppText from '../../../Control/AppText';
import Card from '../../../Control/Card';
import LegendItem from '../../../Control/LegendItem';
import { spacing } from '../../../Themes';
import { SERIES } from '../series';

/** The billable and non-billable time of `rows`, summed. It is also the bars' legend. */
const TotalCards = ({ rows }) => (
  <View style={styles.cards}>
    {SERIES.map(({ field, label, color }) => (
      <Card key={field} accessible style={styles.card}>
        <LegendItem label={label} color={color} />
        <AppText variant="title">
          {formatDuration(sumMinutes(rows, field))}
        </AppText>
      </Card>
    ))}
  </View>
);

const styles = StyleSheet.create({
  cards: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  card: { flexGrow: 1, minWidth: '47%' },
});

export default TotalCards;
