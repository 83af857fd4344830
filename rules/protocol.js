/** Every response has this header, which tells the server from a captive portal or a proxy. */
export const API_HEADER = 'kelpie-api';
export const API_VERSION = '1';
