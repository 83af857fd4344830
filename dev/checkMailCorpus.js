// Scores the mail parser against a directory of mails and its expected.json.
// A field that an entry omits is not scored.
import { readFile } from 'node:fs/promises';
import path from 'node:path';
import { isDeepStrictEqual } from 'node:util';
import { parseInboundMail } from '../server/mail/parsing/parseInboundMail.js';
import { splitQuotedText } from '../server/mail/parsing/splitQuotedText.js';

const GENERATED_FILE_NAME = /^attachment-\d+\.\w+$/;

const containsPhrase = (text, phrase) =>
  text.replace(/\s+/g, ' ').includes(phrase);

function compareFields(mail, entry) {
  const expected = { ...entry, attachments: entry.attachments?.toSorted() };
  const actual = {
    kind: mail.kind,
    customerEmail: mail.bounce ? null : mail.sender?.email,
    subject: mail.subject,
    delivery: mail.bounce?.isPermanent ? 'failed' : 'delayed',
    attachments: mail.attachments
      .map(({ fileName }) => fileName)
      .filter(fileName => !GENERATED_FILE_NAME.test(fileName))
      .sort(),
  };
  return Object.keys(actual)
    .filter(field => field in entry)
    .filter(field => !isDeepStrictEqual(actual[field], expected[field]))
    .map(
      field =>
        `${field} is ${JSON.stringify(actual[field])}, expected ${JSON.stringify(expected[field])}`,
    );
}

function compareText(
  mail,
  { mustShow = [], mustFold = [], forwardedText = [] },
) {
  const { text, quotedText } = splitQuotedText(mail.text);
  const isFolded = phrase =>
    containsPhrase(quotedText, phrase) && !containsPhrase(text, phrase);
  return [
    ...mustShow
      .filter(phrase => !containsPhrase(text, phrase))
      .map(phrase => `"${phrase}" is not shown`),
    ...mustFold
      .filter(phrase => !isFolded(phrase))
      .map(phrase => `"${phrase}" is not folded`),
    ...forwardedText
      .filter(phrase => !containsPhrase(mail.text, phrase))
      .map(phrase => `"${phrase}" is missing`),
  ];
}

async function findMismatches(directory, entry) {
  try {
    const rawMail = await readFile(path.join(directory, entry.file));
    const mail = await parseInboundMail(rawMail);
    return [...compareFields(mail, entry), ...compareText(mail, entry)];
  } catch (error) {
    return [String(error)];
  }
}

const [corpusDirectory] = process.argv.slice(2);
if (!corpusDirectory) {
  console.error('Usage: node dev/checkMailCorpus.js DIRECTORY');
  process.exit(2);
}
const entries = JSON.parse(
  await readFile(path.join(corpusDirectory, 'expected.json'), 'utf8'),
);
let passCount = 0;
for (const entry of entries) {
  const mismatches = await findMismatches(corpusDirectory, entry);
  if (mismatches.length === 0) {
    passCount += 1;
  } else {
    console.log(`${entry.file}: ${mismatches.join('; ')}`);
    process.exitCode = 1;
  }
}
console.log(`${passCount} of ${entries.length} mails match.`);
