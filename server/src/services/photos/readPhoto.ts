import type { PhotoSize } from '@prepline/contract';
import { and, eq } from 'drizzle-orm';
import type { Readable } from 'node:stream';

import type { RequestContext } from '../../core/context';
import { createNotFoundError } from '../../core/errors';
import { photos } from '../../models/photos';
import { vehicles } from '../../models/vehicles';
import { getReadableVehicle } from '../scope';
import { getPhotoFileNames } from './fileNames';
import { reportStorageFailure } from './photoFiles';

export async function readPhoto(
  context: RequestContext,
  photoId: string,
  size: PhotoSize,
): Promise<Readable> {
  const { database, user, photoStore } = context;
  const [photo] = await database
    .select({ vehicleId: photos.vehicleId, fileKey: photos.fileKey })
    .from(photos)
    .innerJoin(vehicles, eq(vehicles.id, photos.vehicleId))
    .where(and(eq(photos.id, photoId), eq(vehicles.dealerId, user.dealerId)));

  if (!photo) throw createNotFoundError('Photo', photoId);
  await getReadableVehicle(database, user, photo.vehicleId);

  const content = await photoStore
    .readFile(getPhotoFileNames(photo.fileKey)[size])
    .catch((error: unknown) => Promise.reject(reportStorageFailure(context, error)));

  if (!content) throw createNotFoundError('The file of photo', photoId);
  return content;
}
