import { parsePhoneNumberFromString } from 'libphonenumber-js/max';

const MAX_LABEL_LENGTH = 40;

// libphonenumber's own search joins a number to a postcode or street number
// beside it, and accepts one without its "0" or "+", which is how an ABN reads.
const AUSTRALIAN = /(?:\+61(?: ?\(?0)?|\(?0)(?:[ .()-]{0,2}\d){9}/;
const NATIONWIDE = /1[38]00(?:[ -]?\d){6}/;
const INTERNATIONAL = /\+\d(?:[ .()-]{0,2}\d){6,14}/;
const CANDIDATE = new RegExp(
  `(?<![\\w=#$])(?:${AUSTRALIAN.source}|${NATIONWIDE.source}|${INTERNATIONAL.source})(?![\\w@])`,
  'g',
);

const WEB_LINK = /https?:\/\/\S+/g;
const DATE = /^\(?\d\d[.-]\d\d[.-](20)?\d\d /;
const OTHER_LABEL =
  /\b(abn|acn|bsb|acct?|account|inv|invoice|order|po|quote|job|ref|reference|crn|claim|policy|lic|licen[cs]e|serial|model|meter|nmi|tracking|fax|f:)( number| no\.?| id)?( is)?[ \t:#-]*$/i;

function isOtherNumber({ 0: candidate, index, input }) {
  const label = input.slice(Math.max(0, index - MAX_LABEL_LENGTH), index);
  return DATE.test(candidate) || OTHER_LABEL.test(label);
}

const formatNumber = number =>
  number.countryCallingCode === '61'
    ? number.formatNational()
    : number.formatInternational();

/**
 * Returns the one phone number in `text`, as it is dialled from Australia.
 * Returns null when there is none, or more than one.
 */
export function findPhoneNumber(text) {
  const numbers = [...text.replace(WEB_LINK, '').matchAll(CANDIDATE)]
    .filter(match => !isOtherNumber(match))
    .map(([candidate]) => parsePhoneNumberFromString(candidate, 'AU'))
    .filter(number => number?.isValid())
    .map(formatNumber);
  return new Set(numbers).size === 1 ? numbers[0] : null;
}
