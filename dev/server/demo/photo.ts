import {mediaEndpoints} from '@pumpsetu/domain';
import sharp from 'sharp';
import type {DemoUser} from './demoUser';

const VANES = Array.from(
  {length: 7},
  (_, index) =>
    `<path d="M0 -42 Q70 -70 92 -128" transform="rotate(${(index * 360) / 7})"/>`,
).join('');

const IMPELLER_SVG = `
<svg xmlns="http://www.w3.org/2000/svg" width="640" height="480" viewBox="-320 -240 640 480">
  <rect x="-320" y="-240" width="640" height="480" fill="#cbbfa8"/>
  <circle cx="8" cy="10" r="172" fill="#a89c86"/>
  <circle r="170" fill="#8a6d3b" stroke="#5f4a26" stroke-width="8"/>
  <g fill="none" stroke="#c9a565" stroke-width="14" stroke-linecap="round">${VANES}</g>
  <circle r="44" fill="#5f4a26"/><circle r="22" fill="#cbbfa8"/>
  <path d="M172 20 l-46 14 l20 22 l-18 24 l24 10 l40 -20z" fill="#cbbfa8"/>
</svg>`;

/** Uploads a drawing of a chipped impeller and returns its URL. */
export async function uploadDemoPhoto(user: DemoUser): Promise<string> {
  const jpeg = await sharp(Buffer.from(IMPELLER_SVG)).jpeg().toBuffer();
  const formData = new FormData();
  formData.append('file', new Blob([jpeg]), 'impeller.jpg');
  const {url} = await user.callApi(mediaEndpoints.upload, {formData});
  return url;
}
