import { readFileSync } from 'node:fs';
import { COLORS } from '../../colors.js';

const A4_WIDTH = 595.28;
const CELL_GAP = 3;

export const MARGIN = 48;
export const CONTENT_WIDTH = A4_WIDTH - 2 * MARGIN;

// Inter without its GSUB, GPOS and GDEF tables (fonttools' `--drop-tables`),
// which pdfkit would parse again for every document.
export const FONTS = {
  regular: readFileSync(new URL('fonts/Inter-Regular.ttf', import.meta.url)),
  bold: readFileSync(new URL('fonts/Inter-SemiBold.ttf', import.meta.url)),
};

const TEXT_STYLES = {
  title: { font: 'bold', size: 22, color: COLORS.brand },
  heading: { font: 'bold', size: 13, color: COLORS.text },
  label: { font: 'bold', size: 9, color: COLORS.muted },
  strong: { font: 'bold', size: 10, color: COLORS.text },
  body: { font: 'regular', size: 10, color: COLORS.text },
  muted: { font: 'regular', size: 10, color: COLORS.muted },
  link: { font: 'regular', size: 10, color: COLORS.brand },
  small: { font: 'regular', size: 8.5, color: COLORS.muted },
};

function applyStyle(pdf, styleName) {
  const { font, size, color } = TEXT_STYLES[styleName];
  return pdf.font(font).fontSize(size).fillColor(color);
}

// With line breaks collapsed, a text's length limit also keeps it within one page.
function listParagraphs({ width, align, texts }) {
  return texts
    .filter(([, text]) => text)
    .map(([styleName, text, link]) => ({
      styleName,
      text: text.normalize().replace(/\s+/g, ' '),
      options: { width, align, link },
    }));
}

function measureCell(pdf, cell) {
  return listParagraphs(cell).reduce(
    (height, { styleName, text, options }) =>
      height +
      applyStyle(pdf, styleName).heightOfString(text, options) +
      CELL_GAP,
    0,
  );
}

/** A row is an array of cells, each `{ x, width, align, texts: [[styleName, text, link]] }`. */
function measureRow(pdf, row) {
  return Math.max(...row.map(cell => measureCell(pdf, cell)));
}

export function drawRow(pdf, row) {
  const top = pdf.y;
  let bottom = top;
  for (const cell of row) {
    pdf.y = top;
    for (const { styleName, text, options } of listParagraphs(cell)) {
      applyStyle(pdf, styleName).text(text, MARGIN + cell.x, pdf.y, options);
      pdf.y += CELL_GAP;
    }
    bottom = Math.max(bottom, pdf.y);
  }
  pdf.y = bottom;
}

export function fitsOnPage(pdf, rows) {
  const height = rows.reduce((total, row) => total + measureRow(pdf, row), 0);
  return pdf.y + height <= pdf.page.maxY();
}

/** Draws `rows` together, on a new page if this one lacks the height. */
export function drawBlock(pdf, rows) {
  if (!fitsOnPage(pdf, rows)) {
    pdf.addPage();
  }
  rows.forEach(row => drawRow(pdf, row));
  pdf.y += 18;
}

export function drawRule(pdf, color) {
  pdf.rect(MARGIN, pdf.y + 2, CONTENT_WIDTH, 0.6).fill(color);
  pdf.y += 8;
}
