import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { fillSavedReply } from '@kelpie/rules/mail/savedReplies';
import { getAttachmentPath } from '../../support/attachmentFixtures.js';
import { createAccount, postLogin } from '../../support/authFixtures.js';
import { readPdfText, setUpBusiness } from '../../support/billingFixtures.js';
import {
  findPayNowUrl,
  openCardPayment,
  startServerWithProcessor,
} from '../../support/cardFixtures.js';
import { MAILBOX_ADDRESS } from '../../support/mailFixtures.js';
import { getQuoteToken } from '../../support/quoteFixtures.js';
import { parseCsv } from '../../support/reportFixtures.js';
import { createTicket } from '../../support/ticketFixtures.js';
import { WEEK_START } from '../../support/timeFixtures.js';
import { fillTicket } from './fillTicket.js';

const MARKUP = '<img src=x onerror=run()>';
const ESCAPED_MARKUP = '&lt;img src=x onerror=run()&gt;';
// A formula, the end of a CSV cell, attribute and PDF string, a tag and a mail header.
const TEXT = `=1+1",=2)>${MARKUP}\r\nBcc: copy@other.example`;
const DATE_RANGE = 'from=2000-01-01&to=2098-12-31';

const server = await startServerWithProcessor();
after(() => server.close());
const admin = await createAccount(server, { role: 'admin' });
const technician = await server.createUser();

await setUpBusiness(admin, {
  name: TEXT,
  address: TEXT,
  phone: MARKUP,
  bankAccountName: TEXT,
});
await admin.patch(`/users/${admin.id}`, { name: TEXT, signatureHtml: TEXT });
const ticket = await createTicket(admin, {
  subject: TEXT,
  enquiry: TEXT,
  assigneeId: technician.id,
  customer: { name: TEXT, siteAddress: TEXT, suburb: TEXT },
});
const { attachment, quote, invoice } = await fillTicket(admin, ticket, TEXT);
const quoteToken = await getQuoteToken(admin, quote);
const cardPayment = await openCardPayment(admin, invoice);
await postLogin(server, admin);
await server.runJobs({ includeDelayed: true });
const mails = server.mailer.sentMails;
const mailFiles = mails.flatMap(mail => mail.attachments);

test('the text reaches six customer mails, two notices and a sign-in code', () => {
  assert.deepEqual(
    mails.flatMap(mail => mail.recipients).sort(),
    [
      ...Array(6).fill(ticket.customer.email),
      ...Array(2).fill(technician.email),
      admin.email,
    ].sort(),
  );
});

test('markup is escaped in the HTML of every mail', () => {
  for (const { html, subject } of mails) {
    assert.doesNotMatch(html, /<img/, subject);
    assert.ok(html.includes(ESCAPED_MARKUP), subject);
  }
});

test('the text adds no header and no sender to a mail', () => {
  for (const { headers, from, subject } of mails) {
    assert.equal(headers.has('bcc'), false, subject);
    assert.deepEqual(
      from.value.map(({ address }) => address),
      [MAILBOX_ADDRESS],
    );
  }
});

test('every PDF prints the text as typed, on one line', async () => {
  const pdfs = mailFiles.filter(({ filename }) => filename.endsWith('.pdf'));

  assert.equal(pdfs.length, 4);
  for (const { content, filename } of pdfs) {
    const pdfText = await readPdfText(content);
    assert.ok(pdfText.includes(TEXT.replace('\r\n', ' ')), filename);
  }
});

test('a file has the same safe name in a mail and a download', async () => {
  const safeName =
    '=1+1_,=2)__img src=x onerror=run()_ Bcc_ copy@other.example';
  const { headers } = await admin.request('GET', getAttachmentPath(attachment));

  assert.ok(mailFiles.some(({ filename }) => filename === safeName));
  assert.equal(
    headers.get('content-disposition'),
    `attachment; filename="${safeName}"`,
  );
});

const PAGE_PATHS = {
  quote: `/quote/${quoteToken}`,
  invoice: new URL(mails.map(findPayNowUrl).find(Boolean)).pathname,
  'payment result': `${new URL(cardPayment.payUrl).pathname}/result`,
  error: '/quote/unknown',
};

for (const [pageName, path] of Object.entries(PAGE_PATHS)) {
  test(`markup is escaped on the ${pageName} page`, async () => {
    const html = String((await server.anonymous.request('GET', path)).body);

    assert.doesNotMatch(html, /<img/);
    assert.ok(html.includes(ESCAPED_MARKUP));
  });

  test(`the ${pageName} page’s policy allows no script, base or framing`, async () => {
    const { headers } = await server.anonymous.request('GET', path);
    const directives = headers.get('content-security-policy').split(';');

    assert.deepEqual(
      directives.filter(text => !/^(style-src|form-action) /.test(text)),
      ["default-src 'none'", "base-uri 'none'", "frame-ancestors 'none'"],
    );
  });
}

const CSV_PATHS = {
  payroll: `/timesheets/export?weekOf=${WEEK_START}`,
  payments: `/exports/payments/csv?${DATE_RANGE}`,
  Xero: `/exports/xero-invoices/csv?${DATE_RANGE}`,
};

for (const [exportName, path] of Object.entries(CSV_PATHS)) {
  test(`no cell of the ${exportName} export is a formula`, async () => {
    const cells = parseCsv(await admin.get(path)).flatMap(Object.values);

    assert.ok(cells.includes(`'${TEXT}`));
    assert.deepEqual(
      cells.filter(cell => /^(=|Bcc)/.test(cell)),
      [],
    );
  });
}

test('the HTML that the editor loads holds no tag from the text', async () => {
  const savedReply = await admin.post('/saved-replies', {
    title: 'Greeting',
    bodyHtml: `${TEXT} {name}`,
  });
  const newUser = await admin.post('/users', {
    name: TEXT,
    email: 'new@business.example',
    role: 'tech',
  });
  const draft = await admin.get(`/tickets/${ticket.id}/draft`);
  const { signatureHtml } = await admin.get(`/users/${admin.id}`);

  for (const html of [
    fillSavedReply(savedReply, ticket),
    newUser.signatureHtml,
    draft.bodyHtml,
    signatureHtml,
  ]) {
    assert.match(html, /Bcc: copy/);
    assert.doesNotMatch(html, /<img/);
  }
});

test('braces around the end of a link add no attribute to a saved reply', async () => {
  const savedReply = await admin.post('/saved-replies', {
    title: 'Link',
    bodyHtml: '<a href="https://example.com/&#123;">&#125;" onclick="run()</a>',
  });

  assert.equal(
    fillSavedReply(savedReply, ticket, 'Australia/Sydney'),
    '<a href="https://example.com/{">}" onclick="run()</a>',
  );
});
