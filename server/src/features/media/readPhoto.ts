import {
  AppError,
  found,
  type FileReply,
  type PhotoSize,
} from '@pumpsetu/domain';
import {eq} from 'drizzle-orm';
import {onlyRow} from '../../db/queries';
import type {Context} from '../../http/context';
import {canSeeComplaint} from '../complaints/complaintAccess';
import {canSeeWarrantyDetails} from '../warranty/warrantyAccess';
import type {PhotoRecord} from './attachPhotos';
import {photoAttachments, photoContents, photos} from './media.tables';

async function canSeeRecord(
  context: Context,
  {kind, id}: PhotoRecord,
): Promise<boolean> {
  switch (kind) {
    case 'complaint':
      return canSeeComplaint(context, id);
    case 'warranty':
      return canSeeWarrantyDetails(context, id);
    case 'model':
      return true;
  }
}

/** An unattached photo is private to its author; an attached one has its records' access. */
async function canSeePhoto(
  context: Context,
  photo: typeof photos.$inferSelect,
): Promise<boolean> {
  const records = await context.db
    .select({kind: photoAttachments.kind, id: photoAttachments.recordId})
    .from(photoAttachments)
    .where(eq(photoAttachments.photoId, photo.id));
  if (records.length === 0) {
    return photo.authorId === context.user.id;
  }
  for (const record of records) {
    if (await canSeeRecord(context, record)) {
      return true;
    }
  }
  return false;
}

export async function readPhoto(
  context: Context,
  id: string,
  size: PhotoSize,
): Promise<FileReply> {
  const {db} = context;
  const [row] = await db.select().from(photos).where(eq(photos.id, id));
  const photo = found(row);
  if (!(await canSeePhoto(context, photo))) {
    throw new AppError('not_allowed');
  }
  const {bytes} = await onlyRow(
    db
      .select({bytes: photoContents[size]})
      .from(photoContents)
      .where(eq(photoContents.hash, photo.hash)),
  );
  return {name: 'photo.jpg', type: 'image/jpeg', bytes};
}
