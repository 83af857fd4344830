import Card from '../../../Control/Card';
import DataList from '../../../Control/DataList';
import PriceItemRow from '../Items/PriceItemRow';
import { usePriceSearch } from '../usePriceSearch';

/** The price list's items that match `query`. Other props go to DataList. */
const PriceItemList = ({ query, onSelect, ...listProps }) => {
  const priceItems = usePriceSearch(query);

  const renderItem = ({ item }) => (
    <Card isList>
      <PriceItemRow item={item} onPress={onSelect} />
    </Card>
  );

  // The key returns a scrolled list to the top when a search starts or ends.
  return (
    <DataList
      key={query ? 'matches' : 'all'}
      data={priceItems}
      keyExtractor={item => String(item.id)}
      renderItem={renderItem}
      {...listProps}
    />
  );
};

export default PriceItemList;
