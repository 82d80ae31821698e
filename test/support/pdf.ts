import {PDFiumLibrary} from '@hyzyla/pdfium';
import {readFileSync} from 'node:fs';
import {createRequire} from 'node:module';
import sharp from 'sharp';
import {prepareZXingModule, readBarcodes} from 'zxing-wasm/reader';

const PIXELS_PER_MM = 8;
const POINTS_PER_MM = 72 / 25.4;

// Without `wasmBinary`, zxing-wasm downloads its module from a CDN.
const wasmPath = createRequire(import.meta.url).resolve(
  'zxing-wasm/reader/zxing_reader.wasm',
);
prepareZXingModule({
  overrides: {wasmBinary: new Uint8Array(readFileSync(wasmPath)).buffer},
});

const pdfium = PDFiumLibrary.init();

/** Returns the text of each page, with whitespace collapsed to single spaces. */
export async function extractPageTexts(pdf: Buffer): Promise<string[]> {
  const document = await (await pdfium).loadDocument(pdf);
  const pageTexts = Array.from(document.pages(), page =>
    page.getText().replace(/\s+/g, ' '),
  );
  document.destroy();
  return pageTexts;
}

export async function extractText(pdf: Buffer): Promise<string> {
  return (await extractPageTexts(pdf)).join(' ');
}

/** Returns a PNG of the first page. */
export async function rasterizeFirstPage(pdf: Buffer): Promise<Buffer> {
  const document = await (await pdfium).loadDocument(pdf);
  const {data, width, height} = await document
    .getPage(0)
    .render({scale: PIXELS_PER_MM / POINTS_PER_MM, render: 'bitmap'});
  document.destroy();
  return sharp(data, {raw: {width, height, channels: 4}})
    .png()
    .toBuffer();
}

/** Crops one label out of `sheetImage` along the die cuts of Avery L7159. */
export function cropLabel(
  sheetImage: Buffer,
  rowIndex: number,
  columnIndex: number,
): Promise<Buffer> {
  const toPixels = (millimetres: number) =>
    Math.round(millimetres * PIXELS_PER_MM);
  return sharp(sheetImage)
    .extract({
      left: toPixels(7.25 + columnIndex * 66),
      top: toPixels(12.9 + rowIndex * 33.9),
      width: toPixels(63.5),
      height: toPixels(33.9),
    })
    .toBuffer();
}

export async function decodeQrCodes(image: Buffer): Promise<string[]> {
  const barcodes = await readBarcodes(image, {formats: ['QRCode']});
  return barcodes.map(barcode => barcode.text);
}
