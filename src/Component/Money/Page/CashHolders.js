import { formatCents } from '@kelpie/rules/billing/money';
import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import ListRow from '../../../Control/ListRow';
import RowSection from '../../../Control/RowSection';
import { spacing } from '../../../Themes';
import HandInButton from '../Control/HandInButton';

function describeBalance(balanceCents) {
  if (balanceCents < 0) {
    return `Handed in ${formatCents(-balanceCents)} more than recorded`;
  }
  return `Holds ${balanceCents === 0 ? 'no cash' : formatCents(balanceCents)}`;
}

const CashHolders = ({ holders }) => {
  const navigation = useNavigation();

  const renderHolder = holder => (
    <View style={styles.row}>
      <ListRow
        title={holder.name}
        titleVariant="bodyStrong"
        subtitle={describeBalance(holder.balanceCents)}
        onPress={() =>
          navigation.navigate('CashEntries', {
            userId: holder.id,
            name: holder.name,
          })
        }
        hasChevron={holder.balanceCents <= 0}
        style={styles.holder}
      />
      <HandInButton
        holder={holder}
        variant="secondary"
        isHidden={holder.balanceCents <= 0}
      />
    </View>
  );

  return (
    <RowSection title="Cash held" items={holders} renderRow={renderHolder} />
  );
};

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingVertical: spacing.xs,
  },
  holder: { flex: 1 },
});

export default CashHolders;
