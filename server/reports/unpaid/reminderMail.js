import { formatLongDate } from '@kelpie/rules/billing/documentText';
import { getBuyerEmail, isOverdue } from '@kelpie/rules/billing/invoice';
import { formatCents } from '@kelpie/rules/billing/money';
import { toLocalDate } from '@kelpie/rules/dates/businessTime';
import { isTodaysReminder } from '@kelpie/rules/reports/reminders';
import { RuleError } from '@kelpie/rules/RuleError';
import { queueBillingMail } from '../../billing/billingMail.js';
import { buildInvoiceMailContent } from '../../billing/invoices/invoiceMail.js';
import { renderInvoicePdf } from '../../billing/invoices/invoicePdf.js';
import { buildPaymentInstructions } from '../../billing/invoices/paymentInstructions.js';
import { getBusiness } from '../../business/businessQueries.js';
import { addPayUrl } from '../../card/payLinks.js';

function listReminders({ messages }, invoice) {
  return messages.filter(
    ({ kind, documentId }) => kind === 'reminder' && documentId === invoice.id,
  );
}

function buildReminderContent(invoice, today) {
  const duePhrase = isOverdue(invoice, today) ? 'was due on' : 'is due by';
  return {
    ...buildInvoiceMailContent(invoice),
    heading: `Payment reminder for ${invoice.number}`,
    paragraphs: [
      `This is a reminder that ${formatCents(invoice.balanceCents)} for job ${invoice.reference} ${duePhrase} ${formatLongDate(invoice.dueDate)}. The invoice is attached.`,
      buildPaymentInstructions(invoice).text,
    ],
    footnotes: ['If you have already paid, thank you. Please ignore this.'],
  };
}

/** Queues a reminder with the invoice's PDF, at most once a day, and resolves to the Message. */
export async function queueReminderMail(context, ticket, invoice) {
  const { timeZone } = await getBusiness(context.db);
  const today = toLocalDate(context.now, timeZone);

  if (invoice.status !== 'sent') {
    throw new RuleError('nothing_owed', 'Nothing is owed on this invoice', 409);
  }
  if (
    listReminders(ticket, invoice).some(reminder =>
      isTodaysReminder(reminder, today, timeZone),
    )
  ) {
    throw new RuleError(
      'already_reminded',
      'A reminder for this invoice has already been sent today',
      409,
    );
  }

  const payableInvoice = await addPayUrl(context, invoice);
  return queueBillingMail(context, ticket, {
    kind: 'reminder',
    documentId: invoice.id,
    address: getBuyerEmail(ticket, invoice),
    subject: `Reminder: invoice ${invoice.number} from ${invoice.seller.name}`,
    content: buildReminderContent(payableInvoice, today),
    files: [await renderInvoicePdf(payableInvoice)],
  });
}
