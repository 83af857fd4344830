import { randomBytes } from 'node:crypto';
import { TEST_CARDS } from '../../../dev/cardProcessor/ledger.js';
import { attachFile } from '../../support/attachmentFixtures.js';
import { issueInvoice, recordCash } from '../../support/billingFixtures.js';
import { openCardPayment } from '../../support/cardFixtures.js';
import {
  buildCustomerMail,
  getInboundHeaders,
  postReply,
} from '../../support/mailFixtures.js';
import { createTicket } from '../../support/ticketFixtures.js';
import { logTime } from '../../support/timeFixtures.js';

const FILE_BYTES = 20_000;

async function payByCard({ processor }, client, invoice) {
  const payment = await openCardPayment(client, invoice);
  processor.ledger.chargeCard(payment.processorRef, TEST_CARDS.approved);
  const { body, headers } = processor.buildEvent(payment.processorRef);
  await client.post('/webhooks/card', body, headers);
  return payment;
}

function deliverCustomerAnswer({ variables }, client, reply) {
  const settings = { inboundMailToken: variables.INBOUND_MAIL_TOKEN };
  const rawMail = buildCustomerMail({
    From: reply.to[0],
    'In-Reply-To': reply.providerMessageId,
  });
  return client.post(
    '/inbound/email',
    rawMail,
    getInboundHeaders({ settings }),
  );
}

/** Takes one ticket from creation to payment, and resolves to what the server acknowledged. */
export async function runTicketFlow(cluster, client, paymentMethod) {
  const ticket = await createTicket(client, { assigneeId: client.id });
  const note = await client.post(`/tickets/${ticket.id}/notes`, {
    body: 'Spare is in the van.',
  });
  const fileContent = randomBytes(FILE_BYTES);
  const attachment = await attachFile(client, ticket, { content: fileContent });
  const reply = await postReply(client, ticket);
  const answer = await deliverCustomerAnswer(cluster, client, reply);
  const timeEntry = await logTime(client, ticket);
  const invoice = await issueInvoice(client, ticket, {
    timeEntryIds: [timeEntry.id],
  });
  const payment =
    paymentMethod === 'card'
      ? await payByCard(cluster, client, invoice)
      : await recordCash(client, ticket, invoice.totalCents);

  return {
    ticketId: ticket.id,
    attachment,
    fileContent,
    invoiceNumber: invoice.number,
    recordIds: {
      notes: [note.id],
      attachments: [attachment.id],
      replies: [reply.id, answer.messageId],
      timeEntries: [timeEntry.id],
      invoices: [invoice.id],
      payments: [payment.id],
    },
  };
}
