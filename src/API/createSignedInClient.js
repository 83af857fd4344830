import { ApiError } from './ApiError';

function createSignedOutError() {
  return new ApiError({
    status: 401,
    code: 'unauthenticated',
    message: 'Sign in to continue',
  });
}

async function postRefresh(client, refreshToken) {
  try {
    return await client.request({
      method: 'POST',
      url: '/auth/refresh',
      data: { refreshToken },
    });
  } catch (error) {
    // A 503 pauses the outbox, where a 400 or 500 would be attributed to the caller's own request.
    const { status, code, message } = error;
    throw status === 0 || status === 401
      ? error
      : new ApiError({ status: 503, code, message });
  }
}

/**
 * Adds one sign-in's tokens to `client`. A 401 gets one silent refresh, and a
 * refused refresh calls `onExpired`. After `close()` nothing is sent or
 * returned, so one user's requests never run under the next user's sign-in.
 */
export function createSignedInClient(client, options) {
  const { keychain, onExpired } = options;
  let { accessToken } = options;
  let pendingRefresh = null;
  let isClosed = false;

  async function runWhileOpen(action) {
    const result = isClosed ? null : await action();
    if (isClosed) {
      throw createSignedOutError();
    }
    return result;
  }

  async function exchangeRefreshToken() {
    const refreshToken = await runWhileOpen(() => keychain.getRefreshToken());
    if (!refreshToken) {
      throw createSignedOutError();
    }
    const tokens = await runWhileOpen(() => postRefresh(client, refreshToken));
    // Saved before use: the server retires the old token once the new one is used.
    await keychain.setRefreshToken(tokens.refreshToken);
    accessToken = tokens.accessToken;
  }

  /** Resolves to an access token other than `rejectedToken`. One refresh runs at a time. */
  async function getAccessToken(rejectedToken) {
    if (!accessToken || accessToken === rejectedToken) {
      pendingRefresh ??= exchangeRefreshToken().finally(() => {
        pendingRefresh = null;
      });
      await pendingRefresh;
    }
    return accessToken;
  }

  async function attemptWithRefresh(action) {
    const attempt = token =>
      runWhileOpen(() => action({ Authorization: `Bearer ${token}` }));

    const token = await getAccessToken();
    try {
      return await attempt(token);
    } catch (error) {
      if (error.status !== 401) {
        throw error;
      }
      // A token from another request's refresh may have expired too, so it is not this request's one refresh.
      return token === accessToken
        ? attempt(await getAccessToken(token))
        : attemptWithRefresh(action);
    }
  }

  async function runAuthorized(action) {
    try {
      return await attemptWithRefresh(action);
    } catch (error) {
      if (error.status === 401 && !isClosed) {
        await onExpired();
      }
      throw error;
    }
  }

  return {
    request: config =>
      runAuthorized(headers =>
        client.request({
          ...config,
          headers: { ...config.headers, ...headers },
        }),
      ),

    /** Runs a file transfer, `transfer({ url, headers })`, with the handling of any request. */
    transferFile: (path, transfer) =>
      runAuthorized(headers =>
        client.send(() => transfer({ url: client.serverUrl + path, headers })),
      ),

    /** The token that the latest request used. It is not checked for expiry. */
    getAccessToken: () => accessToken,

    close() {
      isClosed = true;
    },
  };
}
