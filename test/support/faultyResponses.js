import { API_HEADER, API_VERSION } from '@kelpie/rules/protocol';

/** What an axios adapter resolves to when our own server answers `status`. */
export function buildErrorResponse(status) {
  return {
    status,
    headers: { [API_HEADER]: API_VERSION },
    data: JSON.stringify({ code: 'injected', message: `Injected ${status}` }),
  };
}

export function buildPortalResponse() {
  return { status: 200, headers: {}, data: '<h1>Hotel Wi-Fi</h1>' };
}
