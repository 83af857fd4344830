import RowSection from '../../../Control/RowSection';
import { useCustomerSearch } from '../../../Hooks/useCustomerSearch';
import CustomerRow from '../../Customers/Items/CustomerRow';

const MIN_TEXT_LENGTH = 2;
const MAX_SUGGESTION_COUNT = 4;

const CustomerSuggestions = ({ text, onChoose }) => {
  const { customers } = useCustomerSearch(
    text.trim().length >= MIN_TEXT_LENGTH ? text : '',
  );

  return (
    <RowSection
      items={customers.slice(0, MAX_SUGGESTION_COUNT)}
      renderRow={customer => (
        <CustomerRow
          customer={customer}
          accessibilityHint="Uses this existing customer"
          onPress={() => onChoose(customer)}
        />
      )}
    />
  );
};

export default CustomerSuggestions;
