import { MAX_ATTACHMENT_BYTES } from '@kelpie/rules/tickets/attachments';
import {
  errorCodes,
  keepLocalCopy,
  pick,
  types,
} from '@react-native-documents/picker';
import uuid from 'react-native-uuid';
import { compressPhotoFile } from '../photos/compressPhoto';
import { isPhotoType } from '../photos/photoFormat';
import { createPickedFile } from './createPickedFile';
import { convertUriToPath } from './paths';

const TYPES_BY_KIND = {
  any: [types.allFiles],
  // Android's providers also label CSV files as plain text or Excel.
  csv: [types.csv, types.plainText, types.xls],
};

const pickDocuments = async ({ kind = 'any', allowsMultiple = true } = {}) => {
  try {
    return await pick({
      type: TYPES_BY_KIND[kind],
      allowMultiSelection: allowsMultiple,
    });
  } catch (error) {
    if (error.code === errorCodes.OPERATION_CANCELED) {
      return [];
    }
    throw error;
  }
};

const copyDocument = async ({ uri, name, type, size }) => {
  const fileName = name || 'file';
  const mimeType = type || 'application/octet-stream';
  // The caller refuses this by its size, and copying a long video could fill the disk.
  if (size > MAX_ATTACHMENT_BYTES && !isPhotoType(mimeType)) {
    return { path: uri, fileName, mimeType, sizeBytes: size };
  }

  const [copy] = await keepLocalCopy({
    files: [{ uri, fileName: uuid.v4() }],
    destination: 'cachesDirectory',
  });
  if (copy.status !== 'success') {
    throw new Error(`Failed to copy "${fileName}": ${copy.copyError}`);
  }
  return isPhotoType(mimeType)
    ? compressPhotoFile(copy.localUri, fileName)
    : createPickedFile({
        path: convertUriToPath(copy.localUri),
        fileName,
        mimeType,
      });
};

export const documentPicker = {
  pickFiles: async options => {
    const pickedFiles = [];
    // Sequential, because a decoded 12 MP photo takes about 48 MB.
    for (const pickedDocument of await pickDocuments(options)) {
      pickedFiles.push(await copyDocument(pickedDocument));
    }
    return pickedFiles;
  },
};
