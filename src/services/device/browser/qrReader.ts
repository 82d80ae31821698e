import {prepareZXingModule, readBarcodes} from 'zxing-wasm/reader';
import wasmUrl from 'zxing-wasm/reader/zxing_reader.wasm';

/** The text of every QR code in the video's present frame. */
async function readFrame(video: HTMLVideoElement): Promise<string[]> {
  const {videoWidth: width, videoHeight: height} = video;
  const pen = new OffscreenCanvas(width, height).getContext('2d', {
    willReadFrequently: true,
  }) as OffscreenCanvasRenderingContext2D;
  pen.drawImage(video, 0, 0);
  const codes = await readBarcodes(pen.getImageData(0, 0, width, height), {
    formats: ['QRCode'],
  });
  return codes.map(code => code.text);
}

export async function loadQrReader(): Promise<typeof readFrame> {
  // Left alone, the library would fetch its WebAssembly from a CDN.
  await prepareZXingModule({
    overrides: {locateFile: () => wasmUrl},
    fireImmediately: true,
  });
  return readFrame;
}
