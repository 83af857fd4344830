import assert from 'node:assert/strict';
import { test } from 'node:test';
import { setImmediate as flushPromises } from 'node:timers/promises';
import { createPushService } from '../../device/push/createPushService.js';

const OPEN = 1;
const CLOSED = 3;
const MESSAGE = { type: 'notification', notification: { id: 'a' } };
const ACKNOWLEDGEMENT = { type: 'ack', id: 'a' };

function createFakeSocket(url, accessToken) {
  return {
    url,
    accessToken,
    OPEN,
    readyState: OPEN,
    sentMessages: [],
    send(text) {
      this.sentMessages.push(JSON.parse(text));
    },
    close() {
      this.readyState = CLOSED;
      this.onclose?.();
    },
    receive(message) {
      this.onmessage({ data: JSON.stringify(message) });
      return flushPromises();
    },
  };
}

/** Registers a PushService on fake timers. `restart()` keeps only its storage. */
async function startPhone(context, { hasPermission = true } = {}) {
  context.mock.timers.enable({ apis: ['setTimeout'] });
  context.mock.method(Math, 'random', () => 1);
  const storedValues = {};
  const phone = { sockets: [], shownIds: [], isOnDuty: false };

  phone.restart = () => {
    phone.registration?.unregister();
    phone.registration = createPushService({
      storage: {
        getMany: async ([key]) => ({ [key]: storedValues[key] ?? null }),
        setMany: async values => Object.assign(storedValues, values),
      },
      notifier: {
        hasPermission: async () => hasPermission,
        showNotification: async ({ id }) => phone.shownIds.push(id),
        start: async () => Object.assign(phone, { isOnDuty: true }),
        stop: async () => Object.assign(phone, { isOnDuty: false }),
      },
      createSocket(url, accessToken) {
        phone.sockets.push(createFakeSocket(url, accessToken));
        return phone.sockets.at(-1);
      },
    }).register('installation', {
      serverUrl: 'https://jobs.example',
      getAccessToken: async () => `token-${phone.sockets.length}`,
    });
    return flushPromises();
  };
  phone.advance = durationMs => {
    context.mock.timers.tick(durationMs);
    return flushPromises();
  };

  await phone.restart();
  return phone;
}

test('the socket uses wss and names the installation', async context => {
  const { sockets } = await startPhone(context);

  assert.equal(
    sockets[0].url,
    'wss://jobs.example/push?pushToken=installation',
  );
});

test('a notification is shown and acknowledged', async context => {
  const { sockets, shownIds } = await startPhone(context);

  await sockets[0].receive(MESSAGE);

  assert.deepEqual(shownIds, ['a']);
  assert.deepEqual(sockets[0].sentMessages, [ACKNOWLEDGEMENT]);
});

test('a notification replayed after a restart is acknowledged and not shown again', async context => {
  const { sockets, shownIds, restart } = await startPhone(context);
  await sockets[0].receive(MESSAGE);

  await restart();
  await sockets[1].receive(MESSAGE);

  assert.deepEqual(shownIds, ['a']);
  assert.deepEqual(sockets[1].sentMessages, [ACKNOWLEDGEMENT]);
});

test('without permission a notification is not acknowledged', async context => {
  const { sockets } = await startPhone(context, { hasPermission: false });

  await sockets[0].receive(MESSAGE);

  assert.deepEqual(sockets[0].sentMessages, []);
});

test('the retry delay doubles up to a minute', async context => {
  const { sockets, advance } = await startPhone(context);

  for (const delaySeconds of [1, 2, 4, 8, 16, 32, 60, 60]) {
    const socketCount = sockets.length;
    sockets.at(-1).close();
    await advance(delaySeconds * 1000 - 1);
    assert.equal(sockets.length, socketCount);
    await advance(1);
    assert.equal(sockets.length, socketCount + 1);
  }
});

test('a successful connection resets the retry delay', async context => {
  const { sockets, advance } = await startPhone(context);
  sockets[0].close();
  await advance(1000);

  await sockets[1].receive({ type: 'connected' });
  sockets[1].close();
  await advance(1000);

  assert.equal(sockets.length, 3);
});

test('a socket with no heartbeat for 45 s is replaced', async context => {
  const { sockets, advance } = await startPhone(context);
  await sockets[0].receive({ type: 'connected' });

  await advance(45_000);
  await advance(1000);

  assert.equal(sockets.length, 2);
});

test('reconnect skips the retry delay, with a fresh token', async context => {
  const { sockets, registration } = await startPhone(context);
  sockets[0].close();

  registration.reconnect();
  await flushPromises();

  assert.equal(sockets[1].accessToken, 'token-1');
});

test('reconnect replaces an open socket', async context => {
  const { sockets, registration } = await startPhone(context);
  await sockets[0].receive({ type: 'connected' });

  registration.reconnect();
  await flushPromises();

  assert.deepEqual(
    sockets.map(({ readyState }) => readyState),
    [CLOSED, OPEN],
  );
});

test('unregister ends duty and opens no more sockets', async context => {
  const phone = await startPhone(context);
  assert.equal(phone.isOnDuty, true);

  phone.registration.unregister();
  await phone.advance(60_000);

  assert.equal(phone.isOnDuty, false);
  assert.equal(phone.sockets.length, 1);
});
