import { formatLongDate } from '@kelpie/rules/billing/documentText';
import { formatQuantity } from '@kelpie/rules/billing/lineItems';
import { formatCents } from '@kelpie/rules/billing/money';
import { COLORS } from '../../colors.js';
import { CONTENT_WIDTH, drawRow, drawRule, fitsOnPage } from './layout.js';

const COLUMNS = [
  {
    title: 'Description',
    x: 0,
    width: 250,
    getTexts: line => [
      ['body', line.description],
      ['small', line.workDate && formatLongDate(line.workDate)],
    ],
  },
  {
    title: 'Quantity',
    x: 256,
    width: 68,
    align: 'right',
    getTexts: line => [['body', formatQuantity(line)]],
  },
  {
    title: 'Price ex GST',
    x: 328,
    width: 84,
    align: 'right',
    getTexts: line => [
      ['body', formatCents(line.unitCents)],
      ['small', line.minutes && 'per hour'],
    ],
  },
  {
    title: 'Amount ex GST',
    x: CONTENT_WIDTH - 84,
    width: 84,
    align: 'right',
    getTexts: line => [['body', formatCents(line.amountCents)]],
  },
];

const HEADER_ROW = COLUMNS.map(column => ({
  ...column,
  texts: [['label', column.title]],
}));

function drawHeader(pdf) {
  drawRow(pdf, HEADER_ROW);
  drawRule(pdf, COLORS.brand);
}

/** No line is split between pages, and each page repeats the header. */
export function drawLineTable(pdf, lines) {
  drawHeader(pdf);
  for (const line of lines) {
    const row = COLUMNS.map(column => ({
      ...column,
      texts: column.getTexts(line),
    }));
    if (!fitsOnPage(pdf, [row])) {
      pdf.addPage();
      drawHeader(pdf);
    }
    drawRow(pdf, row);
    drawRule(pdf, COLORS.line);
  }
  pdf.y += 4;
}
