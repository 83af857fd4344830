import { openFile, shareFile } from './fileExports';
import {
  getUri,
  hasFile,
  importFile,
  listFiles,
  removeEntry,
} from './fileStore';
import { downloadFile, uploadFile } from './fileTransfers';

export const files = {
  importFile,
  hasFile,
  getUri,
  listFiles,
  removeFile: removeEntry,
  removeDirectory: removeEntry,
  uploadFile,
  downloadFile,
  openFile,
  shareFile,
};
