import {pgTable, primaryKey, text, uuid} from 'drizzle-orm/pg-core';
import {bytes, id, instant} from '../../db/columns';
import {users} from '../users/users.tables';

/** One row for each different picture, however often it is uploaded. */
export const photoContents = pgTable('photo_contents', {
  hash: text().primaryKey(),
  full: bytes().notNull(),
  thumbnail: bytes().notNull(),
});

/** One row for each upload, so that equal pictures never share their readers. */
export const photos = pgTable('photos', {
  id: id(),
  hash: text()
    .notNull()
    .references(() => photoContents.hash),
  authorId: uuid()
    .notNull()
    .references(() => users.id),
  createdAt: instant().notNull(),
});

export const photoAttachments = pgTable(
  'photo_attachments',
  {
    photoId: uuid()
      .notNull()
      .references(() => photos.id),
    kind: text().$type<'complaint' | 'warranty' | 'model'>().notNull(),
    recordId: uuid().notNull(),
  },
  table => [primaryKey({columns: [table.photoId, table.recordId]})],
);
