import { SENT_ENTRIES_KEY } from '../API/Outbox/timeOperations';
import { selectLocalRecord } from './selectors';

const NO_ENTRIES = [];

export const TIMER_RECORD = 'timer';

/** The running timer, or null: `start`, `billable`, `description` and its ticket's fields. */
export const selectTimer = state => selectLocalRecord(state, TIMER_RECORD);

export const selectSentEntries = state =>
  state.lastSeen[SENT_ENTRIES_KEY] ?? NO_ENTRIES;
