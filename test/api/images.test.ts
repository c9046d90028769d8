import { randomUUID } from 'node:crypto';
import { crc32 } from 'node:zlib';
import { LIMITS } from '@bendline/core/limits';
import sharp from 'sharp';
import { describe, expect, test } from 'vitest';
import { startSharedBackend } from '../support/shared-backend';
import { listMediaFiles } from '../support/stored-data';
import { createJpeg, uploadImage } from '../support/test-images';
import { createRider } from '../support/test-rider';

const backend = await startSharedBackend();
const rider = await createRider(backend);
const stranger = await createRider(backend);
const jpeg = await createJpeg();

async function downloadImage({ id }: { id: string }, size?: string) {
  const response = await rider.api.sendRequest('getImage', { params: { id }, query: { size } });
  return sharp(Buffer.from(await response.arrayBuffer()));
}

describe('encoding', () => {
  test('turns the image upright', async () => {
    const rotatedJpeg = await sharp(jpeg).withMetadata({ orientation: 6 }).toBuffer();
    expect(await uploadImage(rider, rotatedJpeg)).toMatchObject({ width: 48, height: 64 });
  });

  test('strips EXIF and XMP metadata', async () => {
    const taggedJpeg = await sharp(jpeg)
      .withExif({ IFD3: { GPSLatitudeRef: 'N', GPSLatitude: '46/1 30/1 0/1' } })
      .withXmp('<x:xmpmeta xmlns:x="adobe:ns:meta/"/>')
      .toBuffer();
    const { exif, xmp } = await (await downloadImage(await uploadImage(rider, taggedJpeg))).metadata();
    expect([exif, xmp]).toEqual([undefined, undefined]);
  });

  test('serves three sizes of at most 2048 px', async () => {
    const image = await uploadImage(rider, await createJpeg({ width: 3000, height: 1500 }));
    const getWidth = async (size: string) => (await (await downloadImage(image, size)).metadata()).width;
    expect(await Promise.all(['thumbnail', 'card', 'full'].map(getWidth))).toEqual([480, 1200, 2048]);
  });

  test('fills transparency with white', async () => {
    const png = await sharp(jpeg).ensureAlpha(0).png().toBuffer();
    const { channels } = await (await downloadImage(await uploadImage(rider, png))).stats();
    expect(channels.map(({ min }) => min)).toEqual([255, 255, 255]);
  });

  test.each([
    ['a CMYK JPEG', sharp(jpeg).toColourspace('cmyk').jpeg()],
    ['a 16-bit PNG', sharp(jpeg).toColourspace('rgb16').png()],
    ['a greyscale PNG', sharp(jpeg).toColourspace('b-w').png()],
  ])('accepts %s', async (_description, source) => {
    expect(await uploadImage(rider, await source.toBuffer())).toMatchObject({ width: 64, height: 48 });
  });
});

describe('rejected files', () => {
  test.each([
    ['an SVG', () => Buffer.from('<svg xmlns="http://www.w3.org/2000/svg" width="9" height="9"/>')],
    ['a WebP', () => sharp(jpeg).webp().toBuffer()],
    ['an empty file', () => Buffer.alloc(0)],
    ['a truncated JPEG', async () => (await createJpeg({ width: 900, height: 900 })).subarray(0, 1500)],
  ])('rejects %s', async (_description, createFile) => {
    await expect(uploadImage(rider, await createFile())).rejects.toThrow('returned 400');
  });

  test('accepts 10 MB and rejects one byte more', async () => {
    expect(await uploadImage(rider, Buffer.concat([jpeg], LIMITS.imageBytes))).toHaveProperty('url');
    await expect(uploadImage(rider, Buffer.concat([jpeg], LIMITS.imageBytes + 1))).rejects.toThrow(
      'at most 10 MB',
    );
  });

  test('rejects huge dimensions from the header alone', async () => {
    const png = await sharp(jpeg).png().toBuffer();
    // Overwrites the width, height and checksum of the IHDR chunk.
    png.writeUInt32BE(60_000, 16);
    png.writeUInt32BE(60_000, 20);
    png.writeUInt32BE(crc32(png.subarray(12, 29)), 29);
    await expect(uploadImage(rider, png)).rejects.toThrow('at most 50 megapixels');
  });
});

describe('repeated ids', () => {
  test('concurrent uploads of different files all return the stored one', async () => {
    const body = { id: randomUUID() };
    const files = await Promise.all([10, 20, 30, 40].map((width) => createJpeg({ width })));
    const images = await Promise.all(files.map((file) => rider.api.uploadImage({ body, file })));
    const { width } = await (await downloadImage(body)).metadata();
    expect(images.map((image) => image.width)).toEqual([width, width, width, width]);
  });

  test('a repeated upload adds no file', async () => {
    const { id } = await uploadImage(rider);
    const filesBefore = await listMediaFiles(backend);
    await rider.api.uploadImage({ body: { id }, file: jpeg });
    expect(await listMediaFiles(backend)).toEqual(filesBefore);
  });

  test('the server chooses an id if none is sent', async () => {
    const image = await rider.api.uploadImage({ body: {}, file: jpeg });
    expect(image.url).toBe(`/images/${image.id}`);
  });
});

describe('downloads', () => {
  test('an unattached upload is private', async () => {
    const image = await uploadImage(rider);
    expect((await stranger.api.sendRequest('getImage', { params: image })).status).toBe(404);
  });

  test('are cached privately for each token', async () => {
    const { headers } = await rider.api.sendRequest('getImage', { params: await uploadImage(rider) });
    expect(headers.get('Cache-Control')).toMatch(/^private, max-age=/);
    expect(headers.get('Vary')).toBe('Authorization');
  });
});
