const QUOTE_FIELDS = [
  'id',
  'ticketId',
  'number',
  'status',
  'lines',
  'subtotalCents',
  'gstCents',
  'totalCents',
  'seller',
  'buyer',
  'reference',
  'issueDate',
  'expiryDate',
  'sentBy',
  'answeredAt',
  'answeredBy',
  'answerComment',
  'invoiceId',
  'createdAt',
];

export const quoteSection = {
  name: 'quotes',
  table: 'quotes',
  fields: QUOTE_FIELDS,
};

export function insertQuote(db, { lines, ...values }) {
  return db
    .insertInto('quotes')
    .values({ ...values, lines: JSON.stringify(lines) })
    .returning(QUOTE_FIELDS)
    .executeTakeFirstOrThrow();
}

export function updateQuote(db, quoteId, values) {
  return db
    .updateTable('quotes')
    .set(values)
    .where('id', '=', quoteId)
    .returning(QUOTE_FIELDS)
    .executeTakeFirstOrThrow();
}

export function findQuoteByToken(db, token) {
  return db
    .selectFrom('quotes')
    .innerJoin('tickets', 'tickets.id', 'quotes.ticketId')
    .select(QUOTE_FIELDS.map(field => `quotes.${field}`))
    .where('quotes.token', '=', token)
    .where('tickets.deleted', '=', false)
    .executeTakeFirst();
}

export async function getQuoteToken(db, quoteId) {
  const { token } = await db
    .selectFrom('quotes')
    .select('token')
    .where('id', '=', quoteId)
    .executeTakeFirstOrThrow();
  return token;
}

/**
 * The id of the first invoice that was made from a quote after `workedAt`, or
 * null. Its fixed price covers that work, however late the work is recorded.
 */
export async function findCoveringInvoiceId(db, ticketId, workedAt) {
  const invoice = await db
    .selectFrom('quotes')
    .innerJoin('invoices', 'invoices.id', 'quotes.invoiceId')
    .select('invoices.id')
    .where('quotes.ticketId', '=', ticketId)
    .where('invoices.sentAt', '>', workedAt)
    .orderBy('invoices.sentAt')
    .executeTakeFirst();
  return invoice?.id ?? null;
}
