const TAG = /\[#(\d{1,9})\]/g;
const BARE_NUMBER = /#(\d{1,9})\b/g;

/** Ends `subject` with `[#number]`, in place of any tag that it already has. */
export function tagSubject(subject, ticketNumber) {
  return `${subject.replace(TAG, '')} [#${ticketNumber}]`
    .replace(/\s+/g, ' ')
    .trim();
}

/** The ticket numbers that `subject` names, tags first, as "#3" may be a unit. */
export function findTicketNumbers(subject) {
  return [...subject.matchAll(TAG), ...subject.matchAll(BARE_NUMBER)].map(
    match => Number(match[1]),
  );
}
