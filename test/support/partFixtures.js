import { randomUUID } from 'node:crypto';
import { buildLine } from './billingFixtures.js';

export function buildPriceItem(fields) {
  return {
    code: randomUUID(),
    description: 'Heating element',
    unitCents: 68_00,
    ...fields,
  };
}

export function addPart(user, ticket, fields) {
  return user.post(`/tickets/${ticket.id}/parts`, buildLine(68_00, fields));
}
