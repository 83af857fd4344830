import { isImage } from '@kelpie/rules/tickets/attachments';
import { Mutex } from 'async-mutex';
import sharp from 'sharp';
import { errors } from '../errors.js';

const THUMBNAIL_EDGE_PX = 256;
// Enough for a phone's 50 MP photo.
const MAX_INPUT_PIXELS = 52_000_000;
const RENDER_TIMEOUT_SECONDS = 10;

// sharp chooses a decoder by content, so an SVG labelled as a JPEG would be rendered.
sharp.block({ operation: ['VipsForeignLoad'] });
sharp.unblock({
  operation: [
    'VipsForeignLoadJpeg',
    'VipsForeignLoadPng',
    'VipsForeignLoadWebp',
    'VipsForeignLoadNsgif',
  ],
});
// No image is decoded twice.
sharp.cache(false);

// One image at a time bounds memory, and leaves libuv's threads for file transfers.
const renderLock = new Mutex();

async function renderThumbnail({ fileStore, logger }, attachment) {
  try {
    return await sharp(fileStore.getPath(attachment.storageKey), {
      autoOrient: true,
      limitInputPixels: MAX_INPUT_PIXELS,
    })
      .resize(THUMBNAIL_EDGE_PX, THUMBNAIL_EDGE_PX, {
        withoutEnlargement: true,
      })
      .flatten({ background: 'white' })
      .jpeg()
      .timeout({ seconds: RENDER_TIMEOUT_SECONDS })
      .toBuffer();
  } catch (error) {
    logger.warn(
      { err: error, attachmentId: attachment.id },
      'Failed to decode an image',
    );
    throw errors.notFound('thumbnail');
  }
}

/** Resolves to the storage key of a square JPEG thumbnail, which is rendered on first use. */
export async function ensureThumbnail(services, attachment) {
  if (!isImage(attachment)) {
    throw errors.notFound('thumbnail');
  }
  const { fileStore } = services;
  const storageKey = `${attachment.storageKey}.thumbnail`;

  if (!(await fileStore.hasFile(storageKey))) {
    await renderLock.runExclusive(async () => {
      // An earlier holder of the lock may have rendered it.
      if (!(await fileStore.hasFile(storageKey))) {
        const thumbnail = await renderThumbnail(services, attachment);
        await fileStore.saveFile(thumbnail, storageKey);
      }
    });
  }
  return storageKey;
}
