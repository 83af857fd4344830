import assert from 'node:assert/strict';
import { after, afterEach, test } from 'node:test';
import { attachFile } from '../support/attachmentFixtures.js';
import { postReply } from '../support/mailFixtures.js';
import { createTicket } from '../support/ticketFixtures.js';
import { startAcceptanceStack } from './support/acceptanceStack.js';
import { getButton, pressButton } from './support/controls.js';

const stack = await startAcceptanceStack();
afterEach(() => stack.closePhones());
after(() => stack.close());

const getEditor = page =>
  page.frameLocator('iframe').getByRole('textbox', { name: 'Your reply' });

const waitForCustomerMail = ticket =>
  stack.smtp.waitForMail(mail =>
    mail.recipients.includes(ticket.customer.email),
  );

async function createJob() {
  const user = await stack.createUser({
    name: 'Sam Taylor',
    signatureHtml: 'Kind regards,<br><b>Service team</b>',
  });
  return { user, ticket: await createTicket(user, { assigneeId: user.id }) };
}

async function openTicket({ user, ticket }) {
  const page = await stack.openPhone({ user });
  await page.getByText(ticket.subject).click();
  return page;
}

async function typeReply(page, text) {
  await pressButton(page, 'Reply');
  await getEditor(page).pressSequentially(text);
}

test('Check 4: Reply with signature', async () => {
  const job = await createJob();
  const page = await openTicket(job);
  await typeReply(page, 'Hot water is back on');
  await getEditor(page).press('ControlOrMeta+a');
  await pressButton(page, 'Bold');
  await pressButton(page, 'Bulleted list');
  await pressButton(page, 'Send');

  const { html } = await waitForCustomerMail(job.ticket);
  assert.match(html, /<ul><li><b>Hot water is back on<\/b>/);
  assert.equal(html.match(/Service team/g).length, 1);
  await page.getByText('Sent', { exact: true }).waitFor();
});

test('Check 5: Internal note stays internal', async () => {
  const job = await createJob();
  const page = await openTicket(job);
  await pressButton(page, 'Note');
  await page.getByRole('textbox').fill('Slow payer');
  await page.getByRole('button', { name: 'Save' }).click();
  await page.getByText(/^Internal note · You/).waitFor();
  await typeReply(page, 'See you at ten');
  await pressButton(page, 'Send');

  const { html, text, raw } = await waitForCustomerMail(job.ticket);
  assert.match(text, /See you at ten/);
  assert.doesNotMatch(html + text + raw, /Slow payer/);
});

test('Check 6: Inbound reply reopens', async () => {
  const job = await createJob();
  const page = await openTicket(job);
  const secondPhone = await stack.openPhone({ user: job.user });
  await typeReply(page, 'Does Tuesday suit?');
  await page.getByRole('switch', { name: 'Mark as awaiting customer' }).click();
  await pressButton(page, 'Send');
  await secondPhone.getByText('Awaiting customer').waitFor();

  await stack.sendCustomerMail({
    parentMail: await waitForCustomerMail(job.ticket),
    text: 'Tuesday is good.',
  });

  await secondPhone
    .getByRole('status', {
      name: `The customer replied on #${job.ticket.number}`,
    })
    .waitFor();
  await secondPhone.getByText('Open', { exact: true }).waitFor();
  await page.getByText('Tuesday is good.').waitFor();
});

test('a draft written offline survives a restart and reaches the user’s other phone', async () => {
  const job = await createJob();
  const page = await openTicket(job);
  await page.context().setOffline(true);
  await typeReply(page, 'Half written');
  await getButton(page, 'Connect to send').waitFor();
  const upload = page.waitForResponse(response =>
    response.request().postData()?.includes('Half written'),
  );
  await page.context().setOffline(false);
  await upload;

  await page.reload();
  await page.getByText(job.ticket.subject).click();
  await page.context().setOffline(true);
  for (const phone of [page, await openTicket(job)]) {
    await pressButton(phone, 'Reply');
    await getEditor(phone).filter({ hasText: 'Half written' }).waitFor();
  }
});

test('a reply goes to the recipients and with the files that the composer shows', async () => {
  const job = await createJob();
  await attachFile(job.user, job.ticket, { fileName: 'report.txt' });
  await stack.sendCustomerMail({
    from: job.ticket.customer.email,
    cc: ['agent@example.com', 'tenant@example.com'],
    subject: `#${job.ticket.number}`,
    text: 'Any news?',
  });
  const page = await openTicket(job);
  await typeReply(page, 'Report attached');
  await page.getByRole('button', { name: 'tenant@example.com' }).click();
  await pressButton(page, 'Remove tenant@example.com');
  await page.getByLabel('Add an email address').fill(' Owner@example.com');
  await pressButton(page, 'Add as CC');
  await pressButton(page, 'Attach files');
  await page.getByRole('checkbox', { name: 'report.txt' }).click();
  await pressButton(page, 'Done');
  await pressButton(page, 'Send');

  const { recipients, attachments } = await waitForCustomerMail(job.ticket);
  assert.deepEqual(recipients, [
    job.ticket.customer.email,
    'agent@example.com',
    'owner@example.com',
  ]);
  assert.deepEqual(
    attachments.map(file => file.filename),
    ['report.txt'],
  );
});

test('a failed reply shows its reason, and Retry sends it', async () => {
  const job = await createJob();
  stack.smtp.refuseRecipient(job.ticket.customer.email);
  await postReply(job.user, job.ticket);
  const page = await openTicket(job);
  await page.getByText('550 Mailbox unavailable').waitFor();

  stack.smtp.acceptRecipient(job.ticket.customer.email);
  await pressButton(page, 'Retry');
  await page.getByText('Sent', { exact: true }).waitFor();
});

test('a saved reply is inserted with the customer’s name', async () => {
  const admin = await stack.createUser({ role: 'admin' });
  await admin.post('/saved-replies', {
    title: 'Thanks',
    bodyHtml: 'Thanks, {name}.',
  });
  const page = await openTicket(await createJob());
  await typeReply(page, 'Done.');
  await pressButton(page, 'Saved replies');
  await pressButton(page, 'Thanks');
  await getEditor(page)
    .filter({ hasText: 'Done.Thanks, Harbour Dental.' })
    .waitFor();
});
