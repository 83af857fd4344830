import { createReader } from 'exifreader/core';
import { allFormats } from 'exifreader/formats';
import { Orientation } from 'exifreader/tags/exif';

export const UPRIGHT = { degrees: 0, isMirrored: false };

const CORRECTIONS_BY_EXIF_VALUE = {
  2: { degrees: 0, isMirrored: true },
  3: { degrees: 180, isMirrored: false },
  4: { degrees: 180, isMirrored: true },
  5: { degrees: 90, isMirrored: true },
  6: { degrees: 90, isMirrored: false },
  7: { degrees: 270, isMirrored: true },
  8: { degrees: 270, isMirrored: false },
};

const reader = createReader({
  formats: allFormats,
  tags: [Orientation],
});

/**
 * Returns how to make the image in `arrayBuffer` upright: rotate it clockwise by
 * `degrees`, then mirror it horizontally if `isMirrored`.
 */
export const readOrientation = async arrayBuffer => {
  try {
    const tags = await reader.load(arrayBuffer);
    return CORRECTIONS_BY_EXIF_VALUE[tags.exif?.Orientation?.value] ?? UPRIGHT;
  } catch (error) {
    // Android also decodes formats that have no EXIF data, such as BMP.
    if (error.name === 'UnsupportedFormatError') {
      return UPRIGHT;
    }
    throw error;
  }
};
