import assert from 'node:assert/strict';
import { test } from 'node:test';
import { getReplyRecipients } from '@kelpie/rules/mail/replyRecipients';
import { linkSchema } from '@kelpie/rules/mail/richText';
import {
  canFillSavedReply,
  fillSavedReply,
  savedReplySchema,
} from '@kelpie/rules/mail/savedReplies';

const TIME_ZONE = 'Australia/Sydney';
const customer = { name: 'Ann Lee', email: 'ann@example.com' };

const buildMessage = fields => ({
  direction: 'inbound',
  kind: 'reply',
  fromEmail: customer.email,
  to: [],
  cc: [],
  ...fields,
});

test('someone else who answered is copied, and the customer stays in To', () => {
  const messages = [
    buildMessage({
      fromEmail: 'tenant@example.com',
      cc: [customer.email, 'agent@example.com'],
    }),
  ];
  assert.deepEqual(getReplyRecipients({ customer, messages }), {
    to: [customer.email],
    cc: ['tenant@example.com', 'agent@example.com'],
  });
});

test('a CC that the last reply dropped stays dropped', () => {
  const messages = [
    buildMessage({ cc: ['agent@example.com'] }),
    buildMessage({ direction: 'outbound', to: [customer.email] }),
  ];
  assert.deepEqual(getReplyRecipients({ customer, messages }).cc, []);
});

test('an auto-reply does not change the recipients', () => {
  const messages = [
    buildMessage({ cc: ['agent@example.com'] }),
    buildMessage({ kind: 'auto_reply' }),
  ];
  assert.deepEqual(getReplyRecipients({ customer, messages }).cc, [
    'agent@example.com',
  ]);
});

test('without a customer email, the last reply’s address is used again', () => {
  const messages = [
    buildMessage({ direction: 'outbound', to: ['typed@example.com'] }),
  ];
  assert.deepEqual(
    getReplyRecipients({ customer: { email: '' }, messages }).to,
    ['typed@example.com'],
  );
});

test('a saved reply gets the name, and the appointment in the business’s time zone', () => {
  const ticket = {
    customer,
    scheduledStart: '2027-01-06T21:30:00.000Z',
    scheduledEnd: '2027-01-06T23:30:00.000Z',
  };
  assert.equal(
    fillSavedReply(
      { bodyHtml: 'Hi {name}, see you {appointment}.' },
      ticket,
      TIME_ZONE,
    ),
    'Hi Ann Lee, see you Thursday 7 January, 8:30 am to 10:30 am.',
  );
});

test('a customer’s name stays text in a saved reply', () => {
  const ticket = { customer: { name: '<b>$&</b>' } };
  assert.equal(
    fillSavedReply({ bodyHtml: '{name}' }, ticket, TIME_ZONE),
    '&lt;b&gt;$&amp;&lt;/b&gt;',
  );
});

test('a placeholder survives capitals, spaces and formatting', () => {
  assert.equal(
    fillSavedReply(
      { bodyHtml: '<b>{&nbsp;Name</b> }' },
      { customer },
      TIME_ZONE,
    ),
    '<b>Ann Lee</b>',
  );
});

test('a saved reply that names the appointment needs a booking', () => {
  assert.equal(
    canFillSavedReply({ bodyHtml: '{appointment}' }, { scheduledStart: null }),
    false,
  );
});

test('a misspelt placeholder is refused', () => {
  const { error } = savedReplySchema.safeParse({
    title: 'Hello',
    bodyHtml: 'Hi {nmae}',
  });
  assert.equal(
    error.issues[0].message,
    'Only {name} and {appointment} can be filled in',
  );
});

for (const [typedText, expectedUrl] of [
  ['example.com.au/book', 'https://example.com.au/book'],
  [' Http://example.com ', 'http://example.com'],
  ['ann@example.com', 'mailto:ann@example.com'],
  ['(02) 5550 1234', 'tel:0255501234'],
  ['data:text/html,a.b', undefined],
  ['our website', undefined],
]) {
  test(`the link "${typedText}" is ${expectedUrl ?? 'refused'}`, () => {
    assert.equal(
      linkSchema.safeParse({ url: typedText, text: '' }).data?.url,
      expectedUrl,
    );
  });
}
