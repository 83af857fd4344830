/** "51824753556" becomes "51 824 753 556". */
export function formatAbn(digits) {
  return digits.replace(/^(\d{2})(\d{3})(\d{3})(\d{3})$/, '$1 $2 $3 $4');
}

/** "062000" becomes "062-000". */
export function formatBsb(digits) {
  return digits.replace(/^(\d{3})(\d{3})$/, '$1-$2');
}

/** "ABN 51 824 753 556 · 0491 570 156", without a part that is not set. */
export function formatContactLine({ abn, phone }) {
  return [abn && `ABN ${formatAbn(abn)}`, phone].filter(Boolean).join(' · ');
}
