import { createApi } from '@reduxjs/toolkit/query/react';

const SERVER_DATA_TAGS = ['ServerData'];

async function sendRequest(config, { extra: runtime }) {
  try {
    return { data: await runtime.session.client.request(config) };
  } catch ({ status = 0, code, message }) {
    return { error: { status, code, message } };
  }
}

/** The routes that need a connection. Whatever works offline goes through Outbox/. */
export const serverApi = createApi({
  baseQuery: sendRequest,
  tagTypes: SERVER_DATA_TAGS,
  refetchOnMountOrArgChange: true,
  endpoints: () => ({}),
});

/** Refetches whatever the focused screen reads from the server. */
export function invalidateServerData() {
  return serverApi.util.invalidateTags(SERVER_DATA_TAGS);
}

// Arguments that the pattern names fill the URL. The rest are the query or the body.
function buildRequest(method, pattern, { idempotencyKey, ...values } = {}) {
  const url = pattern.replace(/:(\w+)/g, (_, name) => {
    const value = values[name];
    delete values[name];
    return encodeURIComponent(value);
  });
  return method === 'GET'
    ? { method, url, params: values }
    : { method, url, data: values, idempotencyKey };
}

function injectEndpoint(name, buildDefinition) {
  const { endpoints } = serverApi.injectEndpoints({
    endpoints: build => ({ [name]: buildDefinition(build) }),
  });
  return endpoints[name];
}

/** An endpoint for useServerData, such as `defineRead('/customers/:customerId')`. */
export function defineRead(pattern) {
  return injectEndpoint(`GET ${pattern}`, build =>
    build.query({
      query: args => buildRequest('GET', pattern, args),
      providesTags: SERVER_DATA_TAGS,
    }),
  );
}

/** An endpoint for useServerList, whose route gives `{ items, nextCursor }`. */
export function definePagedRead(pattern) {
  return injectEndpoint(`GET ${pattern}`, build =>
    build.infiniteQuery({
      infiniteQueryOptions: {
        initialPageParam: null,
        getNextPageParam: page => page.nextCursor,
      },
      query: ({ queryArg, pageParam }) =>
        buildRequest('GET', pattern, { ...queryArg, cursor: pageParam }),
      providesTags: SERVER_DATA_TAGS,
    }),
  );
}

/** An endpoint for useServerWrite, such as `defineWrite('PATCH', '/users/:userId')`. */
export function defineWrite(method, pattern) {
  return injectEndpoint(`${method} ${pattern}`, build =>
    build.mutation({
      query: args => buildRequest(method, pattern, args),
      invalidatesTags: SERVER_DATA_TAGS,
    }),
  );
}
