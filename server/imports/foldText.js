/** `text` for comparison: lower case, with the straight quotes that a phone's keyboard would curl. */
export function foldText(text) {
  return text.toLowerCase().replace(/[‘’]/g, "'").replace(/[“”]/g, '"');
}
