import AttachmentRow from '../Attachments/Items/AttachmentRow';
import TimeEntryRow from '../TimeLog/Items/TimeEntryRow';
import EventRow from './Items/EventRow';
import NoteRow from './Items/NoteRow';

/**
 * The row component of each ticket section on the timeline. A row takes
 * `{ ticket, record }`. Rows are recycled, so state uses `useRecyclingState`.
 */
export const TIMELINE_ROWS = {
  // Mail

  notes: NoteRow,

  attachments: AttachmentRow,

  // Time and parts
  timeEntries: TimeEntryRow,

  // Money

  // Last, so that a change follows the record that caused it.
  events: EventRow,
};
