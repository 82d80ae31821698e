import {fieldError, type PhotoSize} from '@pumpsetu/domain';
import sharp from 'sharp';

const MAX_MEGAPIXELS = 25;
const LONGEST_SIDE: Record<PhotoSize, number> = {full: 2048, thumbnail: 320};

// How a JPEG, a PNG and a WebP begin, in hex. No other decoder, such as SVG's, sees an upload.
const SIGNATURE = /^(ffd8ff|89504e470d0a1a0a|52494646.{8}57454250)/;

// No picture is opened twice, so the cache would only hold memory.
sharp.cache(false);

function refuse(): never {
  throw fieldError('file', 'not_a_photo');
}

// sharp writes no metadata unless asked, which drops EXIF and its GPS position.
function redraw(picture: Buffer, size: PhotoSize): Promise<Buffer> {
  const side = LONGEST_SIDE[size];
  // Some cameras write harmless flaws, which the default of 'warning' refuses.
  return sharp(picture, {autoOrient: true, failOn: 'error'})
    .resize(side, side, {fit: 'inside', withoutEnlargement: true})
    .flatten({background: 'white'})
    .jpeg({quality: 75})
    .toBuffer();
}

/** An upload as upright JPEGs that hold nothing but its pixels. */
export async function cleanPhoto(
  upload: Buffer,
): Promise<Record<PhotoSize, Buffer>> {
  if (!SIGNATURE.test(upload.toString('hex', 0, 12))) {
    refuse();
  }
  // This reads only the header.
  const {width, height} = await sharp(upload, {limitInputPixels: false})
    .metadata()
    .catch(refuse);
  if (width * height > MAX_MEGAPIXELS * 1e6) {
    throw fieldError('file', 'too_many_pixels', {limit: MAX_MEGAPIXELS});
  }
  const full = await redraw(upload, 'full').catch(refuse);
  return {full, thumbnail: await redraw(full, 'thumbnail')};
}
