import type { Database } from '../database/tables';

export interface PhotoReference {
  id: string;
  incidentId: string;
}

/** Null while the declared photo has not arrived; undefined when it is not declared. */
export async function findPhotoContent(
  database: Database,
  photo: PhotoReference,
): Promise<Buffer | null | undefined> {
  const row = await database
    .selectFrom('incidentPhotos')
    .select('content')
    .where(({ and }) => and(photo))
    .executeTakeFirst();
  return row?.content;
}

/** Returns false, and changes nothing, unless the photo is declared and still pending. */
export async function storePendingPhoto(
  database: Database,
  photo: PhotoReference,
  upload: { content: Buffer; uploadedAt: string },
): Promise<boolean> {
  const { numUpdatedRows } = await database
    .updateTable('incidentPhotos')
    .set(upload)
    .where(({ and }) => and(photo))
    .where('uploadedAt', 'is', null)
    .executeTakeFirst();
  return numUpdatedRows > 0;
}

export async function deletePendingPhoto(database: Database, photo: PhotoReference): Promise<void> {
  await database
    .deleteFrom('incidentPhotos')
    .where(({ and }) => and(photo))
    .where('uploadedAt', 'is', null)
    .execute();
}
