/** The parts of SMTP_URL or IMAP_URL. The query is not read, so nothing in it can turn TLS off. */
export function parseMailServerUrl(serverUrl) {
  const url = new URL(serverUrl);

  return {
    host: url.hostname.replace(/^\[|\]$/g, ''),
    port: Number(url.port) || undefined,
    secure: url.protocol.endsWith('s:'),
    user: decodeURIComponent(url.username),
    pass: decodeURIComponent(url.password),
    path: decodeURIComponent(url.pathname.slice(1)),
  };
}
