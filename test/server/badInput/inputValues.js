import { hash } from 'node:crypto';

const UNKNOWN_ID = '7f000000-0000-4000-8000-000000000001';
const NESTING_DEPTH = 50_000;
const MAX_ENUM_VALUE_COUNT = 10;
// Used where a schema states no maximum.
const DEFAULT_MAX_LENGTH = 5000;

/** JSON that JSON.stringify cannot produce, by the placeholder that stands for it. */
export const RAW_JSON_BY_PLACEHOLDER = {
  '<deepArray>': '['.repeat(NESTING_DEPTH) + ']'.repeat(NESTING_DEPTH),
  '<deepObject>': `${'{"a":'.repeat(NESTING_DEPTH)}1${'}'.repeat(NESTING_DEPTH)}`,
  '<infinity>': '1e999',
  '<prototype>': '{"__proto__":{"role":"admin"}}',
};

export const NUL_TEXT = 'a\0b';

/** Values that are sent to every field, whatever its schema. */
export const INVALID_VALUES = [
  ...[undefined, null, true, [], [null], {}, { length: 1e9, toString: 1 }],
  ...[0, -1, 0.1 + 0.2, 2 ** 31, 2 ** 53, -1e308],
  ...['', ' ', NUL_TEXT, '\ud800', 'x'.repeat(70_000), 'constructor'],
  ...['0000-00-00', '2027-02-30T00:00:00Z', '+275760-09-13T00:00:00Z'],
  ...Object.keys(RAW_JSON_BY_PLACEHOLDER),
];

const VALUES_BY_FORMAT = {
  uuid: ['<newId>', '<ticketId>', '<customerId>', '<userId>'],
  date: ['2027-01-05', '2000-01-01', '2099-12-31'],
  'date-time': [
    '2027-01-05T00:00:00Z',
    '2000-01-01T00:00:00+23:59',
    '2099-12-31T23:59:59.999999999-23:59',
  ],
};

// Well-formed cursors with unexpected sort keys.
const CURSORS = [
  2 ** 53 - 1,
  [2 ** 53 - 1],
  [NUL_TEXT, UNKNOWN_ID],
  ['0000-01-01T00:00:00Z', UNKNOWN_ID],
  [2 ** 40, '2027-01-05T00:00:00Z', UNKNOWN_ID],
].map(key => Buffer.from(JSON.stringify(key)).toString('base64url'));

/** Three bytes a character and incompressible, which is the worst case for an index row. */
function buildWideText(length) {
  return Array.from({ length }, (_, index) =>
    String.fromCharCode(
      0x4e00 + (hash('md5', String(index), 'buffer').readUInt16BE() % 0x5000),
    ),
  ).join('');
}

function listTextValues({ minLength = 1, maxLength = DEFAULT_MAX_LENGTH }) {
  return [
    'a'.repeat(Math.max(minLength, 1)),
    buildWideText(maxLength),
    '9'.repeat(Math.min(maxLength, 12)),
    '%_\\\'"<b>{$1}\r\n=\u202e😀'.slice(0, maxLength),
  ];
}

function listArrayValues({ items = {}, maxItems = DEFAULT_MAX_LENGTH }) {
  const [item] = listBoundaryValues(items);
  return [[item], [], [item, item], Array(maxItems).fill(item)];
}

function buildMinimalObject({ properties, required = [] }) {
  return Object.fromEntries(
    required.map(name => [name, listBoundaryValues(properties[name])[0]]),
  );
}

/** Values at the limits of a JSON Schema. The first is an ordinary one. */
export function listBoundaryValues(schema, name) {
  const variants = schema.anyOf ?? schema.oneOf;
  if (variants) {
    return variants.flatMap(variant => listBoundaryValues(variant, name));
  }
  if (schema.enum || 'const' in schema) {
    return schema.enum?.slice(0, MAX_ENUM_VALUE_COUNT) ?? [schema.const];
  }

  switch (schema.type) {
    case 'string':
      return name === 'cursor'
        ? CURSORS
        : (VALUES_BY_FORMAT[schema.format] ?? listTextValues(schema));
    case 'integer':
    case 'number':
      return [1, 0.001, schema.minimum ?? -1e300, schema.maximum ?? 1e300];
    case 'boolean':
      return [true, false];
    case 'array':
      return listArrayValues(schema);
    case 'object':
      return [buildMinimalObject(schema)];
    default:
      return [null];
  }
}
