import { INVOICE_AGES } from '@kelpie/rules/reports/invoiceAge';
import { useState } from 'react';
import { listUnpaidInvoices } from '../../API/ReportAPI';
import SelectField from '../../Control/SelectField';
import ServerListScreen from '../../Control/ServerListScreen';
import { useServerList } from '../../Hooks/useServerList';
import UnpaidInvoiceCard from './Items/UnpaidInvoiceCard';

const AGE_OPTIONS = [
  { value: null, label: 'All unpaid invoices' },
  ...Object.entries(INVOICE_AGES).map(([value, { label }]) => ({
    value,
    label,
  })),
];

const renderInvoice = ({ item }) => <UnpaidInvoiceCard invoice={item} />;

/** Takes the param `age`: a key of INVOICE_AGES, or null for all. */
const UnpaidInvoicesScreen = ({ route }) => {
  const [age, setAge] = useState(route.params.age);
  const query = useServerList(listUnpaidInvoices, { age });

  return (
    <ServerListScreen
      title="Unpaid invoices"
      toolbar={
        <SelectField
          label="Show"
          options={AGE_OPTIONS}
          value={age}
          onChange={setAge}
        />
      }
      query={query}
      errorTitle="Couldn’t load the invoices"
      renderItem={renderInvoice}
      empty={{
        icon: 'check-circle-outline',
        title: 'Nothing to chase',
        message: age
          ? 'No invoices are in this group. Choose another above.'
          : 'Every invoice is paid.',
      }}
    />
  );
};

export default UnpaidInvoicesScreen;
