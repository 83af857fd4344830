import { API_HEADER } from '@kelpie/rules/protocol';

/** Returns whether `status` and lower-case `headers` are a 2xx from our server. */
export const isServerSuccess = ({ status, headers }) =>
  status >= 200 && status < 300 && API_HEADER in headers;
