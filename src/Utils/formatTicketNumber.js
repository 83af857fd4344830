/** "#1042". A ticket gets its number from the server, so an unsent one has none. */
export function formatTicketNumber(number) {
  return number ? `#${number}` : 'New ticket';
}

/** "#1042 · Harbour Dental", or undefined for a ticket that has left the phone. */
export function formatTicketLabel(ticket) {
  return (
    ticket && `${formatTicketNumber(ticket.number)} · ${ticket.customer.name}`
  );
}
