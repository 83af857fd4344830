import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { startTestServer } from '../../support/testServer.js';

const server = await startTestServer();
const admin = await server.createUser({ role: 'admin' });
after(() => server.close());

test('payment terms start at 14 days', async () => {
  assert.equal((await admin.get('/business')).paymentTermsDays, 14);
});

test('an edit changes only the settings that it names', async () => {
  const business = await admin.patch('/business', {
    name: 'Pipes & Wires',
    timeZone: 'Australia/Perth',
  });

  await admin.patch('/business', { hourlyRateCents: 12_500 });

  assert.deepEqual(await admin.get('/business'), {
    ...business,
    hourlyRateCents: 12_500,
  });
});

test('an empty edit answers with the settings', async () => {
  assert.deepEqual(
    await admin.patch('/business', {}),
    await admin.get('/business'),
  );
});

const INVALID_SETTINGS = {
  name: ' ',
  abn: '51 824 753 557',
  timeZone: 'Australia/Nowhere',
  hourlyRateCents: -1,
  paymentTermsDays: 1.5,
  bankBsb: '06200',
  bankAccountNumber: 'cheque',
};

for (const [field, value] of Object.entries(INVALID_SETTINGS)) {
  test(`an invalid ${field} answers 400`, async () => {
    const response = await admin.request('PATCH', '/business', {
      [field]: value,
    });

    assert.equal(response.status, 400);
  });
}
