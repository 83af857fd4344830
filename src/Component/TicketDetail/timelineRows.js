import AdjustmentNoteRow from '../Invoice/Items/AdjustmentNoteRow';
import InvoiceRow from '../Invoice/Items/InvoiceRow';
import PartRow from '../Parts/Items/PartRow';
import PaymentRow from '../Payment/Items/PaymentRow';
import RefundRow from '../Payment/Items/RefundRow';
import QuoteRow from '../Quotes/Items/QuoteRow';
import AttachmentRow from '../Attachments/Items/AttachmentRow';
import TimeEntryRow from '../TimeLog/Items/TimeEntryRow';
import MessageRow from '../Reply/Items/MessageRow';
import EventRow from './Items/EventRow';
import NoteRow from './Items/NoteRow';

/**
 * The row component of each ticket section on the timeline. A row takes
 * `{ ticket, record }`, where `ticket` lacks the fields that Timeline omits.
 * Rows are recycled, so state uses `useRecyclingState`.
 */
export const TIMELINE_ROWS = {
  notes: NoteRow,

  // Time and parts
  timeEntries: TimeEntryRow,
  parts: PartRow,

  // Money
  quotes: QuoteRow,
  invoices: InvoiceRow,
  adjustmentNotes: AdjustmentNoteRow,
  payments: PaymentRow,
  refunds: RefundRow,

  // Records of one instant keep this order, so these follow what caused them.
  messages: MessageRow,
  attachments: AttachmentRow,
  events: EventRow,
};
