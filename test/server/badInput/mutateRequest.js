import { randomUUID } from 'node:crypto';
import lodash from 'lodash';
import { applyByteEdits } from '../../support/damageArbitraries.js';
import { RAW_JSON_BY_PLACEHOLDER } from './inputValues.js';

function replaceIdPlaceholders(text, ids) {
  return text.replace(/<(\w+Id)>/g, (_, name) => ids[name] ?? randomUUID());
}

function serializeBody(body, ids) {
  if (body === undefined || Buffer.isBuffer(body)) {
    return body;
  }
  const json = replaceIdPlaceholders(JSON.stringify(body), ids).replace(
    /"(<\w+>)"/g,
    (text, placeholder) => RAW_JSON_BY_PLACEHOLDER[placeholder] ?? text,
  );
  return Buffer.from(json);
}

function serializeUrlValues(values, ids) {
  return lodash.mapValues(lodash.omitBy(values, lodash.isUndefined), value => {
    const text = typeof value === 'string' ? value : JSON.stringify(value);
    return replaceIdPlaceholders(text, ids).toWellFormed();
  });
}

/** A copy of `validRequest` with `mutations` applied. `ids` holds the values of placeholders such as `<ticketId>`. */
export function mutateRequest(validRequest, mutations, ids) {
  const request = lodash.cloneDeep(validRequest);
  mutations.forEach(mutation => mutation.applyTo(request));

  const body = serializeBody(request.body, ids);
  const isJson = body !== request.body;
  return {
    params: serializeUrlValues(request.params, ids),
    query: serializeUrlValues(request.query, ids),
    headers: {
      ...(isJson && { 'content-type': 'application/json' }),
      ...request.headers,
    },
    body: body && applyByteEdits(body, request.byteEdits ?? []),
  };
}
