import { randomUUID } from 'node:crypto';
import { canSeeTicket } from '@kelpie/rules/permissions';
import { buildNewTicket } from '@kelpie/rules/tickets/ticketEdit';
import { SAMPLE_BUSINESS } from '../../dev/sampleData/business.js';
import { errors } from '../../server/errors.js';

const TICKET_SECTIONS = [
  'messages',
  'notes',
  'attachments',
  'timeEntries',
  'parts',
  'quotes',
  'invoices',
  'adjustmentNotes',
  'payments',
  'refunds',
  'allocations',
  'events',
  'linkedTickets',
];

export const getNow = () => new Date().toISOString();

export class FakeDatabase {
  business = SAMPLE_BUSINESS;
  users = [];
  tickets = [];
  listRevision = randomUUID();
  /** Each is `{ id, code, user }`. A test reads the code here, as no mail is sent. */
  challenges = [];
  usersByAccessToken = new Map();
  usersByRefreshToken = new Map();
  passwordsByUser = new Map();
  drafts = new Map();
  storedResponses = new Map();

  insertUser({ password, ...fields } = {}) {
    const user = {
      id: randomUUID(),
      name: 'Test User',
      email: `${randomUUID()}@business.example`,
      role: 'tech',
      isContractor: false,
      signatureHtml: '',
      active: true,
      mustChangePassword: false,
      createdAt: getNow(),
      ...fields,
    };
    this.users.push(user);
    this.passwordsByUser.set(user, password);
    this.listRevision = randomUUID();
    return user;
  }

  issueTokens(user) {
    const tokens = { accessToken: randomUUID(), refreshToken: randomUUID() };
    this.usersByAccessToken.set(tokens.accessToken, user);
    this.usersByRefreshToken.set(tokens.refreshToken, user);
    return tokens;
  }

  /** `input` is the body of `POST /tickets`. */
  insertTicket(input) {
    const earlierTicket = this.tickets.find(
      ({ customerId }) => customerId === input.customerId,
    );
    const customer = earlierTicket?.customer ?? {
      id: randomUUID(),
      email: '',
      phone: '',
      siteAddress: '',
      suburb: '',
      createdAt: getNow(),
      ...input.customer,
    };
    const ticket = {
      ...buildNewTicket({ id: randomUUID(), ...input }, customer, getNow()),
      ...Object.fromEntries(TICKET_SECTIONS.map(name => [name, []])),
      number: this.tickets.length + 1,
      revision: randomUUID(),
      customer,
    };
    this.tickets.push(ticket);
    return ticket;
  }

  listVisibleTickets(user) {
    return this.tickets.filter(ticket => canSeeTicket(user, ticket));
  }

  getVisibleTicket(user, ticketId) {
    const ticket = this.listVisibleTickets(user).find(
      ({ id }) => id === ticketId,
    );
    if (!ticket) {
      throw errors.notFound('ticket');
    }
    return ticket;
  }

  /** Returns the ticket's own fields, without its customer and sections. */
  updateTicket(ticket, changes) {
    Object.assign(ticket, changes, {
      revision: randomUUID(),
      updatedAt: getNow(),
      lastActivityAt: getNow(),
    });
    const { customer, ...fields } = ticket;
    TICKET_SECTIONS.forEach(name => delete fields[name]);
    return fields;
  }

  insertRecord(ticket, section, fields) {
    const record = {
      id: randomUUID(),
      ticketId: ticket.id,
      createdAt: getNow(),
      ...fields,
    };
    this.updateTicket(ticket, { [section]: [...ticket[section], record] });
    return record;
  }
}
