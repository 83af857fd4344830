import { API_VERSION } from '@kelpie/rules/protocol';
import { jsonSchemaTransform } from 'fastify-type-provider-zod';
import { MAX_KEY_LENGTH } from './idempotency.js';

const REFUSAL_RESPONSE = {
  description: 'A refusal or a failure. The message is fit to show',
  type: 'object',
  properties: { code: { type: 'string' }, message: { type: 'string' } },
  required: ['code', 'message'],
};

const IDEMPOTENCY_HEADERS = {
  type: 'object',
  properties: {
    'Idempotency-Key': {
      description: 'A repeat with the same key gets the first response',
      type: 'string',
      maxLength: MAX_KEY_LENGTH,
    },
  },
};

const UNPARSED_BODY = {
  consumes: ['*/*'],
  body: { type: 'string', format: 'binary' },
};

const ACCESS_DESCRIPTIONS = {
  public: 'Needs no sign-in.',
  user: 'For any signed-in user.',
  admin: 'For admins only.',
};

function describeOperation(input) {
  const { url, schema } = jsonSchemaTransform(input);
  const { route } = input.route.config;
  const isPublic = route.access === 'public';
  const isSignedInWrite = !isPublic && route.method !== 'GET';

  return {
    url,
    schema: {
      ...schema,
      summary: route.summary,
      description: ACCESS_DESCRIPTIONS[route.access],
      tags: [url.split('/')[1]],
      security: isPublic ? [] : [{ accessToken: [] }],
      ...(isSignedInWrite && { headers: IDEMPOTENCY_HEADERS }),
      ...((route.streamsBody || route.hasRawBody) && UNPARSED_BODY),
      response: {
        200: { description: 'Success', content: { '*/*': { schema: {} } } },
        default: REFUSAL_RESPONSE,
      },
    },
  };
}

/** Options for @fastify/swagger. */
export function getOpenApiOptions({ publicUrl }) {
  return {
    openapi: {
      openapi: '3.1.0',
      info: { title: 'Kelpie', version: API_VERSION },
      servers: [{ url: publicUrl }],
      components: {
        securitySchemes: { accessToken: { type: 'http', scheme: 'bearer' } },
      },
    },
    transform: describeOperation,
  };
}
