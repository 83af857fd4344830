/** "#1042". A ticket gets its number from the server, so an unsent one has none. */
export function formatTicketNumber(number) {
  return number ? `#${number}` : 'New ticket';
}
