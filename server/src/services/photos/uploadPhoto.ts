import { getMediaUrl, type UploadedPhoto, type UploadPhotoInput } from '@prepline/contract';

import type { RequestContext, SessionUser } from '../../core/context';
import { ApiError } from '../../core/errors';
import { photos } from '../../models/photos';
import { runUserWrite, type DealerWrite } from '../dealerWrite';
import { resolveOccurredAt } from '../deviceTime';
import { recordEvent } from '../events';
import { markVehicleChanged } from '../revisions';
import { encodePhoto } from './encodePhoto';
import { deletePhotoFiles, writePhotoFiles } from './photoFiles';
import { resolvePhotoTarget } from './photoTarget';

interface UploadResult {
  id: string;
  /** The key of the files that the write stored a photo for, if any. */
  fileKey: string | null;
}

async function insertPhoto(
  write: DealerWrite,
  user: SessionUser,
  input: UploadPhotoInput,
  fileKey: string,
): Promise<UploadResult> {
  const { id, vehicleId, noteId, tag, sentAt } = input;
  const target = await resolvePhotoTarget(write.database, user, input);
  if (!target) return { id, fileKey: null };

  const { workOrderId, earliestTime } = target;
  const takenAt = resolveOccurredAt({ occurredAt: input.takenAt, sentAt }, earliestTime, write.now);

  await write.database
    .insert(photos)
    .values({ id, vehicleId, workOrderId, noteId, tag, fileKey, takenAt, authorId: user.id });
  await recordEvent(write, { vehicleId, workOrderId, type: 'photo', toValue: tag, at: takenAt });
  await markVehicleChanged(write, vehicleId);
  return { id, fileKey };
}

/** Writes the files before the row, so that a stored photo always has them. */
export async function uploadPhoto(
  context: RequestContext,
  input: UploadPhotoInput,
  filePath: string,
): Promise<UploadedPhoto> {
  const { database, user } = context;

  // This saves decoding a refused or repeated upload. The transaction checks again, under its lock.
  const target = await resolvePhotoTarget(database, user, input);
  if (!target) return { id: input.id, mediaUrl: getMediaUrl(input.id) };

  const fileKey = await writePhotoFiles(context, await encodePhoto(filePath));

  try {
    const result = await runUserWrite(context, (write) => insertPhoto(write, user, input, fileKey));
    if (result.fileKey !== fileKey) await deletePhotoFiles(context, fileKey);
    return { id: result.id, mediaUrl: getMediaUrl(result.id) };
  } catch (error) {
    // After any other error the commit may have succeeded, so the files stay for the clean-up job.
    if (error instanceof ApiError) await deletePhotoFiles(context, fileKey);
    throw error;
  }
}
