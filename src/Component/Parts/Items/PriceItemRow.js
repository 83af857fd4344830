import ListRow from '../../../Control/ListRow';
import Amount from '../../Invoice/Control/Amount';

const PriceItemRow = ({ item, onPress }) => (
  <ListRow
    title={item.description}
    subtitle={item.code}
    trailing={<Amount cents={item.unitCents} />}
    hasChevron={false}
    onPress={() => onPress(item)}
  />
);

export default PriceItemRow;
