import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { splitQuotedText } from '../../../server/mail/parsing/splitQuotedText.js';

const SENDER = 'Sam <jobs@example.org>';
const ATTRIBUTION = `On Mon, 4 Jan 2027 at 09:00, ${SENDER} wrote:`;
const QUOTE = `${ATTRIBUTION}\n\n> Is Friday OK?`;
const HEADER_BLOCK = `From: ${SENDER}\nSent: Monday, 4 January 2027 9:00 AM\nTo: Ann\nSubject: Tap\n\nIs Friday OK?`;

const HISTORY_BY_CLIENT = {
  Gmail: QUOTE,
  'Gmail, wrapped': `On Mon, 4 Jan 2027 at 09:00, Sam from Example Plumbing and Gas <\njobs@example.org> wrote:\n\n> Friday?`,
  'Gmail in Vietnamese': `Vào Th 2, 4 thg 1, 2027 vào lúc 09:00 ${SENDER} đã viết:\n> Friday?`,
  'Gmail in Greek': `Στις Δευ 4 Ιαν 2027 στις 9:00 π.μ., ο/η ${SENDER} έγραψε:\n> Friday?`,
  'Gmail in Chinese': `${SENDER} 于2027年1月4日周一 09:00写道：\n> Friday?`,
  'Gmail in Hungarian': `${SENDER} ezt írta (időpont: 2027. jan. 4., H, 9:00):\n> Friday?`,
  'Apple Mail': `> ${ATTRIBUTION}\n>\n> Friday?`,
  'Thunderbird in German': 'Am 04.01.27 um 09:00 schrieb Sam:\n> Friday?',
  'Thunderbird, without a date': 'Sam wrote:\n> Friday?',
  Yahoo: `${ATTRIBUTION}\n\nFriday?`,
  Outlook: HEADER_BLOCK,
  'Outlook on the web': `________________________________\n${HEADER_BLOCK}`,
  'Outlook, with an older quote inside': `${HEADER_BLOCK}\n\n${QUOTE}`,
  'Outlook in French': `De : ${SENDER}\nEnvoyé : lundi 4 janvier 2027 09:00\nÀ : Ann\nObjet : Tap\n\nFriday?`,
  'Outlook in Italian': `Da: ${SENDER}\nInviato: lunedì 4 gennaio 2027 09:00\nA: Ann\nOggetto: Tap\n\nFriday?`,
  'Samsung Email': `-------- Original message --------\n${HEADER_BLOCK}`,
  'QQ Mail': `------------------ 原始邮件 ------------------\n发件人: ${SENDER}\n\nFriday?`,
};

for (const [client, quotedText] of Object.entries(HISTORY_BY_CLIENT)) {
  test(`folds the history of ${client}`, () => {
    const text = 'Yes please.\n\nAnn\n0491 570 006';
    assert.deepEqual(splitQuotedText(`${text}\n\n${quotedText}`), {
      text,
      quotedText,
    });
  });
}

const UNFOLDED_TEXTS = {
  'an answer below a quote': `Hi Sam\n\n${QUOTE}\n\nYes.`,
  'answers between quotes': `Hi\n${QUOTE}\nYes.\n> Any dogs?\nOne.`,
  'answers typed into Outlook history': `My answers are below in red.\n\n${HEADER_BLOCK} Yes.`,
  'answers typed into a block quote': `See below.\n\n${QUOTE} Yes.`,
  'a reply that is all quote': QUOTE,
  'a Gmail forward': `FYI\n\n---------- Forwarded message ---------\n${HEADER_BLOCK}`,
  'an Apple Mail forward': 'FYI\n\n> Begin forwarded message:\n>\n> No water',
  'a booking with From and To lines':
    'Away:\nFrom: Monday\nTo: Friday\nDate: any',
  'reported speech': 'On Monday the agent wrote:\nReplace the valve.',
  'a line that starts with a greater-than sign': 'The pressure is\n>500 kPa',
};

for (const [description, text] of Object.entries(UNFOLDED_TEXTS)) {
  test(`keeps ${description} whole`, () => {
    assert.deepEqual(splitQuotedText(text), { text, quotedText: '' });
  });
}

test('keeps a signature that follows the quote', () => {
  assert.deepEqual(
    splitQuotedText(`Yes.\n\n${QUOTE}\n\n--\nAnn 0491 570 006`),
    {
      text: 'Yes.\n\n--\nAnn 0491 570 006',
      quotedText: QUOTE,
    },
  );
});

test('keeps a date that the sender wrote directly above the attribution', () => {
  const text = 'Hi\nCome on 8/1/2027 at 10:30';
  assert.equal(splitQuotedText(`${text}\n${QUOTE}`).text, text);
});

test('keeps a field that the sender wrote above a header block', () => {
  const text = 'Booked.\nDate: Friday';
  assert.equal(splitQuotedText(`${text}\n\n${HEADER_BLOCK}`).text, text);
});

test('never loses or repeats a word', () => {
  const fragment = fc.constantFrom(
    '',
    '--',
    'Yes.',
    ...Object.values(HISTORY_BY_CLIENT),
    ...Object.values(UNFOLDED_TEXTS),
  );
  const listWords = text => text.split(/\s+/).filter(Boolean).sort();
  fc.assert(
    fc.property(fc.array(fragment), fragments => {
      const reply = fragments.join('\n');
      const { text, quotedText } = splitQuotedText(reply);
      assert.deepEqual(listWords(`${text} ${quotedText}`), listWords(reply));
    }),
    { seed: 1, numRuns: 300 },
  );
});
