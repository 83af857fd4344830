import { findPhoneNumbersInText } from 'libphonenumber-js/max';

const MAX_TEXT_LENGTH = 20_000;
const MAX_LABEL_LENGTH = 40;

// libphonenumber also accepts a number without its "0" or "+", which is how an
// ABN or ACN reads, and any six digits that start with 13.
const DIALLABLE_PREFIX = /^\(?(\+|0|1[38]00\D?\d{3})/;
const PHONE_LABEL =
  /\b(ph|phone|tel|telephone|mob|mobile|call|ring|[mpt])\b( me| us)?( number| no)?( is| on)?\W*$/i;
const OTHER_LABEL =
  /\b(abn|acn|bsb|acc|acct|account|inv|invoice|order|po|quote|job|ref|reference|crn|claim|policy|lic|licen[cs]e|serial|model|meter|nmi|tracking|fax|f)\b\.?( number| no| id)?( is)?[ \t:#.-]*$/i;

function isPhoneNumber(text, { startsAt, endsAt }) {
  const label = text.slice(Math.max(0, startsAt - MAX_LABEL_LENGTH), startsAt);
  return (
    !OTHER_LABEL.test(label) &&
    (DIALLABLE_PREFIX.test(text.slice(startsAt, endsAt)) ||
      PHONE_LABEL.test(label))
  );
}

const formatNumber = ({ number }) =>
  number.countryCallingCode === '61'
    ? number.formatNational()
    : number.formatInternational();

/**
 * Returns the one phone number in `text`, as it is dialled from Australia.
 * Returns null for none, for several, and for text over MAX_TEXT_LENGTH.
 */
export function findPhoneNumber(text) {
  if (text.length > MAX_TEXT_LENGTH) {
    return null;
  }
  const numbers = findPhoneNumbersInText(text, 'AU')
    .filter(match => isPhoneNumber(text, match))
    .map(formatNumber);
  return new Set(numbers).size === 1 ? numbers[0] : null;
}
