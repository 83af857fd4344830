import { getPhoneDigits } from '../customers/phone.js';

export const MAX_SEARCH_LENGTH = 200;
const MIN_PHONE_DIGIT_COUNT = 6;

// An iPhone keyboard types a curly apostrophe, and most others a straight one.
function listSpellings(text) {
  return [...new Set([text, text.replace(/’/g, "'"), text.replace(/'/g, '’')])];
}

/** Splits what was typed into the terms that tickets and customers are searched by. */
export function parseSearchQuery(query) {
  const text = query.trim().replace(/\s+/g, ' ').toLowerCase();
  const ticketNumber = /^#? ?(\d{1,9})$/.exec(text)?.[1];
  const phoneDigits = /[a-z#]/.test(text) ? '' : getPhoneDigits(text);
  const invoiceMatch = /^(?:inv[ -]?)?(20\d\d)[ -](\d{1,6})$/.exec(text);

  return {
    text,
    spellings: listSpellings(text),
    ticketNumber: ticketNumber ? Number(ticketNumber) : null,
    phoneDigits:
      phoneDigits.length >= MIN_PHONE_DIGIT_COUNT ? phoneDigits : null,
    invoiceNumber: invoiceMatch
      ? `INV-${invoiceMatch[1]}-${invoiceMatch[2].padStart(4, '0')}`
      : null,
  };
}

function includesText(value, terms) {
  const text = value.toLowerCase();
  return terms.spellings.some(spelling => text.includes(spelling));
}

export function matchesCustomer(customer, terms) {
  return (
    includesText(customer.name, terms) ||
    customer.email === terms.text ||
    (terms.phoneDigits !== null &&
      getPhoneDigits(customer.phone).includes(terms.phoneDigits))
  );
}

export function matchesTicket(ticket, terms) {
  return (
    (terms.ticketNumber !== null && ticket.number === terms.ticketNumber) ||
    includesText(ticket.subject, terms) ||
    includesText(ticket.suburb, terms) ||
    matchesCustomer(ticket.customer, terms) ||
    (terms.invoiceNumber !== null &&
      ticket.invoices.some(invoice => invoice.number === terms.invoiceNumber))
  );
}
