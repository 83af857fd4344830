import { attachFile } from '../../support/attachmentFixtures.js';
import {
  buildLine,
  getInvoicePath,
  getPaymentPath,
  issueInvoice,
  recordCash,
} from '../../support/billingFixtures.js';
import { postReply } from '../../support/mailFixtures.js';
import { addPart } from '../../support/partFixtures.js';
import { getQuotePath, sendQuote } from '../../support/quoteFixtures.js';
import { logTime } from '../../support/timeFixtures.js';

/** Adds one record of each kind to `ticket`, with `text` in every free-text field. */
export async function fillTicket(admin, ticket, text) {
  const ticketPath = `/tickets/${ticket.id}`;
  const lines = [buildLine(900_00, { description: text })];

  await admin.post(`${ticketPath}/notes`, { body: text });
  const attachment = await attachFile(admin, ticket, { fileName: text });
  await postReply(admin, ticket, {
    bodyHtml: text,
    attachmentIds: [attachment.id],
  });
  await admin.put(`${ticketPath}/draft`, { bodyHtml: text });

  const quote = await sendQuote(admin, ticket, { lines });
  await admin.post(`${getQuotePath(quote)}/answer`, {
    status: 'accepted',
    comment: text,
  });

  const payment = await admin.post(`${ticketPath}/payments`, {
    method: 'bank_transfer',
    amountCents: 50_00,
    reference: text,
    emailReceipt: true,
  });
  await admin.post(`${getPaymentPath(payment)}/refunds`, {
    amountCents: 10_00,
    reason: text,
  });
  await recordCash(admin, ticket, 20_00);

  const entry = await logTime(admin, ticket, { description: text });
  const part = await addPart(admin, ticket, { description: text });
  const invoice = await issueInvoice(admin, ticket, {
    lines,
    timeEntryIds: [entry.id],
    partIds: [part.id],
  });
  await admin.post(`${getInvoicePath(invoice)}/adjustment-notes`, {
    subtotalCents: -10_00,
    reason: text,
  });
  await admin.post(`${getInvoicePath(invoice)}/remind`);

  return { attachment, quote, invoice };
}
