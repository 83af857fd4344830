import { useWatch } from 'react-hook-form';
import RowSection from '../../../Control/RowSection';
import PriceItemRow from '../Items/PriceItemRow';
import { usePriceSearch } from '../usePriceSearch';

const MAX_SUGGESTION_COUNT = 3;

/** The price list's matches for a line form's description, until the line has a price. */
const PriceSuggestions = ({ control, onSelect }) => {
  const [description, unitPrice] = useWatch({
    control,
    name: ['description', 'unitCents'],
  });
  const query = unitPrice ? '' : description.trim();
  const priceItems = usePriceSearch(query);

  return (
    <RowSection
      title="From the price list"
      items={query ? priceItems.slice(0, MAX_SUGGESTION_COUNT) : []}
      renderRow={item => <PriceItemRow item={item} onPress={onSelect} />}
    />
  );
};

export default PriceSuggestions;
