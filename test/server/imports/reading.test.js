import assert from 'node:assert/strict';
import { test } from 'node:test';
import { MAX_IMPORT_ROW_COUNT } from '@kelpie/rules/imports';
import { customerLayout } from '../../../server/imports/customers/customerLayout.js';
import { readCustomer } from '../../../server/imports/customers/readCustomer.js';
import { readPhone } from '../../../server/imports/customers/readPhone.js';
import { readSheet } from '../../../server/imports/reading/readSheet.js';

const CLEAN_FILE =
  'Name,Email,Phone,Address,Suburb\nHarbour Café,desk@harbour.example,0491570006,12 Sample St,Balmain\n';
const CUSTOMER = {
  name: 'Harbour Café',
  email: 'desk@harbour.example',
  phone: '0491570006',
  siteAddress: '12 Sample St',
  suburb: 'Balmain',
};

async function readCustomers(text) {
  const { rows } = await readSheet(text, customerLayout);
  return rows.map(row => readCustomer(row.cells));
}

async function readOneCustomer(cellsByHeading) {
  const [customer] = await readCustomers(
    `${Object.keys(cellsByHeading)}\n${Object.values(cellsByHeading)}`,
  );
  return customer;
}

for (const [description, text] of Object.entries({
  semicolons: CLEAN_FILE.replaceAll(',', ';'),
  tabs: CLEAN_FILE.replaceAll(',', '\t'),
  'a byte order mark': `\ufeff${CLEAN_FILE}`,
  CRLF: CLEAN_FILE.replaceAll('\n', '\r\n'),
  'upper-case headings': CLEAN_FILE.replace(/.*/, line => line.toUpperCase()),
  'blank rows': `\n${CLEAN_FILE.replaceAll('\n', '\n,,,,\n\n')}`,
  'a title': `Customers\nSydney, 2027\n${CLEAN_FILE.replaceAll(',', ';')}`,
  'padded cells': CLEAN_FILE.replaceAll(',', '\u00a0, '),
  'decomposed accents': CLEAN_FILE.normalize('NFD'),
  'a phone escaped as text': CLEAN_FILE.replace('0491570006', '="$&"'),
})) {
  test(`a file with ${description} reads as the clean file does`, async () => {
    assert.deepEqual(await readCustomers(text), [CUSTOMER]);
  });
}

test('rows are numbered as a spreadsheet shows them', async () => {
  const text =
    'sep=,\nTitle\n\nName,Address\nMotel,"Unit 1\n2 High St"\n\nCafe,3 Low St';

  const { rows } = await readSheet(text, customerLayout);

  assert.deepEqual(
    rows.map(row => row.rowNumber),
    [4, 6],
  );
});

test('unused columns are listed only if they hold values', async () => {
  const sheet = await readSheet(
    'Name,Phone,Fax,Notes\nMotel,0491570006,,Dog',
    customerLayout,
  );

  assert.deepEqual(sheet.ignoredColumns, ['Notes']);
});

for (const [description, text, expectedMessage] of [
  ['no headings', 'Motel,0491570006', /No headings.*like Name, Email/],
  ['no name column', 'Who,Phone\nMotel,1', /Row 1, “Who, Phone”.*name/],
  ['a repeated heading', 'Name,Phone,phone\nMotel,1,2', /“phone” twice/],
  ['an unclosed quote', `${CLEAN_FILE}"Motel,,1\nCafe,,2`, /Row 3.*quotation/],
  ['only headings', 'Name,Phone\n,\n', /no rows/],
  [
    'too many rows',
    `Name,Phone${'\na,1'.repeat(MAX_IMPORT_ROW_COUNT + 1)}`,
    /up to 50,000 rows/,
  ],
  [
    'a row of 50,001 commas',
    `Name,Phone\n${','.repeat(50_001)}`,
    /over 50,000 characters/,
  ],
]) {
  test(`a file with ${description} is refused with the cause`, () =>
    assert.rejects(readSheet(text, customerLayout), expectedMessage));
}

const XERO_CONTACT = {
  '*ContactName': 'Harbour Café',
  AccountNumber: 'H1',
  EmailAddress: 'Desk@Harbour.example',
  FirstName: 'Front',
  LastName: 'Desk',
  POAddressLine1: '1 Office Rd',
  POCity: 'Darwin',
  PORegion: 'NT',
  POPostalCode: '800',
  SAAddressLine1: 'Shop 2',
  SAAddressLine2: '12 Sample St',
  SACity: 'Balmain',
  SARegion: 'NSW',
  SAPostalCode: '2041',
  PhoneNumber: '0491570006',
  FaxNumber: '0255501234',
  MobileNumber: '',
};

test('a Xero contact gives its contact name and street address', async () => {
  assert.deepEqual(await readOneCustomer(XERO_CONTACT), {
    ...CUSTOMER,
    siteAddress: 'Shop 2, 12 Sample St, Balmain NSW 2041',
  });
});

test('a Xero contact without a street address gives its postal address', async () => {
  const { siteAddress } = await readOneCustomer({
    ...XERO_CONTACT,
    SAAddressLine1: '',
    SAAddressLine2: '',
  });

  assert.equal(siteAddress, '1 Office Rd, Darwin NT 0800');
});

for (const nameCells of [
  { 'First name': 'Test', 'Last name': 'Owner' },
  { Name: 'Test', Surname: 'Owner' },
  { Company: '', first_name: 'Test', last_name: 'Owner' },
]) {
  test(`the columns ${Object.keys(nameCells)} make one name`, async () => {
    const { name } = await readOneCustomer({
      ...nameCells,
      'Mob #': '0491570006',
    });

    assert.equal(name, 'Test Owner');
  });
}

test('an overlong cell is refused, not shortened', () =>
  assert.rejects(
    readOneCustomer({ Name: 'Motel', Address: 'x'.repeat(5000) }),
    /300 characters or fewer/,
  ));

for (const [cell, expectedPhone] of [
  ['491570006', '0491570006'],
  ['2 5550 1234', '02 5550 1234'],
  ['491,570,006.00', '0491570006'],
  ['61491570006', '+61491570006'],
  ['+61 491 570 006', '+61 491 570 006'],
  ['1300 975 707', '1300 975 707'],
  ['5550 1234', '5550 1234'],
]) {
  test(`the phone ${cell} is read as ${expectedPhone}`, () => {
    assert.equal(readPhone(cell), expectedPhone);
  });
}

for (const cell of ['4.92E+08', '4,92E+08', '0491 570 006 / 0491 570 156']) {
  test(`the phone ${cell} is refused by name`, () => {
    assert.throws(
      () => readPhone(cell),
      error => error.message.includes(`“${cell}”`),
    );
  });
}
