import { HOUR_MS, MINUTE_MS, addDuration } from '@kelpie/rules/dates/duration';
import { PRIORITIES } from '@kelpie/rules/tickets/ticketPriority';
import { getStatusOptions } from '@kelpie/rules/tickets/ticketStatus';
import sortBy from 'lodash/sortBy';
import { queuePayment } from '../../../src/Controller/Billing/queuePayment';
import { queueAttachment } from '../../../src/Controller/Files/uploads';
import {
  discardItem,
  retryItems,
} from '../../../src/Controller/Outbox/failedItems';
import { queueOperation } from '../../../src/Controller/Outbox/queueOperation';
import {
  assignTicket,
  bookVisit,
  changeStatus,
  queueTicketEdit,
} from '../../../src/Controller/Tickets/ticketEdits';
import { queueNewTicket } from '../../../src/Controller/Tickets/ticketForms';
import {
  getTicketFields,
  queueTimeCorrection,
  queueTimeEntry,
  queueTimeRemoval,
} from '../../../src/Controller/Time/timeEntries';
import { startTimer, stopTimer } from '../../../src/Controller/Time/timer';
import { generateId } from '../../../src/Core/generateId';
import { selectFailedItems } from '../../../src/Redux/outboxSelectors';
import { selectTickets } from '../../../src/Redux/ticketSelectors';
import { selectTimer } from '../../../src/Redux/timeSelectors';
import { buildPickedFile } from '../../support/memoryServices';
import { queueNote } from '../../support/queueNote';

// Working on the newest few tickets makes the phones conflict often.
const RECENT_TICKET_COUNT = 6;
const BASE_INSTANT = '2027-01-04T00:00:00.000Z';

/** What an action on `phone` may act on. Each is undefined if the phone has none. */
export function drawTargets({ state }, random) {
  const tickets = sortBy(selectTickets(state), 'subject').slice(
    -RECENT_TICKET_COUNT,
  );
  const drawRecord = section =>
    random.drawElement(
      sortBy(
        tickets.flatMap(ticket => ticket[section]),
        'description',
      ),
    );

  return {
    ticket: random.drawElement(tickets),
    entry: drawRecord('timeEntries'),
    part: drawRecord('parts'),
    failedItem: random.drawElement(selectFailedItems(state)),
    timer: selectTimer(state),
  };
}

/**
 * Each returns the thunk that a screen would dispatch, or nothing if its target
 * is missing. `serial` and `marker` are unique, and identify the work on the server.
 */
export const USER_ACTIONS = {
  createTicket: ({ marker, user, random }) =>
    queueNewTicket({
      id: generateId(),
      subject: marker,
      assigneeId: random.drawElement([null, user.id]),
      customer: { name: 'Harbour Dental', email: `${marker}@customer.example` },
    }),

  addNote: ({ ticket, marker }) => ticket && queueNote(ticket, marker),

  attachFile: ({ ticket, marker }) =>
    ticket && queueAttachment(ticket.id, buildPickedFile(`${marker}.txt`)),

  recordCash: ({ ticket, serial }) =>
    ticket &&
    queuePayment(ticket.id, {
      method: 'cash',
      amountCents: serial,
      receivedCents: serial,
    }),

  changeStatus: ({ ticket, random }) =>
    ticket &&
    changeStatus(ticket, random.drawElement(getStatusOptions(ticket))),

  changePriority: ({ ticket, random }) =>
    ticket &&
    queueTicketEdit(ticket, { priority: random.drawElement(PRIORITIES) }),

  assignTicket: ({ ticket, assigneeId, user }) =>
    ticket && assignTicket(ticket, ticket.assigneeId ? assigneeId : user.id),

  bookVisit: ({ ticket, serial }) =>
    ticket &&
    bookVisit(
      ticket,
      { scheduledStart: addDuration(BASE_INSTANT, serial * MINUTE_MS) },
      { setsStatus: false },
    ),

  logTime: ({ ticket, marker, random }) =>
    ticket &&
    queueTimeEntry(random.drawElement([ticket.id, ticket.id, null]), {
      start: BASE_INSTANT,
      end: addDuration(BASE_INSTANT, HOUR_MS),
      billable: false,
      description: marker,
    }),

  correctTime: ({ entry, marker }) =>
    entry && queueTimeCorrection(entry, { description: marker }),

  removeTime: ({ entry }) => entry && queueTimeRemoval(entry),

  addPart: ({ ticket, marker }) =>
    ticket &&
    queueOperation({
      type: 'addPart',
      ticketId: ticket.id,
      body: { id: generateId(), description: marker, qty: 1, unitCents: 68_00 },
    }),

  removePart: ({ part }) =>
    part &&
    queueOperation({
      type: 'removePart',
      ticketId: part.ticketId,
      body: {},
      meta: { part },
    }),

  toggleTimer: ({ timer, ticket, marker }) =>
    timer
      ? stopTimer({ end: addDuration(timer.start, HOUR_MS) })
      : startTimer({ ...getTicketFields(ticket), description: marker }),

  retryItem: ({ failedItem }) => failedItem && retryItems([failedItem]),

  discardItem: ({ failedItem }) => failedItem && discardItem(failedItem),
};
