import { jest } from '@jest/globals';
import { createFakeServer } from '../../fakeServer/createFakeServer';
import { PASSWORD, TestPhone } from './TestPhone';

// 10 am on a Tuesday in Sydney.
export const NOW = '2027-01-04T23:00:00.000Z';

/** Starts fake timers, a fake server with one ticket, and its assignee's synced phone. */
export async function startSignedInPhone(userFields) {
  jest.useFakeTimers({ now: Date.parse(NOW) });
  const server = createFakeServer();
  const { db } = server;
  const user = db.insertUser({ password: PASSWORD, ...userFields });
  const ticket = db.insertTicket({
    subject: 'No hot water',
    enquiry: 'The taps run cold.',
    assigneeId: user.id,
    customer: { name: 'Harbour Dental', email: 'desk@customer.example' },
  });

  const phone = new TestPhone(server);
  await phone.restartApp();
  await phone.signIn(user);
  return { db, user, ticket, phone };
}
