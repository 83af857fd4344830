import { createHash } from 'node:crypto';
import { assertAttachmentSize } from '@kelpie/rules/tickets/attachments';
import libmime from 'libmime';
import { errors } from '../errors.js';
import { BINARY_TYPE, cleanFileMetadata } from '../files/fileMetadata.js';
import { keepFiles, runWithPendingFiles } from '../files/pendingFiles.js';
import { getTicketForQueuedWork } from '../tickets/ticketAccess.js';
import { findIdenticalUpload, insertAttachment } from './attachmentQueries.js';

// curl sends the second type unless it is given another.
const GENERIC_TYPES = [BINARY_TYPE, 'application/x-www-form-urlencoded'];

function readMetadata({ request, query: { fileName } }) {
  const declaredType = request.mediaType ?? BINARY_TYPE;
  const mimeType = GENERIC_TYPES.includes(declaredType)
    ? libmime.detectMimeType(fileName)
    : declaredType;
  return cleanFileMetadata({ fileName, mimeType }, 'attachment');
}

function convertTransferError(error, request) {
  if (request.raw.readableAborted) {
    return errors.invalidInput('The upload was interrupted');
  }
  // A 503 makes the phone keep the file and retry, as it does for a database outage.
  if (error.syscall) {
    request.log.error({ err: error }, 'Failed to store an upload');
    return errors.unavailable('The server can’t store files right now');
  }
  return error;
}

/** Streams the body to `saveFile`, and resolves to `{ storageKey, sizeBytes, contentHash }`. */
async function receiveFile(request, fileName, saveFile) {
  const hash = createHash('sha256');
  let sizeBytes = 0;

  async function* readChunks() {
    // Destroying the request would close the socket before a refusal is sent.
    for await (const chunk of request.raw.iterator({
      destroyOnReturn: false,
    })) {
      sizeBytes += chunk.length;
      assertAttachmentSize({ fileName, sizeBytes });
      hash.update(chunk);
      yield chunk;
    }
    assertAttachmentSize({ fileName, sizeBytes });
  }

  try {
    const storageKey = await saveFile(readChunks());
    return { storageKey, sizeBytes, contentHash: hash.digest('base64') };
  } catch (error) {
    // Android reads a response only after it has sent the whole body.
    request.raw.resume();
    throw convertTransferError(error, request);
  }
}

async function recordAttachment(context, file) {
  const { db, user, params, now } = context;
  const ticket = await getTicketForQueuedWork(context, params.id);
  const values = {
    ...file,
    id: params.attachmentId,
    ticketId: ticket.id,
    uploadedBy: user.id,
    createdAt: now,
  };

  const earlierUpload = await findIdenticalUpload(db, values);
  if (earlierUpload) {
    return earlierUpload;
  }
  await keepFiles(db, [file.storageKey]);
  return insertAttachment(db, values);
}

/** Holds no database connection during the transfer, so access is checked before and after it. */
export async function uploadAttachment(context) {
  const { request, params, clock } = context;
  await getTicketForQueuedWork(context, params.id);

  const { fileName, mimeType } = readMetadata(context);
  const contentLength = request.headers['content-length'];
  if (contentLength) {
    assertAttachmentSize({ fileName, sizeBytes: Number(contentLength) });
  }

  return runWithPendingFiles(context, async saveFile => {
    const content = await receiveFile(request, fileName, saveFile);
    return context.runWrite(
      writeContext =>
        recordAttachment(
          { ...writeContext, now: clock.now() },
          { ...content, fileName, mimeType },
        ),
      content.contentHash,
    );
  });
}
