import * as fs from '@dr.pogodin/react-native-fs';
import { isServerSuccess } from '../httpResponse';
import { commitFile, runWithTemporaryPath } from './fileStore';
import { getStoredPath } from './paths';
import { runWithStallTimeout } from './stallTimeout';

const SOCKET_TIMEOUT_MS = 20_000;
const PROGRESS_INTERVAL_MS = 1000;
// The library passes on the system's message, with no code of its own.
const DISK_FULL_MESSAGE = /No space left/;

const normalizeHeaders = (headers = {}) =>
  Object.fromEntries(
    Object.entries(headers).map(([name, value]) => [name.toLowerCase(), value]),
  );

const convertToResponse = ({ statusCode, headers, body }) => {
  // iOS resolves an upload without a status when the connection drops.
  if (!statusCode) {
    throw new Error('Connection closed before a response arrived');
  }
  return {
    status: statusCode,
    headers: normalizeHeaders(headers),
    body: body ?? '',
  };
};

export const uploadFile = async ({
  relativeName,
  url,
  method,
  headers,
  onProgress,
}) => {
  const requestHeaders = {
    'content-type': 'application/octet-stream',
    ...normalizeHeaders(headers),
  };
  const startUpload = resetTimeout => {
    const { jobId, promise } = fs.uploadFiles({
      toUrl: url,
      method,
      headers: requestHeaders,
      binaryStreamOnly: true,
      files: [
        {
          filename: relativeName,
          filepath: getStoredPath(relativeName),
          // iOS overwrites the Content-Type header with this value.
          filetype: requestHeaders['content-type'],
        },
      ],
      // The library sends every upload's progress to every listener.
      progress: event => {
        if (event.jobId === jobId) {
          resetTimeout();
          onProgress?.(event.totalBytesSent / event.totalBytesExpectedToSend);
        }
      },
    });
    return { promise, abort: () => fs.stopUpload(jobId) };
  };

  try {
    return convertToResponse(await runWithStallTimeout(startUpload));
  } catch (error) {
    // The library rejects a status of 400 or more, with the response attached.
    if (error.result) {
      return convertToResponse(error.result);
    }
    throw error;
  }
};

export const downloadFile = ({ url, headers, relativeName }) =>
  runWithTemporaryPath(async temporaryPath => {
    const startDownload = resetTimeout => {
      const { jobId, promise } = fs.downloadFile({
        fromUrl: url,
        toFile: temporaryPath,
        headers,
        cacheable: false,
        connectionTimeout: SOCKET_TIMEOUT_MS,
        readTimeout: SOCKET_TIMEOUT_MS,
        progressInterval: PROGRESS_INTERVAL_MS,
        progress: resetTimeout,
      });
      return { promise, abort: () => fs.stopDownload(jobId) };
    };

    // Despite readTimeout, iOS never settles a broken download that it could resume.
    const response = convertToResponse(
      await runWithStallTimeout(startDownload).catch(error => {
        throw Object.assign(error, {
          isStorageFull: DISK_FULL_MESSAGE.test(error.message),
        });
      }),
    );
    if (isServerSuccess(response)) {
      await commitFile(temporaryPath, relativeName);
    }
    return response;
  });
