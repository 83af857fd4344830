const CSV_HEADERS = { 'content-type': 'text/csv' };

/** `content` is a list of lines, or the whole file as text or bytes. */
export function buildCsvRequest(content) {
  const body = Buffer.from(
    Array.isArray(content) ? content.join('\n') : content,
  );
  return { body, headers: CSV_HEADERS };
}

/** Resolves to the response's body, with its `status`. */
export async function postCsv(user, path, content) {
  const { body, headers } = buildCsvRequest(content);
  const response = await user.request('POST', path, body, headers);
  return { status: response.status, ...response.body };
}
