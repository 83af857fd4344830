import {
  formatQuantity,
  hasExactAmount,
} from '@kelpie/rules/billing/lineItems';
import {
  calculateGst,
  formatCents,
  formatDecimal,
} from '@kelpie/rules/billing/money';
import { XERO_DOCUMENTS_PER_FILE } from '@kelpie/rules/reports/accountingExports';
import { formatCsvDate } from './formatCsvDate.js';
import { listSalesDocuments } from './salesQueries.js';

const MAX_REFERENCE_LENGTH = 255;
const CORRECTION_LABELS = { adjustment: 'Adjustment to', void: 'Void of' };

const getEmptyCell = () => '';

// Xero's template, whose headings must all stay. The postal address is left
// empty, because a job's site would overwrite the contact's own address.
const COLUMNS = {
  '*ContactName': ({ document }) => document.buyer.name,
  EmailAddress: ({ document }) => document.buyer.email,
  POAddressLine1: getEmptyCell,
  POAddressLine2: getEmptyCell,
  POAddressLine3: getEmptyCell,
  POAddressLine4: getEmptyCell,
  POCity: getEmptyCell,
  PORegion: getEmptyCell,
  POPostalCode: getEmptyCell,
  POCountry: getEmptyCell,
  '*InvoiceNumber': ({ document }) => document.number,
  Reference: ({ document }) =>
    document.reference.slice(0, MAX_REFERENCE_LENGTH),
  '*InvoiceDate': ({ document }) => formatCsvDate(document.date),
  '*DueDate': ({ document }) => formatCsvDate(document.dueDate),
  Total: getEmptyCell,
  InventoryItemCode: getEmptyCell,
  '*Description': ({ line }) => line.description,
  '*Quantity': ({ line }) => line.qty,
  '*UnitAmount': ({ line }) => formatDecimal(line.unitCents),
  Discount: getEmptyCell,
  '*AccountCode': ({ accountCode }) => accountCode,
  '*TaxType': () => 'GST on Income',
  TaxAmount: ({ line }) => formatDecimal(line.gstCents),
  TrackingName1: getEmptyCell,
  TrackingOption1: getEmptyCell,
  TrackingName2: getEmptyCell,
  TrackingOption2: getEmptyCell,
  Currency: () => 'AUD',
  BrandingTheme: getEmptyCell,
};

/** Gives each line the change that it makes to the running total's GST, so the shares add up. */
function allocateGst(lines) {
  let subtotalCents = 0;
  return lines.map(line => {
    const previousGstCents = calculateGst(subtotalCents);
    subtotalCents += line.amountCents;
    return {
      ...line,
      gstCents: calculateGst(subtotalCents) - previousGstCents,
    };
  });
}

/** Xero multiplies quantity by price itself, so a rounded line becomes one unit of its amount. */
function toExactLine(line) {
  if (hasExactAmount(line)) {
    return line;
  }
  return {
    ...line,
    description: `${line.description} (${formatQuantity(line)} at ${formatCents(line.unitCents)})`,
    qty: 1,
    unitCents: line.amountCents,
  };
}

/** A correction has one line. Xero imports a document with a negative total as a credit note. */
function toXeroDocument(document) {
  const { kind, invoiceNumber, date, reason } = document;
  if (kind === 'invoice') {
    return { ...document, lines: allocateGst(document.lines).map(toExactLine) };
  }
  const line = {
    description: `${CORRECTION_LABELS[kind]} ${invoiceNumber}: ${reason}`,
    qty: 1,
    unitCents: document.subtotalCents,
    gstCents: document.gstCents,
  };
  return {
    ...document,
    reference: invoiceNumber,
    dueDate: date,
    lines: [line],
  };
}

export const xeroExport = {
  note: 'In Xero, import it as sales invoices and choose “Tax exclusive”. Price reductions, and voids of earlier invoices, arrive as credit notes.',
  columns: COLUMNS,
  recordsPerAttachment: XERO_DOCUMENTS_PER_FILE,
  countRecords: gstSummary => gstSummary.accrual.count,
  listRecords: listSalesDocuments,
  listRows(salesDocument, { accountCode }) {
    const document = toXeroDocument(salesDocument);
    return document.lines.map(line => ({ document, line, accountCode }));
  },
};
