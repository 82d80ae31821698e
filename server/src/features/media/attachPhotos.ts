import {fieldError, photoIdOf} from '@pumpsetu/domain';
import {and, eq, inArray, isNotNull, or} from 'drizzle-orm';
import type {Context} from '../../http/context';
import {photoAttachments, photos} from './media.tables';

export interface PhotoRecord {
  kind: typeof photoAttachments.$inferSelect.kind;
  id: string;
}

/**
 * Opens photos to whoever may see the record. It takes only the user's own
 * uploads and those that it has already, or anyone could claim a stranger's.
 */
export async function attachPhotos(
  {db, user}: Context,
  urls: readonly string[],
  record: PhotoRecord,
  fieldName: string,
): Promise<void> {
  const wanted = [...new Set(urls)];
  if (wanted.length === 0) {
    return;
  }
  const allowed = await db
    .select({photoId: photos.id})
    .from(photos)
    .leftJoin(
      photoAttachments,
      and(
        eq(photoAttachments.photoId, photos.id),
        eq(photoAttachments.recordId, record.id),
      ),
    )
    .where(
      and(
        inArray(
          photos.id,
          wanted.flatMap(url => photoIdOf(url) ?? []),
        ),
        or(eq(photos.authorId, user.id), isNotNull(photoAttachments.photoId)),
      ),
    );
  if (allowed.length < wanted.length) {
    throw fieldError(fieldName, 'unknown_photo');
  }
  await db
    .insert(photoAttachments)
    .values(
      allowed.map(({photoId}) => ({
        photoId,
        kind: record.kind,
        recordId: record.id,
      })),
    )
    .onConflictDoNothing();
}
