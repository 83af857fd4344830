import assert from 'node:assert/strict';
import { mkdtemp, readFile, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { after, afterEach, before, describe, test } from 'node:test';
import { STATUSES } from '@kelpie/rules/tickets/ticketStatus';
import { openMailbox } from '../../dev/panel/mailbox.js';
import { createPanelRoutes } from '../../dev/panel/panelRoutes.js';
import { seedSampleData } from '../../dev/sampleData/seedSampleData.js';
import { TEST_USERS } from '../../dev/testLogins.js';
import { startAcceptanceStack } from './support/acceptanceStack.js';
import { getButton, pressButton } from './support/controls.js';
import {
  getMailboxEntry,
  openDevPage,
  sendCustomerMessage,
} from './support/devPage.js';
import { addNote, getTicketCard } from './support/ticketScreens.js';

const RAW_MAIL = [
  'From: Kim Lee <kim@lee.example>',
  'To: jobs@business.example',
  'Subject: Gate motor hums',
  '',
  'The gate hums but stays shut.',
].join('\r\n');

async function openTicket(phone, tabName, subject) {
  await phone.getByRole('tab', { name: tabName }).click();
  await getTicketCard(phone, { subject }).click();
}

async function sendBoldReply(phone, text) {
  await pressButton(phone, 'Reply');
  const editor = phone.frameLocator('iframe').getByRole('textbox');
  await editor.pressSequentially(text);
  await editor.press('ControlOrMeta+a');
  await pressButton(phone, 'Bold');
  await pressButton(phone, 'Send');
}

async function logTwoHours(phone) {
  await pressButton(phone, 'Log time');
  await phone.getByRole('tab', { name: '2 h' }).click();
  await pressButton(phone, 'Save time');
}

async function downloadPdf(page, mailboxEntry) {
  const [download] = await Promise.all([
    page.waitForEvent('download'),
    mailboxEntry.getByRole('link', { name: '.pdf' }).click(),
  ]);
  return readFile(await download.path(), 'latin1');
}

function waitForStatus(phone, label) {
  return phone
    .getByRole('combobox', { name: 'Status' })
    .getByRole('option', { name: label, selected: true })
    .waitFor({ state: 'attached' });
}

describe('the dev page with its sample business', () => {
  let stack;
  let admin;
  let mailboxDirectory;

  before(async () => {
    mailboxDirectory = await mkdtemp(path.join(tmpdir(), 'kelpie-mailbox-'));
    const mailbox = await openMailbox(mailboxDirectory);
    stack = await startAcceptanceStack({
      registerRoutes: createPanelRoutes(mailbox, () => stack),
    });
    await seedSampleData(stack);
    stack.smtp.onMail(mailbox.addMail);
    admin = await stack.createUser({ role: 'admin' });
  });
  afterEach(() => stack.closePhones());
  after(async () => {
    await stack.close();
    await rm(mailboxDirectory, { recursive: true });
  });

  test('has a sample ticket in every status', async () => {
    for (const status of STATUSES) {
      const { items } = await admin.get(`/tickets?tab=all&status=${status}`);
      assert.notEqual(items.length, 0, `No ticket has the status ${status}`);
    }
  });

  test('takes a job from a customer’s email to a closed ticket', async () => {
    const subject = 'Oven stays cold';
    const { page, phone } = await openDevPage(stack, TEST_USERS.sam);

    await page.getByLabel('Subject').fill(subject);
    await sendCustomerMessage(page, 'Can someone look at it this week?');
    await openTicket(phone, 'Unassigned', subject);
    await pressButton(phone, 'Take this ticket');
    await waitForStatus(phone, 'Open');

    await sendBoldReply(phone, 'Today');
    await getMailboxEntry(page, `Re: ${subject}`)
      .frameLocator('iframe')
      .locator('b, strong', { hasText: 'Today' })
      .waitFor();

    await addNote(phone, 'Probably the fan element.');
    await logTwoHours(phone);

    await pressButton(phone, 'Payment');
    await pressButton(phone, 'Email invoice');
    const invoiceEntry = getMailboxEntry(page, 'Tax invoice');
    assert.match(await downloadPdf(page, invoiceEntry), /^%PDF-/);

    await pressButton(phone, 'Take payment');
    await phone.getByLabel('Cash received').fill('250');
    await pressButton(phone, 'Record $220.00 cash');
    await phone.getByText('$220.00 cash recorded').waitFor();
    await phone.getByRole('status', { name: 'Change due $30.00' }).waitFor();

    const [statusResponse] = await Promise.all([
      page.waitForResponse(response => response.request().method() === 'PATCH'),
      pressButton(phone, 'Mark resolved'),
    ]);
    await pressButton(phone, 'Done');
    await waitForStatus(phone, 'Closed');

    const ticket = await admin.get(new URL(statusResponse.url()).pathname);
    assert.equal(ticket.status, 'closed');
    assert.deepEqual(
      ticket.notes.map(note => note.body),
      ['Probably the fan element.'],
    );
    assert.deepEqual(
      ticket.invoices.map(({ status, totalCents }) => ({ status, totalCents })),
      [{ status: 'paid', totalCents: 22_000 }],
    );
  });

  test('adds a reply written in the mailbox to its ticket', async () => {
    const subject = 'Install a car charger';
    const { page, phone } = await openDevPage(stack, TEST_USERS.marco);
    await openTicket(phone, 'Mine', subject);
    await sendBoldReply(phone, 'Tomorrow');

    await getButton(
      getMailboxEntry(page, subject),
      'Reply to this email',
    ).click();
    await sendCustomerMessage(page, 'The garage will be open.');

    await page.getByText('It joined its ticket').waitFor();
    const { items } = await admin.get(`/tickets?tab=all&q=${subject}`);
    const { messages } = await admin.get(`/tickets/${items[0].id}`);
    assert.equal(messages.at(-1).text, 'The garage will be open.');
  });

  test('opens a ticket from an .eml file', async () => {
    const { page, phone } = await openDevPage(stack, TEST_USERS.priya);

    const [fileChooser] = await Promise.all([
      page.waitForEvent('filechooser'),
      pressButton(page, 'Send an .eml file'),
    ]);
    await fileChooser.setFiles({
      name: 'enquiry.eml',
      mimeType: 'message/rfc822',
      buffer: Buffer.from(RAW_MAIL),
    });

    await openTicket(phone, 'Unassigned', 'Gate motor hums');
    await phone.getByText('The gate hums but stays shut.').waitFor();
  });
});
