import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { createListFilter } from '@kelpie/rules/tickets/ticketList';
import { issueInvoice, setUpBusiness } from '../../support/billingFixtures.js';
import { startTestServer } from '../../support/testServer.js';
import { createTicket, moveTicket } from '../../support/ticketFixtures.js';

const server = await startTestServer();
after(() => server.close());
const admin = await server.createUser({ role: 'admin' });
const technician = await server.createUser();
await setUpBusiness(admin);

const dental = await createTicket(admin, {
  assigneeId: admin.id,
  customer: { email: 'desk@harbour.example' },
});
const cafe = await createTicket(admin, {
  subject: 'Fridge at 50% power',
  customer: {
    name: "O'Brien's Cafe",
    phone: '(02) 5550 1234',
    suburb: 'Lane Cove',
  },
});
await moveTicket(admin, cafe, 'resolved', 'closed');
const invoice = await issueInvoice(admin, dental);
const documents = await Promise.all(
  [dental, cafe].map(({ id }) => admin.get(`/tickets/${id}`)),
);

const getNumbers = tickets => tickets.map(({ number }) => number);

async function searchTickets(user, q) {
  const { items } = await user.get(`/tickets?${new URLSearchParams({ q })}`);
  return getNumbers(items);
}

const SEARCHES = [
  [`#${dental.number}`, [dental]],
  [`${cafe.number}`, [cafe]],
  ['  HARBOUR   dent ', [dental]],
  ['hot water', [dental]],
  ['lane cove', [cafe]],
  ['O’Brien’s', [cafe]],
  ['Desk@Harbour.example', [dental]],
  [invoice.number.toLowerCase(), [dental]],
  ['0491570006', [dental]],
  ['+61 491-570-006', [dental]],
  ['5550 1234', [cafe]],
  ['%', [cafe]],
  ['_', []],
  ['\\', []],
  ['"{,}', []],
  ['99999999999999999999', []],
];

for (const [q, expected] of SEARCHES) {
  test(`server and rules find the same tickets for ${JSON.stringify(q)}`, async () => {
    assert.deepEqual(await searchTickets(admin, q), getNumbers(expected));
    assert.deepEqual(
      getNumbers(documents.filter(createListFilter(admin, { q }))),
      getNumbers(expected),
    );
  });
}

test('no search finds a hidden ticket', async () => {
  for (const [q] of SEARCHES) {
    assert.ok(!(await searchTickets(technician, q)).includes(dental.number), q);
  }
});

test('a search follows a customer’s new name', async () => {
  const ticket = await createTicket(admin, {
    customer: { name: 'Kerr Motors' },
  });

  await admin.patch(`/customers/${ticket.customerId}`, {
    name: 'Nguyen Tyres',
  });

  assert.deepEqual(await searchTickets(admin, 'kerr'), []);
  assert.deepEqual(await searchTickets(admin, 'nguyen'), [ticket.number]);
});

test('a search follows a ticket to its corrected customer', async () => {
  const ticket = await createTicket(admin, {
    customer: { name: 'Patel Dairy' },
  });

  await admin.patch(`/tickets/${ticket.id}`, {
    customer: { name: 'Rossi Bakery', phone: '0491 570 157' },
  });

  assert.deepEqual(await searchTickets(admin, 'patel'), []);
  assert.deepEqual(await searchTickets(admin, 'rossi'), [ticket.number]);
});

test('the longest subject, suburb and name fit the search indexes together', async () => {
  const generateFourByteText = length =>
    String.fromCodePoint(
      ...Array.from(
        { length },
        (_, index) => 0x20000 + ((index * length * 97) % 40_009),
      ),
    );
  const subject = generateFourByteText(300);

  const ticket = await createTicket(admin, {
    subject,
    customer: {
      name: generateFourByteText(200),
      suburb: generateFourByteText(100),
    },
  });

  assert.deepEqual(await searchTickets(admin, subject.slice(-20)), [
    ticket.number,
  ]);
});
