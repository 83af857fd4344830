import {
  CachesDirectoryPath,
  copyFile,
  exists,
  mkdir,
  moveFile,
  readDir,
  unlink,
} from '@dr.pogodin/react-native-fs';
import uuid from 'react-native-uuid';
import {
  convertPathToUri,
  convertUriToPath,
  getExportDirectory,
  getStoredPath,
} from './paths';

/** Removes the file or directory tree at `path`, if there is one. */
export const removePath = async path => {
  if (await exists(path)) {
    await unlink(path);
  }
};

/** Runs `task(temporaryPath)`, then removes whatever it left at that path. */
export const runWithTemporaryPath = async task => {
  const temporaryPath = `${CachesDirectoryPath}/${uuid.v4()}.partial`;
  try {
    return await task(temporaryPath);
  } finally {
    await removePath(temporaryPath);
  }
};

/** Renames the complete file at `temporaryPath` to `relativeName`. */
export const commitFile = async (temporaryPath, relativeName) => {
  const path = getStoredPath(relativeName);
  await mkdir(path.slice(0, path.lastIndexOf('/')));
  // iOS refuses to move onto an existing file.
  await removePath(path);
  await moveFile(temporaryPath, path);
};

export const importFile = (sourcePath, relativeName) =>
  runWithTemporaryPath(async temporaryPath => {
    await copyFile(convertUriToPath(sourcePath), temporaryPath);
    await commitFile(temporaryPath, relativeName);
  });

export const hasFile = relativeName => exists(getStoredPath(relativeName));

export const getUri = async relativeName =>
  convertPathToUri(getStoredPath(relativeName));

export const listFiles = async directory => {
  const path = getStoredPath(directory);
  const entries = (await exists(path)) ? await readDir(path) : [];
  return entries
    .filter(entry => entry.isFile())
    .map(entry => ({
      relativeName: `${directory}/${entry.name}`,
      sizeBytes: entry.size,
      modifiedAtMs: entry.mtime.getTime(),
    }));
};

/** Removes a stored file or directory, with the copies exported from it. */
export const removeEntry = async relativeName => {
  await removePath(getStoredPath(relativeName));
  await removePath(getExportDirectory(relativeName));
};
