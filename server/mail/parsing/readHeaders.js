import { cleanLine } from './cleanText.js';

const MAX_HEADER_LENGTH = 2000;
const MAX_NAME_LENGTH = 100;
const MAX_REFERENCE_COUNT = 100;

const EMAIL_ADDRESS = /^[^\s\p{C}@<>,;"]{1,64}@[^\s\p{C}@<>,;"]{1,189}$/u;
// The length limit keeps an ID within the size of a PostgreSQL index entry.
const MESSAGE_ID = /<[^\s\p{C}<>]{1,500}>/gu;

/** Maps each lower-case header name to its first value, unfolded, undecoded. */
export function readHeaders(parsedMail) {
  return Object.fromEntries(
    parsedMail.headerLines
      .toReversed()
      .map(({ key, line }) => [
        cleanLine(key, MAX_NAME_LENGTH),
        cleanLine(line.slice(line.indexOf(':') + 1), MAX_HEADER_LENGTH),
      ]),
  );
}

/** Flattens a parsed address header, which may be repeated or hold groups. */
export function readAddresses(header = []) {
  return [header]
    .flat()
    .flatMap(({ value }) => value)
    .flatMap(entry => entry.group ?? entry)
    .filter(({ address }) => EMAIL_ADDRESS.test(address))
    .map(({ name, address }) => ({
      name: cleanLine(name, MAX_NAME_LENGTH),
      email: address.toLowerCase(),
    }));
}

/** Returns the Message-IDs in `text`, with their angle brackets. */
export function findMessageIds(text = '') {
  return text.match(MESSAGE_ID) ?? [];
}

/** Returns the IDs in In-Reply-To and References, nearest ancestor first. */
export function readReferencedMessageIds({ inReplyTo, references = [] }) {
  const messageIds = new Set([
    ...findMessageIds(inReplyTo),
    ...findMessageIds([references].flat().join(' ')).reverse(),
  ]);
  return [...messageIds].slice(0, MAX_REFERENCE_COUNT);
}
