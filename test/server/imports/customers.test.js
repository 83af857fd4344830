import assert from 'node:assert/strict';
import { after, beforeEach, test } from 'node:test';
import { MAX_IMPORT_BYTES } from '@kelpie/rules/imports';
import { sql } from 'kysely';
import { postCsv } from '../../support/importFixtures.js';
import { startTestServer } from '../../support/testServer.js';
import { createTicket } from '../../support/ticketFixtures.js';

const PATH = '/customers/import';
const HEADER = 'Name,Email,Phone,Address,Suburb';
const ROWS = [
  'Bayview Motel,,0491 570 156,,',
  'Harbour Dental,desk@harbour.example,0491 570 006,12 Sample St,Balmain',
  'Wattle Street Kindy,,,4 Wattle St,Ryde',
];
const HARBOUR_EMAIL = 'desk@harbour.example';

const server = await startTestServer();
after(() => server.close());
const admin = await server.createUser({ role: 'admin' });
beforeEach(() => sql`truncate customers cascade`.execute(server.db));

const importRows = rows => postCsv(admin, PATH, [HEADER, ...rows]);
const listCustomers = async () => (await admin.get('/customers')).items;
const getCounts = report => [report.added, report.updated, report.skipped];
const createCustomer = async (customer, user = admin) =>
  (await createTicket(user, { customer })).customer;

test('a preview gives each row’s outcome and reason', async () => {
  await createCustomer({ email: HARBOUR_EMAIL, suburb: 'Rozelle' });

  const { rows } = await postCsv(admin, `${PATH}?preview=true`, [
    HEADER,
    ROWS[0],
    ROWS[1],
    ROWS[0],
    'Corner Lane Cafe,cafe at example',
    'Bank fees',
  ]);

  assert.deepEqual(
    rows.map(row => `${row.rowNumber} ${row.outcome}: ${row.reason}`),
    [
      '2 added: 0491 570 156',
      '3 updated: Suburb: Rozelle → Balmain',
      '4 skipped: Same customer as row 2',
      '5 skipped: Email “cafe at example” can’t be used. Enter an email address like name@example.com',
      '6 skipped: Has no email, phone or address',
    ],
  );
});

test('a preview saves nothing', async () => {
  await postCsv(admin, `${PATH}?preview=true`, [HEADER, ...ROWS]);

  assert.deepEqual(await listCustomers(), []);
});

test('a second import adds nothing, with or without emails', async () => {
  assert.deepEqual(getCounts(await importRows(ROWS)), [3, 0, 0]);
  assert.deepEqual(getCounts(await importRows(ROWS)), [0, 0, 3]);
});

test('concurrent imports of 20,000 rows add each customer once', async () => {
  const rows = Array.from(
    { length: 20_000 },
    (_, index) => `Customer ${index},,0491570006`,
  );

  const reports = await Promise.all([importRows(rows), importRows(rows)]);

  assert.deepEqual(reports.map(report => report.added).sort(), [0, 20_000]);
  const stored = await sql`select count(*) from customers`.execute(server.db);
  assert.equal(stored.rows[0].count, 20_000);
});

test('a failed update also undoes the inserts', async context => {
  await createCustomer({ email: HARBOUR_EMAIL, suburb: 'Rozelle' });
  await sql`alter table customers add constraint injected_fault check (suburb <> 'Balmain')`.execute(
    server.db,
  );
  context.after(() =>
    sql`alter table customers drop constraint injected_fault`.execute(
      server.db,
    ),
  );

  assert.equal((await importRows(ROWS)).status, 500);
  assert.equal((await listCustomers()).length, 1);
});

test('an empty cell keeps the stored value', async () => {
  const customer = await createCustomer({ email: HARBOUR_EMAIL });

  await importRows(['Harbour Dental Care,DESK@harbour.example,,n/a,']);

  assert.deepEqual(await listCustomers(), [
    { ...customer, name: 'Harbour Dental Care' },
  ]);
});

test('a row that differs only in formatting leaves the tickets’ revisions alone', async () => {
  const ticket = await createTicket(admin, {
    customer: { name: 'Ship’s Galley', email: '' },
  });

  const report = await importRows(["SHIP'S GALLEY,,491570006,12 SAMPLE ST,"]);

  assert.deepEqual(getCounts(report), [0, 0, 1]);
  assert.equal(
    (await admin.get(`/tickets/${ticket.id}`)).revision,
    ticket.revision,
  );
});

test('a customer who phoned in gains their email', async () => {
  const customer = await createCustomer({ email: '' });

  await importRows([ROWS[1]]);

  assert.deepEqual(await listCustomers(), [
    { ...customer, email: HARBOUR_EMAIL },
  ]);
});

test('an updated phone can be searched for', async () => {
  await createCustomer({ email: HARBOUR_EMAIL, phone: '02 5550 1234' });

  await importRows(ROWS);

  const { items } = await admin.get('/customers?q=0491570006');
  assert.deepEqual(
    items.map(customer => customer.email),
    [HARBOUR_EMAIL],
  );
});

test('a row that matches two customers updates neither', async () => {
  await createCustomer();
  await createCustomer();

  const { rows } = await importRows(['Harbour Dental,,0491570006,9 Wharf Rd']);

  assert.match(rows[0].reason, /^Matches more than one customer/);
});

test('importing again does not undo a merge', async () => {
  await importRows([ROWS[1], ROWS[0]]);
  const [motel, dentist] = await listCustomers();
  await admin.post(`/customers/${motel.id}/merge`, {
    mergedCustomerId: dentist.id,
  });

  const { rows } = await importRows([ROWS[1], ROWS[0]]);

  assert.deepEqual(
    rows.map(row => row.reason),
    ['Was merged into Bayview Motel', 'Already up to date'],
  );
});

test('a contractor’s entry is not given the imported details', async () => {
  const contractor = await server.createUser({ isContractor: true });
  const entry = await createCustomer(
    { email: HARBOUR_EMAIL, phone: '' },
    contractor,
  );

  await importRows([ROWS[1]]);

  assert.equal((await contractor.get(`/customers/${entry.id}`)).phone, '');
});

test('SQL and array syntax is stored as text', async () => {
  await importRows([String.raw`"{a,""b""}\'; --",,0491570006`]);

  assert.equal((await listCustomers())[0].name, String.raw`{a,"b"}\'; --`);
});

for (const [description, content, status, message] of [
  ['an empty file', '', 400, /empty/],
  [
    'Windows-1252',
    Buffer.from(`${HEADER}\nCafé,,0491570006`, 'latin1'),
    400,
    /Save As.*CSV UTF-8/,
  ],
  ['UTF-16', Buffer.from(`\ufeff${HEADER}`, 'utf16le'), 400, /CSV UTF-8/],
  ['too many bytes', 'x'.repeat(MAX_IMPORT_BYTES + 1), 413, /10 MB/],
]) {
  test(`${description} is refused with the cause`, async () => {
    const response = await postCsv(admin, PATH, content);

    assert.equal(response.status, status);
    assert.match(response.message, message);
  });
}

test('an Idempotency-Key that is reused for another file is refused', async () => {
  const headers = { 'content-type': 'text/csv', 'idempotency-key': 'import' };
  const postRow = row =>
    admin.request('POST', PATH, Buffer.from(`${HEADER}\n${row}`), headers);
  await postRow(ROWS[0]);

  const { body } = await postRow(ROWS[1]);

  assert.equal(body.code, 'idempotency_key_reused');
});
