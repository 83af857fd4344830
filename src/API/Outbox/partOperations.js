import { formatCents } from '@kelpie/rules/billing/money';
import { assertPartNotInvoiced } from '@kelpie/rules/billing/parts';
import { createRecordOperation, sendItemBody } from './recordOperation';

function describePart(title, { description, qty, unitCents }) {
  return {
    icon: 'package-variant-closed',
    title,
    detail: `${description}\n${qty} × ${formatCents(unitCents)}`,
  };
}

function omitPart(ticket, partId) {
  return { ...ticket, parts: ticket.parts.filter(({ id }) => id !== partId) };
}

export const addPart = {
  ...createRecordOperation({
    section: 'parts',
    path: 'parts',
    getLocalFields: (_item, user) => ({ userId: user.id, invoiceId: null }),
  }),

  describeItem: ({ body }) => describePart('Part', body),
};

/** `meta.part` is the part to remove. */
export const removePart = {
  send: (item, { client }) =>
    sendItemBody(
      client,
      'DELETE',
      `/tickets/${item.ticketId}/parts/${item.meta.part.id}`,
      item,
    ),

  applyItem(ticket, item) {
    const part = ticket.parts.find(({ id }) => id === item.meta.part.id);
    if (!part || item.state === 'failed') {
      return ticket;
    }
    assertPartNotInvoiced(part);
    return omitPart(ticket, part.id);
  },

  applyResponse: (ticket, part) => omitPart(ticket, part.id),

  describeItem: ({ meta }) => describePart('Part removal', meta.part),
};
