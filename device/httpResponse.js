/** Marks every response of our server. A captive portal's page lacks it. */
export const SERVER_HEADER = 'kelpie-api';

/** Returns whether `status` and lower-case `headers` are a 2xx from our server. */
export const isServerSuccess = ({ status, headers }) =>
  status >= 200 && status < 300 && SERVER_HEADER in headers;
