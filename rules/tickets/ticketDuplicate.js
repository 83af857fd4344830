import { formatCents } from '../billing/money.js';
import { RuleError } from '../RuleError.js';
import { hasUnpaidInvoice } from './ticketStatus.js';

/** Throws a RuleError unless `ticket`, with its settled account, may close as a duplicate of `original`. */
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
  // Credit pays only its own ticket's invoices, so the customer would be billed for it again.
  if (ticket.creditCents > 0) {
    throw new RuleError(
      'money_held',
      `The customer has paid ${formatCents(ticket.creditCents)} on this ticket. Keep it, and close #${original.number} as the duplicate instead`,
    );
  }
}
