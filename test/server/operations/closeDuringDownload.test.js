import assert from 'node:assert/strict';
import { test } from 'node:test';
import { getUploadPath } from '../../support/attachmentFixtures.js';
import { startTestServer } from '../../support/testServer.js';
import { createTicket } from '../../support/ticketFixtures.js';

// Larger than the socket buffers, so that the response is still being written.
const FILE_BYTES = 20 * 1024 * 1024;

test('a download that is in progress when the server closes arrives whole', async () => {
  const server = await startTestServer();
  const user = await server.createUser();
  const path = getUploadPath(await createTicket(user), {
    fileName: 'drain.mp4',
  });
  await user.put(path, Buffer.alloc(FILE_BYTES), {
    'content-type': 'video/mp4',
  });
  const response = await fetch(server.url + path, {
    headers: { authorization: `Bearer ${user.accessToken}` },
  });

  const [content] = await Promise.all([response.arrayBuffer(), server.close()]);

  assert.equal(content.byteLength, FILE_BYTES);
});
