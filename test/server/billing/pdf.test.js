import assert from 'node:assert/strict';
import { test } from 'node:test';
import {
  adjustInvoice,
  buildLine,
  createDraft,
  getInvoicePath,
  issueInvoice,
  readPdfPages,
  readPdfText,
  recordCash,
  voidInvoice,
} from '../../support/billingFixtures.js';
import { logTime } from '../../support/timeFixtures.js';
import { startBillingServer } from './startBillingServer.js';

const { server, admin, technician, createAssignedTicket } =
  await startBillingServer();

function downloadPdf(invoice) {
  return technician.get(`${getInvoicePath(invoice)}/pdf`);
}

async function assertPdfIncludes(content, expectedTexts) {
  const text = await readPdfText(content);
  assert.deepEqual(
    expectedTexts.filter(expectedText => !text.includes(expectedText)),
    [],
  );
}

test('the PDF holds everything that a tax invoice needs', async () => {
  const ticket = await createAssignedTicket();
  const entry = await logTime(technician, ticket, {
    billable: true,
    description: 'Replace element',
  });
  server.clock.setTime('2040-03-01T09:00:00+11:00');
  const invoice = await issueInvoice(technician, ticket, {
    timeEntryIds: [entry.id],
    lines: [buildLine(68_00)],
  });
  await recordCash(technician, ticket, 50_00);

  await assertPdfIncludes(await downloadPdf(invoice), [
    'Tax Invoice INV-2040-0001',
    'Bayside Plumbing ABN 51 824 753 556',
    'To Harbour Dental',
    'Issue date 1 March 2040 Due date 15 March 2040',
    'Replace element 5 January 2027 2 h $100.00 per hour $200.00',
    'Heating element 1 $68.00 $68.00',
    'GST 10% $26.80 Total $294.80 Amount paid $50.00 Balance due $244.80',
    'BSB 062-000 Account number 12345678 Payment reference INV-2040-0001',
  ]);
});

test('a draft’s preview is marked as a draft', async () => {
  const draft = await createDraft(technician, await createAssignedTicket());

  await assertPdfIncludes(await downloadPdf(draft), [
    'DRAFT',
    'To Harbour Dental',
    'Total $220.00',
  ]);
});

test('a void invoice’s PDF asks for nothing', async () => {
  const invoice = await issueInvoice(technician, await createAssignedTicket());
  await voidInvoice(technician, invoice);

  await assertPdfIncludes(await downloadPdf(invoice), [
    'VOID',
    'Balance due $0.00',
  ]);
});

test('60 lines continue over numbered pages that repeat the column headings', async () => {
  const lines = Array.from({ length: 60 }, (_, index) =>
    buildLine(1_00, { description: `Item ${index}` }),
  );
  const content = await downloadPdf(
    await issueInvoice(technician, await createAssignedTicket(), { lines }),
  );
  const pages = await readPdfPages(content);

  await assertPdfIncludes(
    content,
    lines.map(line => `${line.description} 1 $1.00 $1.00`),
  );
  assert.equal(pages.length, 3);
  pages.forEach((page, index) =>
    assert.match(
      page,
      new RegExp(`Description Quantity.*Page ${index + 1} of 3`),
    ),
  );
});

for (const form of ['NFC', 'NFD']) {
  test(`Vietnamese text in ${form} keeps its letters`, async () => {
    const name = 'Nguyễn Thị Phương Thảo';
    const ticket = await createAssignedTicket({
      customer: { name: name.normalize(form) },
    });

    await assertPdfIncludes(
      await downloadPdf(await issueInvoice(technician, ticket)),
      [name],
    );
  });
}

test('the longest description is printed in full on one page', async () => {
  const lines = [buildLine(1_00, { description: 'W'.repeat(1000) })];
  const invoice = await issueInvoice(technician, await createAssignedTicket(), {
    lines,
  });
  const pages = await readPdfPages(await downloadPdf(invoice));

  assert.ok(
    pages.some(page => page.replaceAll(' ', '').includes(lines[0].description)),
  );
});

test('an adjustment note’s PDF gives the reason and the change in price and GST', async () => {
  const invoice = await issueInvoice(technician, await createAssignedTicket());
  const note = await adjustInvoice(admin, invoice, -68_00);

  await assertPdfIncludes(
    await technician.get(
      `/tickets/${note.ticketId}/adjustment-notes/${note.id}/pdf`,
    ),
    [
      `Adjustment Note ${note.number}`,
      'ABN 51 824 753 556',
      'Reason: Part was under warranty',
      'Change in price -$68.00 Change in GST -$6.80 Total change -$74.80',
      `${invoice.number} is reduced by $74.80`,
    ],
  );
});

test('the PDF of an invoice adjusted to zero does not say that it was paid', async () => {
  const invoice = await issueInvoice(technician, await createAssignedTicket());
  await adjustInvoice(admin, invoice, -invoice.subtotalCents);

  const text = await readPdfText(await downloadPdf(invoice));

  assert.match(text, /Nothing to pay/);
  assert.doesNotMatch(text, /PAID|Paid in full/);
});
