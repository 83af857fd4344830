import { Fragment } from 'react';
import Card from '../../../Control/Card';
import Divider from '../../../Control/Divider';
import { useCustomerSearch } from '../../../Hooks/useCustomerSearch';
import CustomerRow from '../../Customers/Items/CustomerRow';

const MIN_TEXT_LENGTH = 2;
const MAX_SUGGESTION_COUNT = 4;

const CustomerSuggestions = ({ text, onChoose }) => {
  const { customers } = useCustomerSearch(
    text.trim().length >= MIN_TEXT_LENGTH ? text : '',
  );

  if (customers.length === 0) {
    return null;
  }
  return (
    <Card isList>
      {customers.slice(0, MAX_SUGGESTION_COUNT).map((customer, index) => (
        <Fragment key={customer.id}>
          {index > 0 && <Divider />}
          <CustomerRow
            customer={customer}
            accessibilityHint="Uses this existing customer"
            onPress={() => onChoose(customer)}
          />
        </Fragment>
      ))}
    </Card>
  );
};

export default CustomerSuggestions;
