// Each function returns an action for a sample job's timeline. An action takes
// `{ stack, job, now, office, technician }`: the last two are API clients,
// and `job` gains `ticketPath`, `lastMail` and `invoice` as its actions run.
import { randomUUID } from 'node:crypto';
import { readFile } from 'node:fs/promises';
import path from 'node:path';
import { HOUR_MS, MINUTE_MS, addDuration } from '@kelpie/rules/dates/duration';
import { TEST_CARDS } from '../cardProcessor/ledger.js';

/** Runs `request`, then waits for its mail, so that the customer can reply to it. */
async function runAndAwaitMail({ stack, job }, request) {
  const pendingMail = stack.smtp.waitForNextMail(job.customer.email);
  const response = await request();
  job.lastMail = await pendingMail;
  return response;
}

export const receiveCall =
  enquiry =>
  async ({ job, office }) => {
    const { subject, customer } = job;
    const ticket = await office.post('/tickets', {
      subject,
      enquiry,
      customer,
    });
    job.ticketPath = `/tickets/${ticket.id}`;
  };

export const receiveMail =
  text =>
  async ({ stack, job }) => {
    const { ticketId } = await stack.sendCustomerMail({
      from: { name: job.customer.name, address: job.customer.email },
      subject: job.subject,
      text,
    });
    job.ticketPath = `/tickets/${ticketId}`;
  };

export const receiveReply =
  text =>
  ({ stack, job }) =>
    stack.sendCustomerMail({
      parentMail: job.lastMail,
      from: { name: job.customer.name, address: job.customer.email },
      text,
    });

export const assignTicket =
  (priority = 'normal') =>
  ({ job, office, technician }) =>
    office.patch(job.ticketPath, { assigneeId: technician.id, priority });

export const bookVisit =
  (scheduledStart, hourCount) =>
  ({ job, technician }) =>
    technician.patch(job.ticketPath, {
      scheduledStart,
      scheduledEnd: addDuration(scheduledStart, hourCount * HOUR_MS),
    });

export const changeStatus =
  status =>
  async ({ job, technician }) => {
    const ticket = await technician.get(job.ticketPath);
    await technician.patch(job.ticketPath, {
      status,
      fromStatus: ticket.status,
    });
  };

export const addNote =
  body =>
  ({ job, technician }) =>
    technician.post(`${job.ticketPath}/notes`, { body });

export const sendReply = (bodyHtml, options) => context => {
  const { job, technician } = context;
  return runAndAwaitMail(context, () =>
    technician.post(`${job.ticketPath}/messages`, { bodyHtml, ...options }),
  );
};

export const attachPhoto =
  fileName =>
  async ({ job, technician }) =>
    technician.put(
      `${job.ticketPath}/attachments/${randomUUID()}?fileName=${fileName}`,
      await readFile(path.join(import.meta.dirname, 'photos', fileName)),
      { 'content-type': 'image/jpeg' },
    );

/** Logs the `minuteCount` minutes that end at the action's time. */
export const logTime =
  (minuteCount, description, { billable = true } = {}) =>
  ({ job, technician, now }) =>
    technician.post(`${job.ticketPath}/time-entries`, {
      start: addDuration(now, -minuteCount * MINUTE_MS),
      end: now,
      billable,
      description,
    });

export const addPart =
  part =>
  ({ job, technician }) =>
    technician.post(`${job.ticketPath}/parts`, part);

export const sendQuote = lines => context => {
  const { job, technician } = context;
  return runAndAwaitMail(context, () =>
    technician.post(`${job.ticketPath}/quotes`, { lines }),
  );
};

/** Accepts from the link in the job's last mail. */
export const acceptQuote =
  comment =>
  ({ job, office }) => {
    const [pagePath] = /\/quote\/[\w-]+/.exec(job.lastMail.html);
    return office.request('POST', pagePath, { status: 'accepted', comment });
  };

/** Invoices the ticket's billable time and `lines`. */
export const sendInvoice = lines => async context => {
  const { job, technician } = context;
  const { timeEntries } = await technician.get(job.ticketPath);
  const draft = await technician.post(`${job.ticketPath}/invoices`, {
    timeEntryIds: timeEntries
      .filter(entry => entry.billable)
      .map(entry => entry.id),
    lines,
  });
  job.invoice = await runAndAwaitMail(context, () =>
    technician.post(`${job.ticketPath}/invoices/${draft.id}/send`),
  );
};

/** `amountCents` defaults to the invoice's total. */
export const recordTransfer =
  amountCents =>
  ({ job, office }) =>
    office.post(`${job.ticketPath}/payments`, {
      method: 'bank_transfer',
      invoiceId: job.invoice.id,
      amountCents: amountCents ?? job.invoice.totalCents,
      reference: job.invoice.number,
    });

export const payByCard = () => async context => {
  const { stack, job, technician } = context;
  const { processorRef } = await technician.post(`${job.ticketPath}/payments`, {
    method: 'card',
    invoiceId: job.invoice.id,
  });
  await runAndAwaitMail(context, () =>
    stack.processor.submitCard(processorRef, TEST_CARDS.approved),
  );
};

export const recordCash =
  receivedCents =>
  ({ job, technician }) =>
    technician.post(`${job.ticketPath}/payments`, {
      method: 'cash',
      invoiceId: job.invoice.id,
      amountCents: job.invoice.totalCents,
      receivedCents: receivedCents ?? job.invoice.totalCents,
    });
