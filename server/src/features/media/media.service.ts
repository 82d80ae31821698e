import {photoUrlOf, type UploadedPhoto} from '@pumpsetu/domain';
import {createHash} from 'node:crypto';
import {onlyRow} from '../../db/queries';
import type {Context} from '../../http/context';
import {cleanPhoto} from './cleanPhoto';
import {photoContents, photos} from './media.tables';

/** One statement, so it needs no transaction and holds no connection while it draws. */
export async function storePhoto(
  {db, user, now}: Context,
  upload: Buffer,
): Promise<UploadedPhoto> {
  const sizes = await cleanPhoto(upload);
  const hash = createHash('sha256').update(sizes.full).digest('hex');
  const content = db.$with('content').as(
    db
      .insert(photoContents)
      .values({hash, ...sizes})
      .onConflictDoNothing(),
  );
  const {id} = await onlyRow(
    db
      .with(content)
      .insert(photos)
      .values({hash, authorId: user.id, createdAt: now})
      .returning({id: photos.id}),
  );
  return {id, url: photoUrlOf(id)};
}
