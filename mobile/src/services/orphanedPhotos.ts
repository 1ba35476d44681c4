import type { DeviceAdapters } from '@/device/adapters';

const DRAFT_KEY = /^user:[^:]+:draft:/;

/**
 * Deletes the photo files that no user's draft or outbox refers to. The app leaves one behind when
 * it is killed between importing a photo and recording it, so call this only before any import.
 */
export async function deleteOrphanedPhotos({
  storage,
  photoFiles,
}: Pick<DeviceAdapters, 'storage' | 'photoFiles'>): Promise<void> {
  const photoIds = await photoFiles.listPhotoIds();
  if (photoIds.length === 0) return;

  // Read the drafts before the outbox keys. The reverse order misses a note posted in between.
  const draftKeys = (await storage.getAllKeys()).filter((key) => DRAFT_KEY.test(key));
  const draftTexts = await Promise.all(draftKeys.map((key) => storage.getItem(key)));
  // The key of an outbox item contains the ID of its photo.
  const references = [...draftTexts, ...(await storage.getAllKeys())].join();

  for (const photoId of photoIds) {
    if (!references.includes(photoId)) await photoFiles.deletePhoto(photoId);
  }
}
