import ListRow from '../../../Control/ListRow';

/** A customer with enough detail to tell two of one name apart. Other props go to ListRow. */
const CustomerRow = ({ customer, ...rowProps }) => (
  <ListRow
    icon="account-outline"
    title={customer.name}
    titleVariant="bodyStrong"
    subtitle={[customer.suburb, customer.phone, customer.email]
      .filter(Boolean)
      .join(' · ')}
    {...rowProps}
  />
);

export default CustomerRow;
