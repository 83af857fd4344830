import assert from 'node:assert/strict';
import { after, beforeEach } from 'node:test';
import { setUpBusiness } from '../../support/billingFixtures.js';
import { startTestServer } from '../../support/testServer.js';
import { createTicket } from '../../support/ticketFixtures.js';

/** A server for one test file, whose business settings and clock are reset before each test. */
export async function startBillingServer(startServer = startTestServer) {
  const server = await startServer();
  const admin = await server.createUser({ role: 'admin' });
  const technician = await server.createUser();

  beforeEach(() => {
    server.clock.reset();
    return setUpBusiness(admin);
  });
  after(() => server.close());

  return {
    server,
    admin,
    technician,

    createAssignedTicket: fields =>
      createTicket(admin, { assigneeId: technician.id, ...fields }),

    /** Runs the queued jobs, and resolves to every mail that the ticket's customer has received. */
    async deliverMails(ticket) {
      await server.runJobs();
      return server.mailer.sentMails.filter(mail =>
        mail.recipients.includes(ticket.customer.email),
      );
    },
  };
}

/** Asserts that a POST is refused with `expectedCode`, and resolves to the message. */
export async function assertRefused(user, path, body, expectedCode) {
  const response = await user.request('POST', path, body);
  assert.equal(response.body.code, expectedCode);
  return response.body.message;
}
