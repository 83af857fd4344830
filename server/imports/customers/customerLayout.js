import { combineHeadings, indexHeadings } from '../reading/headings.js';

const OWNERS = [
  '',
  'customer',
  'client',
  'contact',
  'primary',
  'main',
  'work',
  'business',
  'home',
];
const NUMBER_SUFFIXES = ['', 'number', 'numbers', 'no', '1'];

// Xero prefixes the street address with SA, and the postal address with PO.
const SITE_PREFIXES = [
  'site',
  'job',
  'service',
  'property',
  'SA',
  'physical',
  'delivery',
  'shipping',
  '',
  'customer',
  'client',
  'home',
];
const POSTAL_PREFIXES = ['PO', 'postal', 'mailing', 'billing'];

const ADDRESS_PARTS = {
  Unit: ['unit', 'unit number', 'unit no'],
  StreetNumber: ['street number', 'street no', 'house number', 'house no'],
  Line1: [
    'address',
    'street address',
    'address line 1',
    'address 1',
    'street',
    'street 1',
    'street name',
    'full address',
    'addr',
  ],
  Line2: ['address line 2', 'address 2', 'street 2'],
  Line3: ['address line 3', 'address 3'],
  Line4: ['address line 4', 'address 4'],
  Suburb: [
    'suburb',
    'town',
    'city',
    'locality',
    'suburb/town',
    'town/suburb',
    'city/suburb',
    'suburb/city',
    'town/city',
    'city/town',
  ],
  State: ['state', 'region', 'state/region'],
  Postcode: ['postcode', 'postal code', 'zip', 'zip code'],
};

/** The fields `siteLine1`, `siteSuburb` and so on, for the `kind` 'site'. */
function buildAddressHeadings(kind, prefixes) {
  return Object.fromEntries(
    Object.entries(ADDRESS_PARTS).map(([part, headings]) => [
      kind + part,
      combineHeadings(prefixes, headings),
    ]),
  );
}

export const customerLayout = {
  example: 'Name, Email, Phone, Address and Suburb',
  requiredColumns: [
    {
      description: 'the customer’s name',
      fields: ['name', 'firstName', 'lastName'],
    },
    {
      description: 'an email, phone or address',
      fields: ['email', 'phone', 'siteLine1', 'postalLine1'],
    },
  ],
  headings: indexHeadings({
    name: [
      ...combineHeadings(
        [
          'customer',
          'client',
          'display',
          'full',
          '',
          'company',
          'business',
          'trading',
          'organisation',
        ],
        ['name'],
      ),
      'customer',
      'client',
      'company',
      'business',
      'organisation',
      'organization',
      'contact name',
    ],
    firstName: combineHeadings(OWNERS, [
      'first name',
      'given name',
      'given names',
      'first',
    ]),
    lastName: combineHeadings(OWNERS, [
      'last name',
      'surname',
      'family name',
      'last',
    ]),
    email: combineHeadings(OWNERS, ['email', 'email address', 'email 1']),
    // A mobile ranks first, as it also takes text messages.
    phone: [
      ...combineHeadings(
        combineHeadings(OWNERS, [
          'mobile',
          'mobile phone',
          'mob',
          'cell',
          'cell phone',
        ]),
        NUMBER_SUFFIXES,
      ),
      ...combineHeadings(
        combineHeadings(OWNERS, ['phone', 'telephone', 'ph', 'tel']),
        [...NUMBER_SUFFIXES, 'mobile', 'work', 'home'],
      ),
      'contact number',
      'contact no',
      'landline',
      'DDI number',
    ],
    ...buildAddressHeadings('site', SITE_PREFIXES),
    ...buildAddressHeadings('postal', POSTAL_PREFIXES),
  }),
};
