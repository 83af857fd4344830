import { defineWrite } from './serverApi';

const QUOTE_PATTERN = '/tickets/:ticketId/quotes/:quoteId';

export const sendQuote = defineWrite('POST', '/tickets/:ticketId/quotes');
export const emailQuote = defineWrite('POST', `${QUOTE_PATTERN}/email`);
export const answerQuote = defineWrite('POST', `${QUOTE_PATTERN}/answer`);
export const withdrawQuote = defineWrite('POST', `${QUOTE_PATTERN}/withdraw`);
export const invoiceQuote = defineWrite('POST', `${QUOTE_PATTERN}/invoice`);
