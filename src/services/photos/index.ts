import * as v from 'valibot';
import {mediaApi} from '../api/endpoints/media.api';
import type {CallOptions} from '../api/transport';
import {LocalFile} from '../device/localFile';
import {services} from '../services';

/** A photo in a form: the url of an uploaded one, or a file that is still on the device. */
export const FormPhoto = v.union([v.string(), LocalFile]);
export type FormPhoto = v.InferOutput<typeof FormPhoto>;

/** Gives the photo's url, uploading it unless it has one. */
export async function uploadPhoto(
  photo: FormPhoto,
  options?: CallOptions,
): Promise<string> {
  if (typeof photo === 'string') {
    return photo;
  }
  const file = await services().files.toFormFile(photo);
  return (await mediaApi.upload({file, ...options})).url;
}
