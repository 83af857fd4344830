import { isLiveInvoice } from '@kelpie/rules/billing/invoice';
import { formatCents } from '@kelpie/rules/billing/money';
import Banner from '../../../Control/Banner';

const CreditBanner = ({ ticket }) => {
  if (ticket.creditCents === 0) {
    return null;
  }
  const credit = formatCents(ticket.creditCents);

  return ticket.invoices.some(isLiveInvoice) ? (
    <Banner
      isInline
      tone="warning"
      icon="cash-plus"
      title={`Overpaid by ${credit}`}
      message="It goes towards this ticket’s next invoice, or an admin can refund it."
    />
  ) : (
    <Banner
      isInline
      icon="cash-plus"
      title={`${credit} paid in advance`}
      message="It goes towards this ticket’s next invoice."
    />
  );
};

export default CreditBanner;
