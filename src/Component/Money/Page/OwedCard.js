import { formatCents, sumCents } from '@kelpie/rules/billing/money';
import { INVOICE_AGES } from '@kelpie/rules/reports/invoiceAge';
import { useNavigation } from '@react-navigation/native';
import sumBy from 'lodash/sumBy';
import { Fragment } from 'react';
import Card from '../../../Control/Card';
import Divider from '../../../Control/Divider';
import ListRow from '../../../Control/ListRow';
import StackedBar from '../../../Control/StackedBar';
import { formatCount } from '@kelpie/rules/formatCount';
import Amount from '../../Invoice/Control/Amount';

const AGE_COLORS = {
  current: 'link',
  days1To30: 'accent',
  days31To60: 'danger',
  over60Days: 'text',
};

/** What customers owe, split by how long it is overdue. */
const OwedCard = ({ ageTotals }) => {
  const navigation = useNavigation();
  const totals = ageTotals.filter(total => total.invoiceCount > 0);
  const owedCents = sumCents(totals, 'balanceCents');
  const invoiceCount = sumBy(totals, 'invoiceCount');

  const openInvoices = age => navigation.navigate('UnpaidInvoices', { age });

  if (invoiceCount === 0) {
    return (
      <Card isList>
        <ListRow
          icon="check-circle-outline"
          iconColor="success"
          title="Nothing owed"
          titleVariant="bodyStrong"
          subtitle="Unpaid invoices show here, by age"
        />
      </Card>
    );
  }

  return (
    <Card isList>
      <ListRow
        title={`${formatCents(owedCents)} owed`}
        titleVariant="title"
        subtitle={formatCount(invoiceCount, 'unpaid invoice')}
        onPress={() => openInvoices(null)}
      />
      <StackedBar
        series={totals.map(({ age }) => ({
          field: age,
          color: AGE_COLORS[age],
        }))}
        values={Object.fromEntries(
          totals.map(({ age, balanceCents }) => [age, balanceCents]),
        )}
        scale={owedCents}
      />
      {totals.map((total, index) => (
        <Fragment key={total.age}>
          {index > 0 && <Divider />}
          <ListRow
            icon="square-rounded"
            iconColor={AGE_COLORS[total.age]}
            title={INVOICE_AGES[total.age].label}
            subtitle={formatCount(total.invoiceCount, 'invoice')}
            trailing={<Amount cents={total.balanceCents} />}
            onPress={() => openInvoices(total.age)}
          />
        </Fragment>
      ))}
    </Card>
  );
};

export default OwedCard;
