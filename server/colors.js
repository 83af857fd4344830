/** The palette of emails and PDFs. */
export const COLORS = {
  brand: '#0B5563',
  text: '#12222A',
  muted: '#4E6069',
  line: '#D5DDE1',
  surface: '#F1F4F6',
};
