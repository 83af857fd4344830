import path from 'node:path';
import libmime from 'libmime';
import { cleanLine } from '../mail/parsing/cleanText.js';

export const BINARY_TYPE = 'application/octet-stream';

// At three UTF-8 bytes a code unit, a name fits the usual limit of 255 bytes.
const MAX_STEM_LENGTH = 75;
const MAX_EXTENSION_LENGTH = 10;

const MIME_TYPE = /^[\w.+-]{1,100}\/[\w.+-]{1,100}$/;
// Bidirectional controls can make "gpj.exe" display as "exe.jpg".
const UNSAFE_CHARACTERS = /[<>:"|?*\p{Bidi_Control}]/gu;

function cleanFileName(fileName) {
  const { name, ext } = path.posix.parse(
    fileName.replaceAll('\\', '/').replace(UNSAFE_CHARACTERS, '_'),
  );
  const shortName =
    ext.length <= MAX_EXTENSION_LENGTH
      ? cleanLine(name, MAX_STEM_LENGTH) + cleanLine(ext, MAX_EXTENSION_LENGTH)
      : cleanLine(name + ext, MAX_STEM_LENGTH);
  return shortName.replace(/^[. ]+|[. ]+$/g, '');
}

/** Gives a sender's file a valid type and a name that is safe to save, `defaultStem` if none is left. */
export function cleanFileMetadata(file, defaultStem) {
  const mimeType = MIME_TYPE.test(file.mimeType) ? file.mimeType : BINARY_TYPE;
  const fileName =
    cleanFileName(file.fileName ?? '') ||
    `${defaultStem}.${libmime.detectExtension(mimeType)}`;
  return { fileName, mimeType };
}
