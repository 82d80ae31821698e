import * as v from 'valibot';
import {IdParams, type Endpoints} from '../../http/endpoint';
import * as field from '../../input/field';
import {packProblem} from '../../input/problems';

const MEDIA_PATH = '/media';
const MAX_PHOTO_BYTES = 5 * 2 ** 20;

const PHOTO_SIZES = ['full', 'thumbnail'] as const;
export type PhotoSize = (typeof PHOTO_SIZES)[number];

export function photoUrlOf(id: string): string {
  return `${MEDIA_PATH}/${id}`;
}

/** Undefined for a url that `POST /media` cannot have given. */
export function photoIdOf(url: string): string | undefined {
  const id = v.safeParse(field.id, url.slice(MEDIA_PATH.length + 1));
  return id.success && url === photoUrlOf(id.output) ? id.output : undefined;
}

/** A record's field that holds an uploaded photo. */
export const PhotoUrl = v.pipe(
  v.string(),
  v.check(url => photoIdOf(url) !== undefined, packProblem('unknown_photo')),
);

/** Accepts at most `maxCount` photo URLs and removes duplicates. Defaults to []. */
export function createPhotoListSchema(
  maxCount: number,
): v.OptionalSchema<v.GenericSchema<string[]>, []> {
  const distinct = v.transform((urls: string[]) => [...new Set(urls)]);
  return v.optional(
    v.pipe(v.array(PhotoUrl), v.maxLength(maxCount), distinct),
    [],
  );
}

const UploadedPhoto = v.object({id: v.string(), url: v.string()});
export type UploadedPhoto = v.InferOutput<typeof UploadedPhoto>;

export const mediaEndpoints = {
  upload: {
    method: 'POST',
    path: MEDIA_PATH,
    summary: 'Upload a JPEG, PNG or WebP photo of at most 5 MB',
    access: 'signedIn',
    upload: {maxBytes: MAX_PHOTO_BYTES},
    response: UploadedPhoto,
  },
  get: {
    method: 'GET',
    path: `${MEDIA_PATH}/:id`,
    summary: 'Read a photo of a record that you may see',
    access: 'signedIn',
    params: IdParams,
    query: v.object({size: v.optional(v.picklist(PHOTO_SIZES), 'full')}),
    response: 'file',
  },
} as const satisfies Endpoints;
