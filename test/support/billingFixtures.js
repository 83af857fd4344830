import { settleAccount } from '@kelpie/rules/billing/account';
import { extractText, getDocumentProxy } from 'unpdf';

export const BUSINESS_DETAILS = {
  name: 'Bayside Plumbing',
  abn: '51 824 753 556',
  address: '4 Depot Lane, Rozelle NSW 2039',
  phone: '0491 570 156',
  timeZone: 'Australia/Sydney',
  hourlyRateCents: 100_00,
  paymentTermsDays: 14,
  bankAccountName: 'Bayside Plumbing Pty Ltd',
  bankBsb: '062-000',
  bankAccountNumber: '12345678',
};

export function setUpBusiness(admin, fields) {
  return admin.patch('/business', { ...BUSINESS_DETAILS, ...fields });
}

export function getInvoicePath(invoice) {
  return `/tickets/${invoice.ticketId}/invoices/${invoice.id}`;
}

export function getPaymentPath(payment) {
  return `/tickets/${payment.ticketId}/payments/${payment.id}`;
}

export function buildLine(unitCents, fields) {
  return { description: 'Heating element', qty: 1, unitCents, ...fields };
}

/** By default, a draft that totals $220. */
export function createDraft(
  user,
  ticket,
  body = { lines: [buildLine(200_00)] },
) {
  return user.post(`/tickets/${ticket.id}/invoices`, body);
}

export function sendDraft(user, draft) {
  return user.post(`${getInvoicePath(draft)}/send`);
}

export async function issueInvoice(user, ticket, body) {
  return sendDraft(user, await createDraft(user, ticket, body));
}

export function recordCash(user, ticket, amountCents, fields) {
  return user.post(`/tickets/${ticket.id}/payments`, {
    method: 'cash',
    amountCents,
    receivedCents: amountCents,
    ...fields,
  });
}

export function adjustInvoice(admin, invoice, subtotalCents) {
  return admin.post(`${getInvoicePath(invoice)}/adjustment-notes`, {
    subtotalCents,
    reason: 'Part was under warranty',
  });
}

export function voidInvoice(user, invoice) {
  return user.post(`${getInvoicePath(invoice)}/void`, {
    reason: 'Wrong price',
  });
}

export async function reloadInvoice(user, invoice) {
  const { invoices } = await user.get(`/tickets/${invoice.ticketId}`);
  return invoices.find(({ id }) => id === invoice.id);
}

/** The ticket as the app's screens see it, with `balanceCents` and `creditCents`. */
export async function getAccount(user, { id }) {
  const ticket = await user.get(`/tickets/${id}`);
  return { ...ticket, ...settleAccount(ticket) };
}

/** The text of each page, with every run of whitespace as one space. */
export async function readPdfPages(content) {
  const pdf = await getDocumentProxy(new Uint8Array(content));
  const { text } = await extractText(pdf);
  return text.map(page => page.replace(/\s+/g, ' '));
}

export async function readPdfText(content) {
  return (await readPdfPages(content)).join(' ');
}
