import { useNavigation } from '@react-navigation/native';
import Card from '../../../Control/Card';
import ListRow from '../../../Control/ListRow';
import { formatCount } from '@kelpie/rules/formatCount';
import Amount from '../../Invoice/Control/Amount';

const UninvoicedCard = ({ ticketCount, subtotalCents }) => {
  const navigation = useNavigation();

  return (
    <Card isList>
      <ListRow
        icon="file-clock-outline"
        title="Not invoiced"
        titleVariant="bodyStrong"
        subtitle={
          ticketCount > 0
            ? `${formatCount(ticketCount, 'job')}, before GST`
            : 'No work is waiting'
        }
        trailing={<Amount cents={subtotalCents} />}
        onPress={() => navigation.navigate('UninvoicedWork')}
      />
    </Card>
  );
};

export default UninvoicedCard;
