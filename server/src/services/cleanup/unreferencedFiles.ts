import { isBefore, subHours } from 'date-fns';
import { inArray } from 'drizzle-orm';

import type { ServerContext } from '../../core/context';
import { dealers } from '../../models/dealers';
import { photos } from '../../models/photos';

// An upload writes its files before its row, so a new file may be about to get a reference.
const MIN_FILE_AGE_HOURS = 24;
const BATCH_SIZE = 500;
// Also matches the temporary file of an interrupted write. Other names are not the server's.
const FILE_KEY_PATTERN = /^[0-9a-f]{8}(-[0-9a-f]{4}){3}-[0-9a-f]{12}(?=\.)/;

interface PhotoFile {
  name: string;
  fileKey: string;
}

async function deleteUnreferenced(context: ServerContext, files: PhotoFile[]): Promise<void> {
  const fileKeys = files.map(({ fileKey }) => fileKey);
  const rows = await context.database
    .select({ fileKey: photos.fileKey })
    .from(photos)
    .where(inArray(photos.fileKey, fileKeys));
  const referencedKeys = new Set(rows.map(({ fileKey }) => fileKey));

  for (const { name, fileKey } of files) {
    if (!referencedKeys.has(fileKey)) await context.photoStore.deleteFile(name);
  }
}

export async function deleteUnreferencedFiles(context: ServerContext): Promise<void> {
  // A server that starts before its database is restored must not delete every photo.
  if ((await context.database.$count(dealers)) === 0) return;

  const cutoffTime = subHours(context.clock.getTime(), MIN_FILE_AGE_HOURS);
  let batch: PhotoFile[] = [];

  for await (const { name, modifiedAt } of context.photoStore.listFiles()) {
    const fileKey = FILE_KEY_PATTERN.exec(name)?.[0];
    if (fileKey && isBefore(modifiedAt, cutoffTime)) batch.push({ name, fileKey });

    if (batch.length === BATCH_SIZE) {
      await deleteUnreferenced(context, batch);
      batch = [];
    }
  }
  await deleteUnreferenced(context, batch);
}
