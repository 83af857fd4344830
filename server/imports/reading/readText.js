import {
  MAX_IMPORT_BYTES,
  createImportTooLargeError,
} from '@kelpie/rules/imports';
import getRawBody from 'raw-body';
import { createInvalidFileError } from '../importErrors.js';

async function readBytes(stream) {
  try {
    return await getRawBody(stream, { limit: MAX_IMPORT_BYTES });
  } catch (error) {
    // A client that is still sending would not read the response.
    stream.resume();
    throw error.statusCode === 413 ? createImportTooLargeError() : error;
  }
}

/** The request body as text. `stream` is undefined when there is no body. */
export async function readText(stream) {
  const bytes = stream && (await readBytes(stream));
  try {
    return new TextDecoder('utf-8', { fatal: true }).decode(bytes);
  } catch {
    throw createInvalidFileError(
      'This isn’t a UTF-8 CSV file. In your spreadsheet, choose Save As or Export, then “CSV UTF-8”',
    );
  }
}
