/** The mail that opened the ticket, whose text the enquiry card shows. */
export function findOpeningMessage(ticket) {
  return ticket.messages.find(
    ({ direction, createdAt }) =>
      direction === 'inbound' && createdAt === ticket.createdAt,
  );
}

// An unsent record is stamped by the phone's clock, so it goes last whatever its time.
function compareEntries({ record: left }, { record: right }) {
  return (
    Boolean(left.syncState) - Boolean(right.syncState) ||
    (left.createdAt > right.createdAt) - (left.createdAt < right.createdAt)
  );
}

/** The records of a ticket's `sections` as `{ id, section, record }`, oldest first. */
export function buildTimeline(ticket, sections) {
  const openingMessage = findOpeningMessage(ticket);

  return sections
    .flatMap(section =>
      ticket[section].map(record => ({
        id: `${section}/${record.id}`,
        section,
        record,
      })),
    )
    .filter(
      ({ record }) => record !== openingMessage && record.status !== 'draft',
    )
    .sort(compareEntries);
}
