import moment from 'moment';

export const JPEG_QUALITY_PERCENT = 80;
export const MAX_LONG_EDGE_PX = 1600;

export const isPhotoType = mimeType =>
  /^image\/(jpeg|png|webp|heic|heif)$/.test(mimeType);

/** Scales a size down to MAX_LONG_EDGE_PX, keeping its aspect ratio. */
export const getCompressedSize = ({ width, height }) => {
  const scale = Math.min(1, MAX_LONG_EDGE_PX / Math.max(width, height));
  const scaleEdge = edge => Math.max(1, Math.round(edge * scale));
  return { width: scaleEdge(width), height: scaleEdge(height) };
};

export const getJpegFileName = fileName =>
  `${fileName.replace(/\.(jpe?g|png|webp|heic|heif)$/i, '')}.jpg`;

/** Names a photo by the current time, and by its `index` in a selection. */
export const createPhotoName = (index = 0) => {
  const suffix = index > 0 ? `-${index + 1}` : '';
  return `photo-${moment().format('YYYYMMDD-HHmmss')}${suffix}.jpg`;
};
