import { RuleError } from './RuleError.js';
import { hasUnpaidInvoice } from './ticketStatus.js';

/** Throws a RuleError unless `ticket`, with its `invoices`, may close as a duplicate of `original`. */
export function assertCanCloseAsDuplicate(ticket, original) {
  if (original.id === ticket.id) {
    throw new RuleError(
      'invalid_duplicate',
      'A ticket can’t be a duplicate of itself',
    );
  }
  if (original.duplicateOfId) {
    throw new RuleError(
      'invalid_duplicate',
      `#${original.number} is itself a duplicate. Choose the ticket that it links to`,
    );
  }
  if (hasUnpaidInvoice(ticket.invoices)) {
    throw new RuleError(
      'money_owed',
      'This ticket has an unpaid invoice. Take the payment or void the invoice first',
    );
  }
}
