/** Sends an item's body, with the item's id as the idempotency key. */
export function sendItemBody(client, method, url, item) {
  return client.request({
    method,
    url,
    data: item.body,
    idempotencyKey: item.id,
  });
}

// A record that is already there came from a sync, so it is at least as recent.
function addRecord(ticket, section, record) {
  return ticket[section].some(({ id }) => id === record.id)
    ? ticket
    : { ...ticket, [section]: [...ticket[section], record] };
}

/**
 * The common part of an operation that posts to `/tickets/:id/<path>` and adds
 * one record to `ticket[section]`. An unsent record has a `syncState`, and
 * `getLocalFields(item, user)` gives it the fields that the server would add.
 */
export function createRecordOperation({ section, path, getLocalFields }) {
  return {
    send: (item, { client }) =>
      sendItemBody(client, 'POST', `/tickets/${item.ticketId}/${path}`, item),

    applyItem: (ticket, item, user) =>
      addRecord(ticket, section, {
        ...item.body,
        ticketId: item.ticketId,
        createdAt: item.createdAt,
        syncState: item.state,
        ...getLocalFields(item, user),
      }),

    applyResponse: (ticket, record) => addRecord(ticket, section, record),
  };
}
