import {
  afterEach,
  beforeEach,
  describe,
  expect,
  jest,
  test,
} from '@jest/globals';
import { signOut } from '../../../src/Controller/Session/signIn';
import { synchronize } from '../../../src/Controller/Sync/synchronize';
import { selectTicket } from '../../../src/Redux/ticketSelectors';
import { queueNote } from '../../support/queueNote';
import { PASSWORD } from '../support/TestPhone';
import { startSignedInPhone } from '../support/signedInPhone';

let db, user, ticket, phone;

const getShownTicket = () => selectTicket(phone.state, ticket.id);

/** Makes every write fail, and returns a function that undoes it. */
function fillDisk() {
  const spies = ['setMany', 'removeMany'].map(method =>
    jest
      .spyOn(phone.services.storage, method)
      .mockRejectedValue(new Error('SQLITE_FULL')),
  );
  return () => spies.forEach(spy => spy.mockRestore());
}

beforeEach(async () => {
  ({ db, user, ticket, phone } = await startSignedInPhone());
  await phone.setConnected(false);
  await phone.dispatch(queueNote(ticket, 'Unsent'));
});

afterEach(() => phone.app.stop());

describe('a full disk', () => {
  test('refuses new work, and doesn’t show it as saved', async () => {
    fillDisk();
    await expect(phone.dispatch(queueNote(ticket, 'Refused'))).rejects.toThrow(
      'Free up some storage space',
    );
    expect(getShownTicket().notes).toMatchObject([{ body: 'Unsent' }]);
  });

  test('is reported, and stops neither sends nor syncs', async () => {
    await phone.dispatch(queueNote(ticket, 'Also unsent'));
    db.updateTicket(ticket, { subject: 'Leaking tap' });
    fillDisk();
    await phone.setConnected(true);

    expect(phone.state.sync.isStorageFull).toBe(true);
    expect(ticket.notes).toHaveLength(2);
    expect(getShownTicket().subject).toBe('Leaking tap');
  });

  test('stores what it missed once there is space', async () => {
    db.updateTicket(ticket, { subject: 'Leaking tap' });
    const freeDisk = fillDisk();
    await phone.setConnected(true);
    freeDisk();
    await phone.dispatch(synchronize());

    await phone.setConnected(false);
    await phone.restartApp();
    expect(getShownTicket()).toEqual(ticket);
  });

  test('never lets one user’s work be sent under the next user’s token', async () => {
    const freeDisk = fillDisk();
    await phone.dispatch(signOut());
    await phone.setConnected(true);
    const admin = db.insertUser({ role: 'admin', password: PASSWORD });
    await expect(phone.signIn(admin)).rejects.toThrow('storage space');

    freeDisk();
    await phone.restartApp();
    expect(ticket.notes).toEqual([]);
  });
});

describe('a second user on the same phone', () => {
  beforeEach(async () => {
    await phone.dispatch(signOut());
    await phone.setConnected(true);
    await phone.signIn(db.insertUser({ role: 'admin', password: PASSWORD }));
  });

  test('sees none of the first user’s tickets or work', () => {
    expect(phone.state.ticket).toEqual({});
    expect(phone.state.outbox).toEqual({});
  });

  test('leaves that work for the first user to send', async () => {
    expect(ticket.notes).toEqual([]);
    await phone.dispatch(signOut());
    await phone.signIn(user);
    expect(ticket.notes).toMatchObject([{ body: 'Unsent', authorId: user.id }]);
  });
});

test('keeps the order of work that is saved as the sign-in ends', async () => {
  await phone.dispatch(queueNote(ticket, 'Second'));
  await phone.dispatch(signOut());
  await phone.dispatch(queueNote(ticket, 'Third'));

  await phone.setConnected(true);
  await phone.signIn(user);
  expect(ticket.notes.map(note => note.body)).toEqual([
    'Unsent',
    'Second',
    'Third',
  ]);
});
