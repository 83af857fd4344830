import { once } from 'node:events';
import { readdir } from 'node:fs/promises';
import http from 'node:http';
import { json } from 'node:stream/consumers';

/** The names of every file under FILES_DIR, partial ones included. */
export async function listStoredFiles({ settings }) {
  const entries = await readdir(settings.filesDirectory, {
    recursive: true,
    withFileTypes: true,
  });
  return entries
    .filter(entry => entry.isFile())
    .map(entry => entry.name)
    .sort();
}

/** Sends a PUT's headers. The test writes the body to `request`. */
export function startUpload(server, user, path, headers) {
  const request = http.request(server.url + path, {
    method: 'PUT',
    headers: { authorization: `Bearer ${user.accessToken}`, ...headers },
  });
  // A test that breaks the connection gets an error here, and awaits no response.
  request.on('error', () => {});
  request.flushHeaders();
  return request;
}

export async function readResponse(request) {
  const [response] = await once(request, 'response');
  return { status: response.statusCode, body: await json(response) };
}

/** Resolves once the server has started to write `count` more files. */
export function waitForWrites(testContext, { fileStore }, count) {
  const { saveFile } = fileStore;
  let startedCount = 0;
  return new Promise(resolve => {
    testContext.mock.method(fileStore, 'saveFile', (...args) => {
      startedCount += 1;
      if (startedCount === count) {
        resolve();
      }
      return saveFile(...args);
    });
  });
}

/** Resolves once the server has removed a file. */
export function waitForRemoval(testContext, { fileStore }) {
  const { removeFile } = fileStore;
  return new Promise(resolve => {
    testContext.mock.method(fileStore, 'removeFile', storageKey =>
      removeFile(storageKey).then(resolve),
    );
  });
}
