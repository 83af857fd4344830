import { buffer } from 'node:stream/consumers';
import { formatCents } from '@kelpie/rules/billing/money';
import { formatAbn } from '@kelpie/rules/business/businessText';
import { formatSiteAddress } from '@kelpie/rules/customers/siteAddress';
import PDFDocument from 'pdfkit';
import { COLORS } from '../../colors.js';
import { CONTENT_WIDTH, FONTS, MARGIN, drawBlock, drawRow } from './layout.js';
import { drawLineTable } from './lineTable.js';

const FOOTER_HEIGHT = 20;
const FULL_WIDTH = { x: 0, width: CONTENT_WIDTH };
const LEFT = { x: 0, width: 290 };
const RIGHT = { x: 300, width: CONTENT_WIDTH - 300, align: 'right' };

function buildHeadingRow({ title, number, stamp, seller }) {
  const sellerTexts = [
    ['heading', seller.name],
    ['body', `ABN ${formatAbn(seller.abn)}`],
    ['muted', seller.address.replace(/,?\s*\n\s*/g, ', ')],
    ['muted', seller.phone],
  ];
  const titleTexts = [
    ['title', title],
    ['strong', number],
    ['heading', stamp],
  ];
  return [
    { ...LEFT, texts: sellerTexts },
    { ...RIGHT, texts: titleTexts },
  ];
}

function buildBuyerRow({ buyer, reference, details }) {
  const buyerTexts = [
    ['label', 'To'],
    ['strong', buyer.name],
    ['muted', buyer.email],
  ];
  const jobTexts = [
    ['label', 'Job'],
    ['body', reference],
    ['muted', formatSiteAddress(buyer)],
  ];
  const detailTexts = details.flatMap(([label, value]) => [
    ['label', label],
    ['body', value],
  ]);
  return [
    { x: 0, width: 180, texts: buyerTexts },
    { x: 195, width: 185, texts: jobTexts },
    { ...RIGHT, texts: detailTexts },
  ];
}

function buildTotalRows(totalRows) {
  return totalRows.map(({ label, cents }, index) => {
    const styleName = index === totalRows.length - 1 ? 'heading' : 'body';
    return [
      { x: 280, width: 110, texts: [[styleName, label]] },
      { ...RIGHT, texts: [[styleName, formatCents(cents)]] },
    ];
  });
}

function buildNoteRows({ heading, text, url, details = [] }) {
  const texts = [
    ['heading', heading],
    ['body', text],
    ['link', url, url],
  ];
  return [
    [{ ...FULL_WIDTH, texts }],
    ...details.map(([label, value]) => [
      { x: 0, width: 105, texts: [['muted', label]] },
      { x: 110, width: CONTENT_WIDTH - 110, texts: [['strong', value]] },
    ]),
  ];
}

function drawPageFrames(pdf, { title, number }) {
  const pageCount = pdf.bufferedPageRange().count;
  for (let index = 0; index < pageCount; index += 1) {
    const page = pdf.switchToPage(index);
    pdf.rect(0, 0, page.width, 10).fill(COLORS.brand);

    // pdfkit starts a new page for text that is inside the bottom margin.
    page.margins.bottom = 0;
    pdf.y = page.height - MARGIN;
    drawRow(pdf, [
      {
        ...LEFT,
        texts: [['small', `${title} ${number} · Amounts are in AUD`]],
      },
      { ...RIGHT, texts: [['small', `Page ${index + 1} of ${pageCount}`]] },
    ]);
  }
}

/**
 * The layout of every priced document. Resolves to `{ fileName, mimeType, content }`.
 *
 * - `title`, `number`, and an optional `stamp` such as "PAID".
 * - `seller`, `buyer`, `reference`: from `buildParties`.
 * - `details`: `[[label, value]]`, such as its dates.
 * - `lines`: priced lines. `totalRows`: `[{ label, cents }]`.
 * - `notes`: closing sections, each `{ heading, text, url, details }`.
 */
export async function renderDocumentPdf(document) {
  const pdf = new PDFDocument({
    size: 'A4',
    margins: {
      top: MARGIN,
      left: MARGIN,
      right: MARGIN,
      bottom: MARGIN + FOOTER_HEIGHT,
    },
    bufferPages: true,
    font: null,
    lang: 'en-AU',
    info: {
      Title: `${document.title} ${document.number}`,
      Author: document.seller.name,
    },
  });
  Object.entries(FONTS).forEach(([name, font]) => pdf.registerFont(name, font));

  drawBlock(pdf, [buildHeadingRow(document)]);
  drawBlock(pdf, [buildBuyerRow(document)]);
  drawLineTable(pdf, document.lines);
  drawBlock(pdf, buildTotalRows(document.totalRows));
  document.notes.forEach(note => drawBlock(pdf, buildNoteRows(note)));
  drawPageFrames(pdf, document);
  pdf.end();

  return {
    fileName: `${document.number}.pdf`,
    mimeType: 'application/pdf',
    content: await buffer(pdf),
  };
}
