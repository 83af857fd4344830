import assert from 'node:assert/strict';
import { test } from 'node:test';
import { findPhoneNumber } from '../../../server/mail/parsing/findPhoneNumber.js';

for (const [text, expected] of [
  ['Ring me on 0491570006.', '0491 570 006'],
  ['Ann\n+61 491 570 006', '0491 570 006'],
  ['Can I get a quote\n0491 570 006', '0491 570 006'],
  ['Please send a quote. 0491 570 006', '0491 570 006'],
  ['Thanks, Ann F 0491 570 006', '0491 570 006'],
  ['Kew VIC 3101 0491 570 006', '0491 570 006'],
  ['Call 0491 570 006, 9am to 5pm', '0491 570 006'],
  ['Ann, 0491 570 006, 12 High St', '0491 570 006'],
  ['Office (02) 5550 1234', '(02) 5550 1234'],
  ['1300 975 707', '1300 975 707'],
  ['London: +44 20 7946 0958', '+44 20 7946 0958'],
  ['0491 570 006 or +61491570006', '0491 570 006'],
  ['P: 02 5550 1234 F: 02 5550 4321', '(02) 5550 1234'],
  ['ABN 51 824 753 556\nM 0491 570 006', '0491 570 006'],
  ['0491 570 006 or 0491 570 156', null],
  ['0491 570 006 / 0491 570 156', null],
  ['0491 570 006, 0491 570 156', null],
  ['ABN 61 491 570 006', null],
  ['Example Pty Ltd 491 570 006', null],
  ['Invoice no. 0491570006', null],
  ['INV-0491570006', null],
  ['I paid 131234 yesterday', null],
  ['Come on 04/01/2027 10:30 or 04.12.2027 11:00', null],
  ['https://example.com/orders/0491570006', null],
  ['+61 (0) 491 570 006', '0491 570 006'],
  ['0491570006/0491570156', null],
  ['The tap leaks.', null],
]) {
  test(`finds ${expected} in ${JSON.stringify(text)}`, () => {
    assert.equal(findPhoneNumber(text), expected);
  });
}
