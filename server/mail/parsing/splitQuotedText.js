import {
  hasAttributionEnding,
  hasAttributionVerb,
  hasContent,
  hasEmailAddress,
  hasTime,
  hasYear,
  isDateField,
  isForwardMarker,
  isFromField,
  isHorizontalRule,
  isOriginalMessageMarker,
  isQuoted,
  isSignatureStart,
  isSubjectField,
  isToField,
} from './quoteMarkers.js';

const HEADER_FIELDS = [isFromField, isDateField, isToField, isSubjectField];
const HEADER_BLOCK_LINE_COUNT = 10;
const MIN_WRAPPED_LENGTH = 72;
// Answers typed inside a quote can't be told from the quote itself.
const INLINE_ANSWER_HINT =
  /\b(answer(s|ed)?|comments|responses?|replies|see)( are| is)? (below|in-?line|in (red|blue|green|bold))\b/i;

const isOwnText = line => hasContent(line) && !isQuoted(line);
const hasTimestamp = line => hasYear(line) && hasTime(line);
const joinLines = lines => lines.join('\n').trim();

/** Matches "On <date>, <sender> wrote:", of which clients may omit one part. */
function isAttribution(line) {
  const parts = [hasTimestamp, hasEmailAddress, hasAttributionVerb];
  return (
    hasAttributionEnding(line) &&
    parts.filter(hasPart => hasPart(line)).length >= 2
  );
}

/** Returns the first index of the attribution ending at `endIndex`, or -1. */
function findAttributionStart(lines, endIndex) {
  const line = lines[endIndex];
  const previousLine = lines[endIndex - 1];
  const joinedLine = `${previousLine} ${line}`;
  const isWrapped =
    hasTimestamp(previousLine) &&
    !hasTimestamp(line) &&
    joinedLine.length > MIN_WRAPPED_LENGTH;
  if (isWrapped && isAttribution(joinedLine)) {
    return endIndex - 1;
  }
  return isAttribution(line) ? endIndex : -1;
}

/** Matches Outlook's From, Sent, To and Subject lines, in any order. */
function isHeaderBlockStart(lines, index) {
  if (!HEADER_FIELDS.some(isField => isField(lines[index]))) {
    return false;
  }
  const block = lines.slice(index, index + HEADER_BLOCK_LINE_COUNT);
  const [, secondLine = ''] = block.filter(hasContent);
  // A lone "Date: Friday" above the block is the sender's own text.
  const isJoinedToBlock = isFromField(block[0]) || block[1] === secondLine;
  return (
    isJoinedToBlock &&
    HEADER_FIELDS.some(isField => isField(secondLine)) &&
    [isFromField, isDateField, isSubjectField].every(isField =>
      block.some(isField),
    )
  );
}

/** Returns the index where history without ">" prefixes starts, or -1. */
function findUnprefixedHistory(lines) {
  for (const [index, line] of lines.entries()) {
    if (!isOwnText(line)) {
      continue;
    }
    if (isOriginalMessageMarker(line) || isHeaderBlockStart(lines, index)) {
      const previousIndex = lines.slice(0, index).findLastIndex(hasContent);
      return isHorizontalRule(lines[previousIndex]) ? previousIndex : index;
    }
    const startIndex = findAttributionStart(lines, index);
    if (startIndex >= 0 && !lines.slice(index + 1, index + 4).some(isQuoted)) {
      return startIndex;
    }
  }
  return -1;
}

/** Returns the range of the last ">" block when only a signature follows it. */
function findPrefixedHistory(lines) {
  const end = lines.findLastIndex(isQuoted) + 1;
  const nextLine = lines.slice(end).find(hasContent);
  if (end === 0 || (nextLine && !isSignatureStart(nextLine))) {
    return null;
  }
  const previousIndex = lines.slice(0, end).findLastIndex(isOwnText);
  const attributionIndex = findAttributionStart(lines, previousIndex);
  if (attributionIndex >= 0) {
    return { start: attributionIndex, end };
  }
  // Above a ">" block, a bare "Sam wrote:" is an attribution too.
  const previousLine = lines[previousIndex];
  const isBareAttribution =
    hasAttributionVerb(previousLine) && hasAttributionEnding(previousLine);
  return { start: isBareAttribution ? previousIndex : previousIndex + 1, end };
}

function findHistory(lines) {
  const start = findUnprefixedHistory(lines);
  return start >= 0 ? { start, end: lines.length } : findPrefixedHistory(lines);
}

/**
 * Separates the quoted history at the end of a reply from the sender's own
 * text. Every line is in one of the two results. `quotedText` is '' for a
 * forward, for answers below a quote, and when nothing precedes the quote.
 */
export function splitQuotedText(text) {
  const unsplit = { text, quotedText: '' };
  const lines = text.split(/\r?\n/);
  const history = findHistory(lines);
  if (!history) {
    return unsplit;
  }
  const ownLines = lines.slice(0, history.start);
  const quotedLines = lines.slice(history.start, history.end);
  const isForward = [...ownLines, quotedLines.find(hasContent)].some(
    isForwardMarker,
  );
  const hasInlineAnswers = ownLines.some(line => INLINE_ANSWER_HINT.test(line));
  if (isForward || hasInlineAnswers || !ownLines.some(hasContent)) {
    return unsplit;
  }
  const signature = joinLines(lines.slice(history.end));
  return {
    text: joinLines([joinLines(ownLines), '', signature]),
    quotedText: joinLines(quotedLines),
  };
}
