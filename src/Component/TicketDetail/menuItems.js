/**
 * The ticket's overflow menu. An item opens `route` with `{ ticketId }`, and is
 * listed unless `isOffered(ticket)` is false.
 */
export const MENU_ITEMS = [
  { label: 'Add a part', icon: 'package-variant-closed', route: 'Parts' },
  { label: 'Write a quote', icon: 'file-sign', route: 'NewQuote' },

  { label: 'Edit ticket', icon: 'pencil-outline', route: 'EditTicket' },
  {
    label: 'Close as duplicate',
    icon: 'content-duplicate',
    route: 'DuplicateTicket',
    isOffered: ticket => ticket.number !== null && ticket.status !== 'closed',
  },
];
