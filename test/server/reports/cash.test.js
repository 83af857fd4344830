import assert from 'node:assert/strict';
import { beforeEach, test } from 'node:test';
import { getPaymentPath, recordCash } from '../../support/billingFixtures.js';
import { getCashHolder, handInCash } from '../../support/reportFixtures.js';
import {
  assertRefused,
  startBillingServer,
} from '../billing/startBillingServer.js';

const { server, admin, createAssignedTicket } = await startBillingServer();
let holder;
let ticket;
let payment;

beforeEach(async () => {
  holder = await server.createUser();
  ticket = await createAssignedTicket({ assigneeId: holder.id });
  payment = await recordCash(holder, ticket, 200_00, { receivedCents: 250_00 });
});

async function assertHeldCents(expectedCents) {
  const { balanceCents } = await getCashHolder(admin, holder);
  assert.equal(balanceCents, expectedCents);
}

function correctPayment(action, fields) {
  return admin.post(`${getPaymentPath(payment)}/${action}`, {
    reason: 'Mistake',
    ...fields,
  });
}

function getUndoPath(entryId, userId = holder.id) {
  return `/users/${userId}/cash-hand-ins/${entryId}/undo`;
}

test('held cash excludes change and other payment methods', async () => {
  await recordCash(holder, ticket, 70_00, { method: 'eftpos' });
  await assertHeldCents(200_00);
});

test('concurrent payments on different tickets all count', async () => {
  await Promise.all(
    Array.from({ length: 8 }, async () =>
      recordCash(
        holder,
        await createAssignedTicket({ assigneeId: holder.id }),
        10_00,
      ),
    ),
  );
  await assertHeldCents(280_00);
});

test('a partial hand-in leaves the rest held', async () => {
  await handInCash(admin, holder, 150_00);
  await assertHeldCents(50_00);
});

test('earlier cash that syncs after a hand-in is still held', async () => {
  await handInCash(admin, holder);
  await recordCash(holder, ticket, 80_00, { paidOn: '2026-01-01' });
  await assertHeldCents(80_00);
});

test('cash that was handed in before it synced settles to zero', async () => {
  await handInCash(admin, holder, 280_00);
  await recordCash(holder, ticket, 80_00);
  await assertHeldCents(0);
});

test('concurrent hand-ins of the same cash are recorded once', async () => {
  const { lastEntryId } = await getCashHolder(admin, holder);
  const sendHandIn = () =>
    admin.request('POST', `/users/${holder.id}/cash-hand-ins`, {
      amountCents: 200_00,
      lastEntryId,
    });
  const responses = await Promise.all([sendHandIn(), sendHandIn()]);

  assert.deepEqual(responses.map(({ status }) => status).sort(), [200, 409]);
  await assertHeldCents(0);
});

test('a reversal by an admin reduces the balance of the user who took the cash', async () => {
  await correctPayment('reverse');
  await assertHeldCents(0);
});

test('cash that is reversed and recorded again after its hand-in is not owed twice', async () => {
  await handInCash(admin, holder);
  await correctPayment('reverse');
  await recordCash(holder, ticket, 200_00);
  await assertHeldCents(0);
});

test('a refund paid by the office leaves held cash unchanged', async () => {
  await correctPayment('refunds', { amountCents: 30_00 });
  await assertHeldCents(200_00);
});

test('a refund paid from held cash reduces it', async () => {
  await correctPayment('refunds', { amountCents: 30_00, fromHeldCash: true });
  await assertHeldCents(170_00);
});

test('a hand-in can be undone once', async () => {
  const { id } = await handInCash(admin, holder);
  await admin.post(getUndoPath(id));

  await assertRefused(admin, getUndoPath(id), undefined, 'already_undone');
  await assertHeldCents(200_00);
});

test('undo refuses an id that is not a hand-in of that user', async () => {
  const { lastEntryId: paymentEntryId } = await getCashHolder(admin, holder);
  const handIn = await handInCash(admin, holder);

  for (const path of [
    getUndoPath(paymentEntryId),
    getUndoPath(handIn.id, admin.id),
  ]) {
    await assertRefused(admin, path, undefined, 'not_found');
  }
});

test('a disabled user is listed until their cash is handed in', async () => {
  await admin.patch(`/users/${holder.id}`, { active: false });
  await assertHeldCents(200_00);

  await handInCash(admin, holder);
  assert.equal(await getCashHolder(admin, holder), undefined);
});

test('cash on a deleted ticket is listed without its ticket', async () => {
  await admin.post('/tickets/delete', { ids: [ticket.id] });
  const { items } = await admin.get(`/users/${holder.id}/cash-entries`);

  assert.deepEqual(
    items.map(entry => [
      entry.balanceCents,
      entry.ticketId,
      entry.ticketNumber,
    ]),
    [[200_00, null, null]],
  );
});
