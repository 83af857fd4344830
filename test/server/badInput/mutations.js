import lodash from 'lodash';
import { z } from 'zod';
import { byteEditsArbitrary } from '../../support/damageArbitraries.js';
import { fc } from '../../support/property.js';
import { INVALID_VALUES, NUL_TEXT, listBoundaryValues } from './inputValues.js';

const VALUES_BY_HEADER = {
  'content-type': [
    'application/json',
    'application/json; charset=utf-16',
    'application/x-www-form-urlencoded',
    'multipart/form-data',
    'text/plain',
    ';;/',
  ],
  'content-encoding': ['gzip', 'unknown'],
  'accept-encoding': ['unknown;q=x, *;q=0'],
  authorization: ['Bearer', 'Basic ÿ'],
  'idempotency-key': ['', 'ÿ%00', 'k'.repeat(201)],
  'x-forwarded-for': [',,', 'not an address'],
  range: ['bytes=9-1'],
};

/** Each field in `schema` as `{ path, values, parents }`, where `parents` are the fields that contain it. */
function listFields(schema, path, parents = []) {
  const field = {
    path,
    values: listBoundaryValues(schema, path.at(-1)),
    parents,
  };
  const children = (schema.anyOf ?? schema.oneOf ?? [schema]).flatMap(variant =>
    Object.entries({
      ...variant.properties,
      ...(variant.items && { 0: variant.items }),
      ...(variant.propertyNames && {
        '<ticketId>': variant.additionalProperties,
        [NUL_TEXT]: variant.additionalProperties,
      }),
    }),
  );
  return [
    field,
    ...children.flatMap(([name, child]) =>
      listFields(child, [...path, name], [...parents, field]),
    ),
  ];
}

function listRouteFields({ schema = {} }) {
  const { params, querystring: query, body } = schema;
  return Object.entries({ params, query, body })
    .filter(([, partSchema]) => partSchema)
    .flatMap(([part, partSchema]) =>
      listFields(z.toJSONSchema(partSchema, { io: 'input' }), [part]),
    )
    .filter(({ path }) => path.length > 1 || path[0] === 'body');
}

/** A mutation edits a request in place, and prints as its description. */
function createMutation({ path, parents = [] }, value) {
  function applyTo(request) {
    for (const parent of parents) {
      if (!lodash.isObject(lodash.get(request, parent.path))) {
        lodash.set(request, parent.path, lodash.cloneDeep(parent.values[0]));
      }
    }
    lodash.set(request, path, lodash.cloneDeep(value));
  }
  const describe = () =>
    `${path.join('.')} = ${lodash.truncate(fc.stringify(value), { length: 80 })}`;
  return { applyTo, [fc.toStringMethod]: describe };
}

function createMutationArbitrary(fields, listValues) {
  return fc
    .constantFrom(...fields)
    .chain(field =>
      fc
        .constantFrom(...listValues(field))
        .map(value => createMutation(field, value)),
    );
}

/**
 * Lists of mutations for `route`. `examples` gives each field a NUL and each of
 * its boundary values. `arbitrary` combines those with invalid values, headers
 * and bytes.
 */
export function buildMutations(route) {
  const fields = listRouteFields(route);
  const headerFields = Object.entries(VALUES_BY_HEADER).map(
    ([name, values]) => ({ path: ['headers', name], values }),
  );
  const hasBody = route.method !== 'GET';
  const undeclaredFields = [
    { path: ['query', 'undeclared'] },
    ...(hasBody ? [{ path: ['body'] }] : []),
  ];

  const mutationArbitrary = fc.oneof(
    {
      weight: 4,
      arbitrary: createMutationArbitrary(
        [...fields, ...undeclaredFields],
        () => INVALID_VALUES,
      ),
    },
    {
      weight: 4,
      arbitrary: createMutationArbitrary(
        [...fields, ...headerFields],
        field => field.values,
      ),
    },
    {
      weight: hasBody ? 1 : 0,
      arbitrary: byteEditsArbitrary.map(edits =>
        createMutation({ path: ['byteEdits'] }, edits),
      ),
    },
  );

  const boundaryMutations = fields.flatMap(field =>
    [NUL_TEXT, ...field.values].map(value => createMutation(field, value)),
  );
  const nestingMutations = hasBody
    ? [createMutation({ path: ['body'] }, '<deepObject>')]
    : [];

  return {
    examples: [...boundaryMutations, ...nestingMutations].map(mutation => [
      mutation,
    ]),
    arbitrary: fc.array(mutationArbitrary, { minLength: 1, maxLength: 2 }),
  };
}
