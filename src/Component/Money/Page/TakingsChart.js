import sumBy from 'lodash/sumBy';
import { StyleSheet, View } from 'react-native';
import AppText from '../../../Control/AppText';
import Card from '../../../Control/Card';
import LegendItem from '../../../Control/LegendItem';
import SectionTitle from '../../../Control/SectionTitle';
import { spacing } from '../../../Themes';
import TakingsRow from '../Items/TakingsRow';

const SERIES = [
  { field: 'electronicCents', label: 'Card and bank', color: 'link' },
  { field: 'cashCents', label: 'Cash', color: 'accent' },
];

const getBarCents = week => sumBy(SERIES, ({ field }) => Math.abs(week[field]));

const TakingsChart = ({ weeks }) => {
  const scaleCents = Math.max(...weeks.map(getBarCents));

  return (
    <>
      <SectionTitle>Takings by week, less refunds</SectionTitle>
      {scaleCents === 0 ? (
        <Card>
          <AppText color="muted">
            No takings in the last {weeks.length} weeks. Payments show here as
            they are recorded.
          </AppText>
        </Card>
      ) : (
        <Card>
          <View style={styles.legend}>
            {SERIES.map(({ field, label, color }) => (
              <LegendItem key={field} label={label} color={color} />
            ))}
          </View>
          {weeks.map(week => (
            <TakingsRow
              key={week.weekStart}
              week={week}
              series={SERIES}
              scaleCents={scaleCents}
            />
          ))}
        </Card>
      )}
    </>
  );
};

const styles = StyleSheet.create({
  legend: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.lg },
});

export default TakingsChart;
