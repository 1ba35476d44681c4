import { PHOTO_JPEG_QUALITY, PHOTO_LONG_EDGE_PIXELS } from '@prepline/contract';
import { createStore, del, get, keys, set } from 'idb-keyval';

import type { PhotoFiles } from '@/device/photoFiles';

const store = createStore('prepline', 'photos');
const objectUrls = new Map<string, string>();

async function encodeJpeg(sourceUri: string): Promise<Blob> {
  const image = new Image();
  image.src = sourceUri;
  await image.decode();

  const scale = Math.min(1, PHOTO_LONG_EDGE_PIXELS / Math.max(image.width, image.height));
  const canvas = new OffscreenCanvas(
    Math.round(image.width * scale),
    Math.round(image.height * scale),
  );
  canvas.getContext('2d')?.drawImage(image, 0, 0, canvas.width, canvas.height);

  return canvas.convertToBlob({ type: 'image/jpeg', quality: PHOTO_JPEG_QUALITY });
}

async function readPhoto(photoId: string): Promise<Blob> {
  const photo = await get<Blob>(photoId, store);

  if (!photo) throw new Error(`Photo ${photoId} does not exist`);
  return photo;
}

export const photoFiles: PhotoFiles = {
  importPhoto: async (photoId, sourceUri) => set(photoId, await encodeJpeg(sourceUri), store),

  async getUri(photoId) {
    const objectUrl = objectUrls.get(photoId) ?? URL.createObjectURL(await readPhoto(photoId));
    objectUrls.set(photoId, objectUrl);
    return objectUrl;
  },

  hasPhoto: async (photoId) => (await get(photoId, store)) !== undefined,
  deletePhoto: (photoId) => del(photoId, store),
  listPhotoIds: () => keys<string>(store),

  async appendUploadPart(formData, photoId) {
    formData.append('file', await readPhoto(photoId), `${photoId}.jpg`);
  },
};
