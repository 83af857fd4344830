import CardTab from './Page/CardTab';
import CashTab from './Page/CashTab';
import InvoiceTab from './Page/InvoiceTab';

/**
 * A tab's component takes `{ ticket, invoiceId, frame }` and renders a
 * PaymentFrame with `frame` spread into it. `ticket` is from useAccount, and
 * `invoiceId` is set when the screen was opened from that invoice.
 */
export const PAYMENT_TABS = [
  { value: 'invoice', label: 'Invoice', component: InvoiceTab },
  { value: 'cash', label: 'Cash', component: CashTab },
  { value: 'card', label: 'Card', component: CardTab },
];

export function getInitialTab(ticket) {
  return ticket?.balanceCents > 0 ? 'cash' : 'invoice';
}
