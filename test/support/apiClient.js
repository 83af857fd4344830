import assert from 'node:assert/strict';

async function readBody(response) {
  return response.headers.get('content-type')?.includes('json')
    ? response.json()
    : Buffer.from(await response.arrayBuffer());
}

/**
 * An HTTP client for one caller. `request` resolves to `{ status, headers, body }`.
 * The method shortcuts assert success and resolve to the body.
 * A Buffer body is sent as it is, and any other as JSON.
 */
export function createApiClient(baseUrl, accessToken) {
  async function request(method, path, body, headers) {
    const isJson = body !== undefined && !Buffer.isBuffer(body);
    const response = await fetch(baseUrl + path, {
      method,
      redirect: 'manual',
      headers: {
        ...(accessToken && { authorization: `Bearer ${accessToken}` }),
        ...(isJson && { 'content-type': 'application/json' }),
        ...headers,
      },
      body: isJson ? JSON.stringify(body) : body,
    });
    return {
      status: response.status,
      headers: response.headers,
      body: await readBody(response),
    };
  }

  const createShortcut = method => async (path, body, headers) => {
    const response = await request(method, path, body, headers);
    assert.equal(
      response.status,
      200,
      `${method} ${path} answered ${response.status}: ${response.body.message}`,
    );
    return response.body;
  };

  return {
    request,
    get: createShortcut('GET'),
    post: createShortcut('POST'),
    put: createShortcut('PUT'),
    patch: createShortcut('PATCH'),
    delete: createShortcut('DELETE'),
  };
}

/** The items of every page of the list at `path`. */
export async function listAllItems(user, path, query) {
  const { items, nextCursor: cursor } = await user.get(
    `${path}?${new URLSearchParams(query)}`,
  );
  return cursor
    ? [...items, ...(await listAllItems(user, path, { ...query, cursor }))]
    : items;
}
