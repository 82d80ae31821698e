import {readFileSync} from 'node:fs';
import {createRequire} from 'node:module';
import sharp from 'sharp';
import {prepareZXingModule, writeBarcode} from 'zxing-wasm/writer';

// Without `wasmBinary`, zxing-wasm downloads its module from a CDN.
const wasmPath = createRequire(import.meta.url).resolve(
  'zxing-wasm/writer/zxing_writer.wasm',
);
prepareZXingModule({
  overrides: {wasmBinary: new Uint8Array(readFileSync(wasmPath)).buffer},
});

/** A sharp pipeline of a single-colour image; the caller chooses the format. */
export function createImage(width = 64, height = 48, background = 'gray') {
  return sharp({create: {width, height, background, channels: 3}});
}

/** A PNG of a QR code that encodes `text`. */
export async function createQrImage(text: string): Promise<Buffer> {
  const {image} = await writeBarcode(text, {format: 'QRCode', scale: 8});
  return Buffer.from(await image!.arrayBuffer());
}
