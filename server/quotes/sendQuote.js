import { assertBusinessSetUp } from '@kelpie/rules/billing/invoice';
import {
  assertValidLines,
  calculateTotals,
  priceLine,
} from '@kelpie/rules/billing/lineItems';
import { DEFAULT_VALIDITY_DAYS } from '@kelpie/rules/billing/quote';
import { addDays, toLocalDate } from '@kelpie/rules/dates/businessTime';
import { RuleError } from '@kelpie/rules/RuleError';
import { generateToken } from '../auth/tokens.js';
import { canEmailAddress } from '../billing/billingMail.js';
import { takeDocumentNumber } from '../billing/documentNumbers.js';
import { buildParties } from '../billing/parties.js';
import { getBusiness } from '../business/businessQueries.js';
import { queueQuoteMail } from './quoteDocuments.js';
import { insertQuote } from './quoteQueries.js';

const TOKEN_BYTE_COUNT = 18;

/** Issues a quote, and emails it if the customer has an address. */
export async function sendQuote(context, ticket, input) {
  const { db, user, now } = context;
  const business = await getBusiness(db);
  const lines = input.lines.map(priceLine);
  const issueDate = toLocalDate(now, business.timeZone);
  const expiryDate =
    input.expiryDate ?? addDays(issueDate, DEFAULT_VALIDITY_DAYS);

  assertBusinessSetUp(business, lines);
  assertValidLines(lines);
  if (expiryDate < issueDate) {
    throw new RuleError(
      'expiry_in_past',
      'A quote must be valid until today or later',
    );
  }

  const quote = await insertQuote(db, {
    id: input.id,
    ticketId: ticket.id,
    number: await takeDocumentNumber(db, 'QUO', issueDate),
    status: 'sent',
    lines,
    ...calculateTotals(lines),
    ...buildParties(business, ticket),
    issueDate,
    expiryDate,
    token: generateToken(TOKEN_BYTE_COUNT),
    sentBy: user.id,
    createdAt: now,
  });
  if (canEmailAddress(context, quote.buyer.email)) {
    await queueQuoteMail(context, ticket, quote);
  }
  return quote;
}
