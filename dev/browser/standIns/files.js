import axios from 'axios';
import { runWithStallTimeout } from '../../../device/files/stallTimeout';
import { isServerSuccess } from '../../../device/httpResponse';
import { fileStore, readBlob, writeBlob } from './fileStore';

const sendRequest = ({ onProgress, ...request }) =>
  runWithStallTimeout(resetTimeout => {
    const controller = new AbortController();
    const promise = axios({
      ...request,
      responseType: 'blob',
      signal: controller.signal,
      validateStatus: null,
      onDownloadProgress: resetTimeout,
      onUploadProgress: ({ progress }) => {
        resetTimeout();
        onProgress?.(progress);
      },
    }).then(({ status, headers, data }) => ({
      status,
      headers: { ...headers },
      blob: data,
    }));
    return { promise, abort: () => controller.abort() };
  });

const uploadFile = async ({ relativeName, headers, ...request }) => {
  const { blob, ...response } = await sendRequest({
    ...request,
    headers: { 'Content-Type': 'application/octet-stream', ...headers },
    data: await (await readBlob(relativeName)).arrayBuffer(),
  });
  return { ...response, body: await blob.text() };
};

const downloadFile = async ({ url, headers, relativeName }) => {
  const { blob, ...response } = await sendRequest({ url, headers });
  if (isServerSuccess(response)) {
    await writeBlob(relativeName, blob).catch(error => {
      throw Object.assign(error, {
        isStorageFull: error.name === 'QuotaExceededError',
      });
    });
  }
  return { ...response, body: response.status < 300 ? '' : await blob.text() };
};

// A download stands in for the viewer and the share sheet. Opening the blob in a
// tab would run an attached page or SVG with the app's origin.
const saveToDownloads = async ({ relativeName, fileName }) => {
  const link = document.createElement('a');
  link.href = await fileStore.getUri(relativeName);
  link.download = fileName;
  link.click();
};

export const files = {
  ...fileStore,
  uploadFile,
  downloadFile,
  openFile: saveToDownloads,
  shareFile: saveToDownloads,
};
