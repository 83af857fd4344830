import { attachmentSection } from '../attachments/attachmentQueries.js';
import { accountSections } from '../billing/account/accountQueries.js';
import { messageSection } from '../messages/messageQueries.js';
import { noteSection } from '../notes/noteQueries.js';
import { partSection } from '../parts/partQueries.js';
import { quoteSection } from '../quotes/quoteQueries.js';
import { timeEntrySection } from '../time/timeEntryQueries.js';
import { eventSection } from './ticketEvents.js';

/**
 * The lists of records in a ticket document. Each is `{ name, table, fields }`,
 * for a table with `id`, `ticket_id` and `created_at`. `computedFields`
 * optionally maps more field names to SQL expressions over the table's row.
 */
export const ticketSections = [
  messageSection,
  noteSection,
  attachmentSection,
  timeEntrySection,
  partSection,
  quoteSection,
  ...accountSections,
  eventSection,
];
