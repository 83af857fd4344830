import { beforeEach } from 'node:test';
import { TEST_CARDS } from '../../../dev/cardProcessor/ledger.js';
import { sweepCardPayments } from '../../../server/card/sweepCardPayments.js';
import { issueInvoice } from '../../support/billingFixtures.js';
import {
  openCardPayment,
  startServerWithProcessor,
} from '../../support/cardFixtures.js';
import { startBillingServer } from '../billing/startBillingServer.js';

/** `startBillingServer` with the stand-in processor, whose faults are cleared before each test. */
export async function startCardServer() {
  const billing = await startBillingServer(startServerWithProcessor);
  const { server, technician, createAssignedTicket } = billing;
  const { processor } = server;

  beforeEach(() => {
    processor.faults = {};
    processor.heldEvents = [];
  });

  async function createInvoice(body) {
    const ticket = await createAssignedTicket();
    return { ticket, invoice: await issueInvoice(technician, ticket, body) };
  }

  return {
    ...billing,
    processor,
    createInvoice,

    /** A pending card payment for a new $220 invoice. */
    async createCardPayment() {
      const { ticket, invoice } = await createInvoice();
      const payment = await openCardPayment(technician, invoice);
      return { ticket, invoice, payment };
    },

    payByCard: (payment, cardNumber = TEST_CARDS.approved) =>
      processor.submitCard(payment.processorRef, cardNumber),

    reloadPayment: ({ id }) => technician.get(`/payments/${id}`),

    getHostedPayment: payment =>
      processor.ledger.getPayment(payment.processorRef),

    async runSweep() {
      await sweepCardPayments(server.services);
      await server.runJobs();
    },
  };
}
