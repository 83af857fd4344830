import { adjustmentNoteSection } from '../adjustments/adjustmentQueries.js';
import { invoiceSection } from '../invoices/invoiceQueries.js';
import { paymentSection, refundSection } from '../payments/paymentQueries.js';

const allocationSection = {
  name: 'allocations',
  table: 'allocations',
  fields: ['paymentId', 'invoiceId', 'amountCents'],
};

export const accountSections = [
  invoiceSection,
  adjustmentNoteSection,
  paymentSection,
  refundSection,
  allocationSection,
];

export async function replaceAllocations({ db, now }, ticketId, allocations) {
  await db.deleteFrom('allocations').where('ticketId', '=', ticketId).execute();
  if (allocations.length > 0) {
    await db
      .insertInto('allocations')
      .values(
        allocations.map(allocation => ({
          ...allocation,
          ticketId,
          createdAt: now,
        })),
      )
      .execute();
  }
}
