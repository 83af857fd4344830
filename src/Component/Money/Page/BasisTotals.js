import { formatCents } from '@kelpie/rules/billing/money';
import AmountRow from '../../../Control/AmountRow';
import AppText from '../../../Control/AppText';
import Card from '../../../Control/Card';
import SectionTitle from '../../../Control/SectionTitle';

/** One accounting basis of the GST summary. */
const BasisTotals = ({ title, basis }) => (
  <>
    <SectionTitle>{title}</SectionTitle>
    {basis.count === 0 ? (
      <Card>
        <AppText color="muted">
          Nothing in this period. Try other dates.
        </AppText>
      </Card>
    ) : (
      <Card>
        {basis.items
          .filter(item => item.count > 0)
          .map(({ kind, label, count, totalCents }) => (
            <AmountRow
              key={kind}
              label={`${label} (${count})`}
              value={formatCents(totalCents)}
            />
          ))}
        <AmountRow
          label="Total"
          value={formatCents(basis.totalCents)}
          isEmphasised
        />
        <AmountRow label="GST included" value={formatCents(basis.gstCents)} />
      </Card>
    )}
  </>
);

export default BasisTotals;
