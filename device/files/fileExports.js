import { copyFile, mkdir } from '@dr.pogodin/react-native-fs';
import FileViewer from 'react-native-file-viewer';
import Share from 'react-native-share';
import { removePath } from './fileStore';
import { convertPathToUri, getExportDirectory, getStoredPath } from './paths';

const MAX_FILE_NAME_LENGTH = 120;

// `fileName` can come from a customer's email. Android also finds no extension,
// and so no viewer, for a name with other characters than these.
const sanitizeFileName = fileName =>
  fileName
    .replace(/[^\w.()-]+/g, '_')
    .slice(-MAX_FILE_NAME_LENGTH)
    .replace(/^\./, '_.');

// Other apps go by a file's name, and on Android react-native-share can only
// expose the cache directory.
const createExportCopy = async ({ relativeName, fileName }) => {
  const directory = getExportDirectory(relativeName);
  const path = `${directory}/${sanitizeFileName(fileName)}`;
  await removePath(directory);
  await mkdir(directory);
  await copyFile(getStoredPath(relativeName), path);
  return path;
};

export const openFile = async file => {
  await FileViewer.open(await createExportCopy(file), {
    displayName: file.fileName,
  });
};

export const shareFile = async file => {
  await Share.open({
    url: convertPathToUri(await createExportCopy(file)),
    type: file.mimeType,
    failOnCancel: false,
  });
};
