// Scores POST /inbound/email against a directory of mails and its expected.json.
// Each mail is delivered as it is, then again as the answer to a reply. A field
// that an entry omits is not scored. Nothing is sent to the mails' addresses.
import { readFile } from 'node:fs/promises';
import path from 'node:path';
import { isDeepStrictEqual } from 'node:util';
import { deliverRawMail, postReply } from '../test/support/mailFixtures.js';
import { startTestServer } from '../test/support/testServer.js';
import { createTicket } from '../test/support/ticketFixtures.js';

const GENERATED_FILE_NAME = /^attachment-\d+\.\w+$/;
const IN_REPLY_TO_HEADER = /^in-reply-to:.*\r?\n([ \t].*\r?\n)*/im;
const KINDS_BY_OUTCOME = { created: 'message', appended: 'message' };

const containsPhrase = (text = '', phrase) =>
  text.replace(/\s+/g, ' ').includes(phrase);

function setInReplyTo(rawMail, messageId) {
  const source = rawMail.toString('latin1');
  const headerLength = source.search(/\n\r?\n/) + 1;
  const headers = source.slice(0, headerLength).replace(IN_REPLY_TO_HEADER, '');
  return Buffer.from(
    `${headers}In-Reply-To: ${messageId}\r\n${source.slice(headerLength)}`,
    'latin1',
  );
}

/** Delivers `rawMail`, and resolves to what a user would then see of it. */
async function deliverAndRead({ server, admin }, rawMail) {
  const { outcome, ticketId, messageId } = await deliverRawMail(
    server,
    rawMail,
  );
  const kind = KINDS_BY_OUTCOME[outcome] ?? outcome;
  if (!messageId) {
    return { kind };
  }
  const ticket = await admin.get(`/tickets/${ticketId}`);
  const message = ticket.messages.find(({ id }) => id === messageId);
  if (kind === 'bounce') {
    const { subject } = await server.db
      .selectFrom('inboundMails')
      .select('subject')
      .where('messageId', '=', messageId)
      .executeTakeFirst();
    const delivery = message.sendState === 'failed' ? 'failed' : 'delayed';
    return { kind, subject, delivery, customerEmail: null };
  }
  return {
    ...message,
    kind,
    customerEmail:
      outcome === 'created' ? ticket.customer.email : message.fromEmail,
    attachments: ticket.attachments
      .filter(({ id }) => message.attachmentIds.includes(id))
      .map(({ fileName }) => fileName)
      .filter(fileName => !GENERATED_FILE_NAME.test(fileName))
      .sort(),
  };
}

function compareMail(actual, entry) {
  const expected = { ...entry, attachments: entry.attachments?.toSorted() };
  return [
    ...['kind', 'customerEmail', 'subject', 'delivery', 'attachments']
      .filter(field => field in entry)
      .filter(field => !isDeepStrictEqual(actual[field], expected[field]))
      .map(
        field =>
          `${field} is ${JSON.stringify(actual[field])}, expected ${JSON.stringify(expected[field])}`,
      ),
    ...(entry.mustShow ?? [])
      .filter(phrase => !containsPhrase(actual.text, phrase))
      .map(phrase => `"${phrase}" is not shown`),
  ];
}

function compareFirstMail(actual, entry) {
  // Without a ticket to join, an auto-reply or a bounce leaves nothing to see.
  const leavesNoTrace = ['auto-reply', 'bounce'].includes(actual.kind);
  return [
    ...compareMail(actual, leavesNoTrace ? { kind: entry.kind } : entry),
    ...(entry.forwardedText ?? [])
      .filter(phrase => !containsPhrase(actual.text, phrase))
      .map(phrase => `"${phrase}" is missing`),
  ];
}

function compareAnswer(actual, entry) {
  const isFolded = phrase =>
    containsPhrase(actual.quotedText, phrase) &&
    !containsPhrase(actual.text, phrase);
  return [
    ...compareMail(actual, entry),
    ...(entry.mustFold ?? [])
      .filter(phrase => !isFolded(phrase))
      .map(phrase => `"${phrase}" is not folded`),
  ].map(mismatch => `as a reply, ${mismatch}`);
}

async function findMismatches(actors, directory, entry) {
  const rawMail = await readFile(path.join(directory, entry.file));
  const reply = await postReply(actors.admin, await createTicket(actors.admin));
  const rawAnswer = setInReplyTo(rawMail, reply.providerMessageId);
  return [
    ...compareFirstMail(await deliverAndRead(actors, rawMail), entry),
    ...compareAnswer(await deliverAndRead(actors, rawAnswer), entry),
  ];
}

const [corpusDirectory] = process.argv.slice(2);
if (!corpusDirectory) {
  console.error('Usage: node dev/checkMailCorpus.js DIRECTORY');
  process.exit(2);
}
const entries = JSON.parse(
  await readFile(path.join(corpusDirectory, 'expected.json'), 'utf8'),
);
const testServer = await startTestServer();
try {
  const actors = {
    server: testServer,
    admin: await testServer.createUser({ role: 'admin' }),
  };
  let passCount = 0;
  for (const entry of entries) {
    const mismatches = await findMismatches(actors, corpusDirectory, entry);
    if (mismatches.length === 0) {
      passCount += 1;
    } else {
      console.log(`${entry.file}: ${mismatches.join('; ')}`);
      process.exitCode = 1;
    }
  }
  console.log(`${passCount} of ${entries.length} mails match.`);
} finally {
  await testServer.close();
}
