import {mkdtemp, rm, writeFile} from 'node:fs/promises';
import {tmpdir} from 'node:os';
import {join} from 'node:path';
import sharp from 'sharp';
import {chromiumLaunchOptions} from '../../support/chromium';
import {createImage} from '../../support/images';
import {test as base} from './fixtures';

const WIDTH = 1280;
const HEIGHT = 720;
const NEUTRAL_CHROMA = 128;

/** Encodes `image`, fitted to the frame, as a greyscale Y4M video of one frame. */
async function convertImageToVideo(image: Buffer): Promise<Buffer> {
  const header = `YUV4MPEG2 W${WIDTH} H${HEIGHT} F10:1 Ip A1:1 C420jpeg\nFRAME\n`;
  const luma = await sharp(image)
    .flatten({background: 'white'})
    .resize(WIDTH, HEIGHT, {
      fit: 'contain',
      withoutEnlargement: true,
      background: 'gray',
    })
    .greyscale()
    .raw()
    .toBuffer();
  const chroma = Buffer.alloc((WIDTH * HEIGHT) / 2, NEUTRAL_CHROMA);
  return Buffer.concat([Buffer.from(header), luma, chroma]);
}

interface FakeCamera {
  /** Takes any format that sharp reads. Works before and during a capture. */
  showImage(image: Buffer): Promise<void>;
}

/** Runs Chromium with a fake video device. Using the `camera` fixture grants the permission. */
export const test = base.extend<{camera: FakeCamera}, {videoPath: string}>({
  videoPath: [
    async ({}, provide) => {
      const directory = await mkdtemp(join(tmpdir(), 'pumpsetu-camera-'));
      const videoPath = join(directory, 'camera.y4m');
      const blankImage = await createImage().png().toBuffer();
      await writeFile(videoPath, await convertImageToVideo(blankImage));
      await provide(videoPath);
      await rm(directory, {recursive: true});
    },
    {scope: 'worker'},
  ],

  launchOptions: ({videoPath}, provide) =>
    provide(
      chromiumLaunchOptions([
        '--use-fake-device-for-media-stream',
        `--use-file-for-fake-video-capture=${videoPath}`,
        '--deny-permission-prompts',
      ]),
    ),

  camera: async ({context, videoPath}, provide) => {
    async function showImage(image: Buffer): Promise<void> {
      // Chromium rereads the open file for every frame, so it must not be truncated.
      await writeFile(videoPath, await convertImageToVideo(image), {
        flag: 'r+',
      });
    }
    await showImage(await createImage().png().toBuffer());
    await context.grantPermissions(['camera']);
    await provide({showImage});
  },
});
