import { stat } from '@dr.pogodin/react-native-fs';
import { convertPathToUri } from './paths';

/** Builds the PickedFile for the absolute `path`. */
export const createPickedFile = async ({ path, fileName, mimeType }) => ({
  path: convertPathToUri(path),
  fileName,
  mimeType,
  sizeBytes: (await stat(path)).size,
});
