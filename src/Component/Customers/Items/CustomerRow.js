import ListRow from '../../../Control/ListRow';

function describeContact({ suburb, phone, email }) {
  const firstLine = [suburb, phone].filter(Boolean).join(' · ');
  return [firstLine, email].filter(Boolean).join('\n');
}

/** A customer with enough detail to tell two of one name apart. Other props go to ListRow. */
const CustomerRow = ({ customer, ...rowProps }) => (
  <ListRow
    icon="account-outline"
    title={customer.name}
    titleVariant="bodyStrong"
    subtitle={describeContact(customer)}
    {...rowProps}
  />
);

export default CustomerRow;
