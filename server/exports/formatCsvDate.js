/** A 'YYYY-MM-DD' date as DD/MM/YYYY, which Australian spreadsheets and Xero read. */
export function formatCsvDate(date) {
  return date.split('-').reverse().join('/');
}
