import assert from 'node:assert/strict';
import { test } from 'node:test';
import sharp from 'sharp';
import {
  getCompressedSize,
  getJpegFileName,
} from '../../device/photos/photoFormat.js';
import {
  readOrientation,
  UPRIGHT,
} from '../../device/photos/readOrientation.js';

const EXIF_ORIENTATIONS = [1, 2, 3, 4, 5, 6, 7, 8];

const createAsymmetricImage = () =>
  sharp(Buffer.from([0, 50, 100, 150, 200, 250]), {
    raw: { width: 3, height: 2, channels: 1 },
  });

const copyToArrayBuffer = buffer => Uint8Array.from(buffer).buffer;

test('a landscape photo is scaled to 1600 px wide', () => {
  assert.deepEqual(getCompressedSize({ width: 4032, height: 3024 }), {
    width: 1600,
    height: 1200,
  });
});

test('a portrait photo is scaled to 1600 px high', () => {
  assert.deepEqual(getCompressedSize({ width: 3024, height: 4032 }), {
    width: 1200,
    height: 1600,
  });
});

test('a small photo is not enlarged', () => {
  const size = { width: 640, height: 480 };
  assert.deepEqual(getCompressedSize(size), size);
});

test('a converted photo gets the .jpg extension', () => {
  assert.equal(getJpegFileName('Unit 3.2 meter.HEIC'), 'Unit 3.2 meter.jpg');
});

for (const orientation of EXIF_ORIENTATIONS) {
  test(`the correction for EXIF orientation ${orientation} matches sharp's`, async () => {
    const jpeg = await createAsymmetricImage()
      .withMetadata({ orientation })
      .jpeg()
      .toBuffer();
    const expected = await sharp(jpeg).autoOrient().raw().toBuffer();

    const { degrees, isMirrored } = await readOrientation(
      copyToArrayBuffer(jpeg),
    );

    const rotated = await sharp(jpeg).rotate(degrees).png().toBuffer();
    assert.deepEqual(
      await sharp(rotated).flop(isMirrored).raw().toBuffer(),
      expected,
    );
  });
}

for (const format of ['jpeg', 'png', 'webp', 'gif', 'avif']) {
  test(`a ${format} image without EXIF data is upright`, async () => {
    const image = await createAsymmetricImage().toFormat(format).toBuffer();
    assert.deepEqual(await readOrientation(copyToArrayBuffer(image)), UPRIGHT);
  });
}

test('an image in a format that the EXIF reader lacks is upright', async () => {
  const bmpHeader = Buffer.from('BM'.padEnd(54, '\0'));
  assert.deepEqual(
    await readOrientation(copyToArrayBuffer(bmpHeader)),
    UPRIGHT,
  );
});
