/** Sends the stored CSV file `relativeName` to the import route `path`, and resolves to its report. */
export function postImportFile(
  { client, services },
  {
    path,
    relativeName,
    isPreview,
    pricesIncludeGst,
    idempotencyKey,
    onProgress,
  },
) {
  return client.transferFile(
    `${path}?preview=${isPreview}&pricesIncludeGst=${pricesIncludeGst}`,
    ({ url, headers }) =>
      services.files.uploadFile({
        relativeName,
        url,
        method: 'POST',
        headers: {
          ...headers,
          'Content-Type': 'text/csv',
          'Idempotency-Key': idempotencyKey,
        },
        onProgress,
      }),
  );
}
