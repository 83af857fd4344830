import { formatDuration } from '@kelpie/rules/dates/duration';
import { countMinutes } from '@kelpie/rules/dates/period';
import { assertCorrectable } from '@kelpie/rules/time/timeEntry';
import { formatPeriod } from '../../Utils/formatTimeEntry';
import { createRecordOperation, sendItemBody } from './recordOperation';

const MAX_SENT_ENTRY_COUNT = 200;

/** The entries that this phone has sent, which a timesheet cached earlier lacks. */
export const SENT_ENTRIES_KEY = 'sentTimeEntries';

function createSentEntryCache({ isRemoved }) {
  return {
    key: SENT_ENTRIES_KEY,
    applyResponse: (entries = [], entry) =>
      [...entries, { ...entry, isRemoved }].slice(-MAX_SENT_ENTRY_COUNT),
  };
}

function describeEntry(title, entry, timeZone) {
  const duration = formatDuration(countMinutes(entry));
  return {
    icon: 'clock-outline',
    title,
    detail: [
      `${formatPeriod(entry, timeZone)} (${duration})`,
      entry.description,
    ]
      .filter(Boolean)
      .join('\n'),
  };
}

function mapTicketEntry(ticket, entryId, changeEntry) {
  return {
    ...ticket,
    timeEntries: ticket.timeEntries
      .map(entry => (entry.id === entryId ? changeEntry(entry) : entry))
      .filter(Boolean),
  };
}

/** `entry` with the values of an unsent item. */
export function applyItemValues(entry, item) {
  const changedEntry = { ...entry, ...item.body, syncState: item.state };
  return { ...changedEntry, minutes: countMinutes(changedEntry) };
}

// `meta.entry` is the entry before the change. A refused change is left out,
// so the screen shows the server's values.
function createApplyChange(changeEntry) {
  return (ticket, item, user) =>
    item.state === 'failed'
      ? ticket
      : mapTicketEntry(ticket, item.meta.entry.id, entry => {
          assertCorrectable(user, entry);
          return changeEntry(entry, item);
        });
}

function createSendChange(method) {
  return (item, { client }) =>
    sendItemBody(client, method, `/time-entries/${item.meta.entry.id}`, item);
}

const ticketEntryOperation = createRecordOperation({
  section: 'timeEntries',
  path: 'time-entries',
  getLocalFields: ({ body }, user) => ({
    userId: user.id,
    minutes: countMinutes(body),
    invoiceId: null,
  }),
});

export const logTime = {
  ...ticketEntryOperation,

  send: (item, session) =>
    item.ticketId
      ? ticketEntryOperation.send(item, session)
      : sendItemBody(session.client, 'POST', '/time-entries', item),

  responseCache: createSentEntryCache({ isRemoved: false }),

  describeItem: ({ body }, timeZone) => describeEntry('Time', body, timeZone),
};

export const correctTime = {
  send: createSendChange('PATCH'),

  applyItem: createApplyChange(applyItemValues),

  // A replayed response can be older than the entry that a later sync stored.
  applyResponse: (ticket, response) =>
    mapTicketEntry(ticket, response.id, entry =>
      response.updatedAt > entry.updatedAt ? response : entry,
    ),

  responseCache: createSentEntryCache({ isRemoved: false }),

  describeItem: ({ body, meta }, timeZone) =>
    describeEntry('Time correction', { ...meta.entry, ...body }, timeZone),
};

export const removeTime = {
  send: createSendChange('DELETE'),

  applyItem: createApplyChange(() => null),

  applyResponse: (ticket, response) =>
    mapTicketEntry(ticket, response.id, () => null),

  responseCache: createSentEntryCache({ isRemoved: true }),

  describeItem: ({ meta }, timeZone) =>
    describeEntry('Time removal', meta.entry, timeZone),
};
