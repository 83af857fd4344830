import {
  CachesDirectoryPath,
  DocumentDirectoryPath,
} from '@dr.pogodin/react-native-fs';

const FILE_SCHEME = 'file://';

// iOS moves the app's container on update, so absolute paths are never stored.
export const getStoredPath = relativeName =>
  `${DocumentDirectoryPath}/files/${relativeName}`;

/** Returns the directory for the copy of `relativeName` that other apps read. */
export const getExportDirectory = relativeName =>
  `${CachesDirectoryPath}/exports/${relativeName}`;

export const convertPathToUri = path =>
  FILE_SCHEME + path.split('/').map(encodeURIComponent).join('/');

// react-native-fs strips the scheme from a URI but doesn't percent-decode it.
export const convertUriToPath = uri =>
  decodeURIComponent(uri.slice(FILE_SCHEME.length));
