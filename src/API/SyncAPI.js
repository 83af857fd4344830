export function postSync(client, revisions) {
  return client.request({ method: 'POST', url: '/sync', data: revisions });
}

/** Resolves to the whole ticket, or to null when the user may not see it. */
export async function fetchTicket(client, ticketId) {
  try {
    return await client.request({ url: `/tickets/${ticketId}` });
  } catch (error) {
    if (error.status === 404) {
      return null;
    }
    throw error;
  }
}
