import { PHOTO_SIZES } from '@prepline/contract';
import { randomUUID } from 'node:crypto';

import type { ServerContext } from '../../core/context';
import { ApiError } from '../../core/errors';
import type { EncodedPhoto } from './encodePhoto';
import { getPhotoFileNames } from './fileNames';

const STORAGE_RETRY_SECONDS = 30;

/** Logs `cause`, and returns an error that tells the phone to keep its photo and try again. */
export function reportStorageFailure({ logger }: ServerContext, cause: unknown): ApiError {
  logger.error({ err: cause }, 'Photo storage failed');
  return new ApiError('unavailable', 'Photo storage is unavailable', {
    retryAfterSeconds: STORAGE_RETRY_SECONDS,
  });
}

/** Never rejects: the clean-up job deletes any file that no photo refers to. */
export async function deletePhotoFiles(context: ServerContext, fileKey: string): Promise<void> {
  for (const name of Object.values(getPhotoFileNames(fileKey))) {
    await context.photoStore
      .deleteFile(name)
      .catch((error: unknown) => context.logger.warn({ err: error }, `Cannot delete ${name}`));
  }
}

/** Resolves to a new file key once every size is on durable storage. */
export async function writePhotoFiles(
  context: ServerContext,
  photo: EncodedPhoto,
): Promise<string> {
  const fileKey = randomUUID();
  const fileNames = getPhotoFileNames(fileKey);

  try {
    for (const size of PHOTO_SIZES) {
      await context.photoStore.writeFile(fileNames[size], photo[size]);
    }
    return fileKey;
  } catch (error) {
    await deletePhotoFiles(context, fileKey);
    throw reportStorageFailure(context, error);
  }
}
