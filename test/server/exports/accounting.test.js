import assert from 'node:assert/strict';
import { beforeEach, test } from 'node:test';
import {
  adjustInvoice,
  buildLine,
  issueInvoice,
  recordCash,
  setUpBusiness,
  voidInvoice,
} from '../../support/billingFixtures.js';
import {
  copyInvoice,
  downloadExport,
  parseCsv,
} from '../../support/reportFixtures.js';
import { logTime } from '../../support/timeFixtures.js';
import {
  assertRefused,
  startBillingServer,
} from '../billing/startBillingServer.js';

const AMOUNT_HEADINGS = ['*Quantity', '*UnitAmount', 'TaxAmount'];
const DOCUMENT_HEADINGS = [
  '*InvoiceNumber',
  '*InvoiceDate',
  '*UnitAmount',
  'TaxAmount',
];

const { server, admin, createAssignedTicket } = await startBillingServer();
// Each test has a year of its own, so that it exports only its own records.
let year = 2030;
let may;
let june;
let ticket;

beforeEach(async () => {
  year += 1;
  may = { from: `${year}-05-01`, to: `${year}-05-31` };
  june = { from: `${year}-06-01`, to: `${year}-06-30` };
  server.clock.setTime(`${may.to}T23:30:00+10:00`);
  ticket = await createAssignedTicket({ customer: { name: '=SUM(A1)' } });
});

function advanceToJune() {
  server.clock.setTime(`${june.from}T00:30:00+10:00`);
}

async function exportCells(type, query, headings) {
  const rows = await downloadExport(admin, type, query);
  return rows.map(row => headings.map(heading => row[heading]));
}

async function deliverExportMail(user) {
  await server.runJobs();
  return server.mailer.sentMails.findLast(mail =>
    mail.recipients.includes(user.email),
  );
}

test('a Xero row fills the template’s required columns, with a formula as text', async () => {
  const invoice = await issueInvoice(admin, ticket);
  const [row] = await downloadExport(admin, 'xero-invoices', {
    ...may,
    accountCode: '4-1000',
  });

  assert.deepEqual(
    Object.fromEntries(Object.entries(row).filter(([, cell]) => cell)),
    {
      '*ContactName': "'=SUM(A1)",
      EmailAddress: ticket.customer.email,
      '*InvoiceNumber': invoice.number,
      Reference: `#${ticket.number} No hot water`,
      '*InvoiceDate': `31/05/${year}`,
      '*DueDate': `14/06/${year}`,
      '*Description': 'Heating element',
      '*Quantity': '1',
      '*UnitAmount': '200.00',
      '*AccountCode': '4-1000',
      '*TaxType': 'GST on Income',
      TaxAmount: '20.00',
      Currency: 'AUD',
    },
  );
});

test('three lines of $10.05 share $3.02 of GST', async () => {
  await issueInvoice(admin, ticket, { lines: Array(3).fill(buildLine(10_05)) });
  const cells = await exportCells('xero-invoices', may, ['TaxAmount']);
  assert.deepEqual(cells.flat(), ['1.01', '1.00', '1.01']);
});

test('only a rounded line is exported with a quantity of 1', async () => {
  await setUpBusiness(admin, { hourlyRateCents: 110_00 });
  const entry = await logTime(admin, ticket, { billable: true, minutes: 50 });
  await issueInvoice(admin, ticket, {
    timeEntryIds: [entry.id],
    lines: [buildLine(14_50, { qty: 0.29 }), buildLine(-4_00, { qty: 2.5 })],
  });

  assert.deepEqual(await exportCells('xero-invoices', may, AMOUNT_HEADINGS), [
    ['1', '91.67', '9.17'],
    ['1', '4.21', '0.42'],
    ['2.5', '-4.00', '-1.00'],
  ]);
});

test('a price reduction is a credit note in the period of its own date', async () => {
  const invoice = await issueInvoice(admin, ticket);
  advanceToJune();
  const note = await adjustInvoice(admin, invoice, -50_00);

  assert.deepEqual(
    await exportCells('xero-invoices', june, DOCUMENT_HEADINGS),
    [[note.number, `01/06/${year}`, '-50.00', '-5.00']],
  );
});

test('a void in a later period is a credit note, and leaves the earlier period unchanged', async () => {
  const invoice = await issueInvoice(admin, ticket);
  const expectedMayRows = await downloadExport(admin, 'xero-invoices', may);
  advanceToJune();
  await voidInvoice(admin, invoice);

  assert.deepEqual(
    await downloadExport(admin, 'xero-invoices', may),
    expectedMayRows,
  );
  assert.deepEqual(
    await exportCells('xero-invoices', june, DOCUMENT_HEADINGS),
    [[`${invoice.number}-VOID`, `01/06/${year}`, '-200.00', '-20.00']],
  );
});

test('an invoice that is issued and voided in one period is omitted', async () => {
  await voidInvoice(admin, await issueInvoice(admin, ticket));
  assert.deepEqual(await downloadExport(admin, 'xero-invoices', may), []);
});

test('a deleted ticket’s payment is exported without its ticket number', async () => {
  const invoice = await issueInvoice(admin, ticket);
  await recordCash(admin, ticket, 110_00);
  await admin.post('/tickets/delete', { ids: [ticket.id] });

  assert.deepEqual(
    await exportCells('payments', may, [
      'Date',
      'Amount',
      'Customer',
      'Invoices',
      'Ticket',
    ]),
    [[`31/05/${year}`, '110.00', "'=SUM(A1)", invoice.number, '']],
  );
});

test('GST follows the invoice date on the accrual basis, and the payment date on the cash basis', async () => {
  await issueInvoice(admin, ticket);
  await recordCash(admin, ticket, 110_00);
  advanceToJune();
  await recordCash(admin, ticket, 110_00);

  const rows = await exportCells('gst-summary', may, [
    'Item',
    'Basis',
    'GST on sales (1A)',
  ]);
  assert.deepEqual(
    rows.filter(([item]) => item === 'Total'),
    [
      ['Total', 'Accrual', '20.00'],
      ['Total', 'Cash', '10.00'],
    ],
  );
});

test('an emailed Xero export has 500 whole invoices in each file', async () => {
  const invoice = await issueInvoice(admin, ticket, {
    lines: [buildLine(10_00), buildLine(20_00)],
  });
  await copyInvoice(server, invoice, 500);
  await admin.post('/exports/xero-invoices/email', may);

  const { attachments } = await deliverExportMail(admin);
  assert.deepEqual(
    attachments.map(({ content }) => parseCsv(content).length),
    [1000, 2],
  );
});

test('an export is not emailed to an admin who has since been disabled', async () => {
  const otherAdmin = await server.createUser({ role: 'admin' });
  await otherAdmin.post('/exports/payments/email', may);
  await admin.patch(`/users/${otherAdmin.id}`, { active: false });

  assert.equal(await deliverExportMail(otherAdmin), undefined);
});

test('a range that ends before it starts is refused', async () => {
  const range = { from: june.from, to: may.to };
  await assertRefused(admin, '/exports/payments/email', range, 'invalid_input');
});
