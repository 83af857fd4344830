import assert from 'node:assert/strict';
import { test } from 'node:test';
import { matchesTicket, parseSearchQuery } from '@kelpie/rules/tickets/search';
import { fc } from '../support/property.js';

function isMatch(query, { phone = '', ...fields }) {
  const ticket = {
    number: 7,
    subject: '',
    suburb: '',
    invoices: [],
    customer: { name: '', email: '', phone },
    ...fields,
  };
  return matchesTicket(ticket, parseSearchQuery(query));
}

const SUBSCRIBER_DIGITS = [...'491570006'];

const phoneSpellingArbitrary = fc
  .tuple(
    fc.constantFrom('0', '(0)', '+61', '61', '+61 (0)', '(+61)'),
    fc.tuple(
      ...SUBSCRIBER_DIGITS.map(() =>
        fc.constantFrom('', ' ', '-', '.', '\u00a0', '\u2011'),
      ),
    ),
    // A number copied from a phone's contacts is wrapped in direction marks.
    fc.constantFrom(['', ''], ['\u202d', '\u202c']),
  )
  .map(([prefix, separators, [opening, closing]]) =>
    [
      opening,
      prefix,
      ...SUBSCRIBER_DIGITS.map((digit, index) => separators[index] + digit),
      closing,
    ].join(''),
  );

test('every spelling of a phone number finds every other', () => {
  fc.assert(
    fc.property(
      phoneSpellingArbitrary,
      phoneSpellingArbitrary,
      (query, phone) => isMatch(query, { phone }),
    ),
  );
});

test('any part of a subject finds it, in any letter case', () => {
  const subject = 'Unit 3/17: 50% of the lights_out (again)';
  fc.assert(
    fc.property(
      fc.nat(subject.length),
      fc.nat(subject.length),
      (start, end) => {
        const query = subject.slice(start, end).toUpperCase();
        fc.pre(query.trim() !== '');
        return isMatch(query, { subject });
      },
    ),
  );
});

test('a number finds only the ticket of that number', () => {
  fc.assert(
    fc.property(
      fc.integer({ min: 1, max: 999_999 }),
      fc.constantFrom('', '#', '# '),
      (number, prefix) =>
        isMatch(prefix + number, { number }) &&
        !isMatch(prefix + number, { number: number * 10 }),
    ),
  );
});

test('an invoice number is read in each of its usual spellings', () => {
  for (const query of ['INV-2027-0031', 'inv 2027 31', '2027-0031']) {
    assert.equal(parseSearchQuery(query).invoiceNumber, 'INV-2027-0031');
  }
});

test('text does not match the null number of an unsent ticket or a draft', () => {
  assert.equal(
    isMatch('tap', { number: null, invoices: [{ number: null }] }),
    false,
  );
});
