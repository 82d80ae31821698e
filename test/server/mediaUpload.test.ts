import assert from 'node:assert/strict';
import {after, test} from 'node:test';
import sharp from 'sharp';
import {photoContents} from '../../server/src/features/media/media.tables';
import {ok, refused} from '../support/caller';
import {createImage} from '../support/images';
import {startTestServer} from '../support/testServer';

const MAX_BYTES = 5 * 2 ** 20;

const server = await startTestServer();
after(() => server.stop());
const author = await server.createUser('customer');

function uploadFile(bytes: Uint8Array | string) {
  return author.upload('/media', bytes, 'photo.jpg');
}

async function uploadAndDownload(
  bytes: Buffer,
  size = 'full',
): Promise<Buffer> {
  const {url} = await ok(uploadFile(bytes));
  return ok(author.get(`${url}?size=${size}`));
}

async function getDimensions(image: Buffer) {
  const {width, height} = await sharp(image).metadata();
  return {width, height};
}

/** Decoders ignore the zero padding after a JPEG's end marker. */
async function createJpegOfSize(byteCount: number) {
  return Buffer.concat([await createImage().jpeg().toBuffer()], byteCount);
}

test('an upload requires a sign-in', async () => {
  const jpeg = await createImage().jpeg().toBuffer();
  await refused(
    server.anonymous.upload('/media', jpeg, 'photo.jpg'),
    401,
    'not_signed_in',
  );
});

test('a file of exactly 5 MB is accepted', async () => {
  const {id, url} = await ok(uploadFile(await createJpegOfSize(MAX_BYTES)));
  assert.equal(url, `/media/${id}`);
});

test('a file one byte over 5 MB is rejected', async () => {
  await refused(
    uploadFile(await createJpegOfSize(MAX_BYTES + 1)),
    413,
    'file_too_large',
  );
});

test('a small file of more than 25 megapixels is rejected', async () => {
  const png = await createImage(5001, 5000).png().toBuffer();
  await refused(uploadFile(png), 413, 'too_many_pixels');
});

test('a JSON body is rejected', async () => {
  await refused(
    author.post('/media', {file: 'photo'}),
    400,
    'malformed_request',
  );
});

for (const format of ['jpeg', 'png', 'webp'] as const) {
  test(`a ${format} upload is stored as a JPEG`, async () => {
    const stored = await uploadAndDownload(
      await createImage().toFormat(format).toBuffer(),
    );
    assert.equal((await sharp(stored).metadata()).format, 'jpeg');
  });
}

const INVALID_FILES = {
  'an empty file': '',
  'an HTML page': '<html><body>Bill</body></html>',
  'an SVG': '<svg xmlns="http://www.w3.org/2000/svg" width="9" height="9"/>',
  'a GIF': await createImage().gif().toBuffer(),
  'a JPEG signature without an image': Buffer.from('ffd8ffe000000000', 'hex'),
  'a truncated JPEG': (await createImage(800, 600).jpeg().toBuffer()).subarray(
    0,
    1000,
  ),
};

for (const [description, bytes] of Object.entries(INVALID_FILES)) {
  test(`${description} named photo.jpg is rejected`, async () => {
    await refused(uploadFile(bytes), 422, 'not_a_photo');
  });
}

test('EXIF metadata, including the GPS position, is stripped', async () => {
  const original = await createImage()
    .withExif({IFD3: {GPSLatitudeRef: 'N', GPSLatitude: '22/1 18/1 0/1'}})
    .jpeg()
    .toBuffer();
  assert.ok((await sharp(original).metadata()).exif);

  const stored = await uploadAndDownload(original);

  assert.equal((await sharp(stored).metadata()).exif, undefined);
});

test('the EXIF orientation is applied to the pixels', async () => {
  // Orientation 6 rotates 90° clockwise, which moves the black left half to the top.
  const original = await createImage(40, 40, 'white')
    .extend({left: 40, background: 'black'})
    .withMetadata({orientation: 6})
    .jpeg()
    .toBuffer();

  const stored = await uploadAndDownload(original);

  assert.deepEqual(await getDimensions(stored), {width: 40, height: 80});
  const pixels = await sharp(stored).greyscale().threshold().raw().toBuffer();
  assert.deepEqual(
    {topRight: pixels[39], bottomRight: pixels.at(-1)},
    {topRight: 0, bottomRight: 255},
  );
});

test('a photo is scaled down to 2048 pixels on its longest side', async () => {
  const stored = await uploadAndDownload(
    await createImage(3000, 1500).jpeg().toBuffer(),
  );
  assert.deepEqual(await getDimensions(stored), {width: 2048, height: 1024});
});

test('a thumbnail has 320 pixels on its longest side', async () => {
  const original = await createImage(1200, 1600).jpeg().toBuffer();
  const thumbnail = await uploadAndDownload(original, 'thumbnail');
  assert.deepEqual(await getDimensions(thumbnail), {width: 240, height: 320});
});

test('concurrent uploads of one image store its content once', async () => {
  const jpeg = await createImage(64, 48, 'teal').jpeg().toBuffer();
  const rowCountBefore = await server.db.$count(photoContents);

  await Promise.all([
    ok(uploadFile(jpeg)),
    ok(uploadFile(jpeg)),
    ok(uploadFile(jpeg)),
  ]);

  assert.equal(await server.db.$count(photoContents), rowCountBefore + 1);
});
