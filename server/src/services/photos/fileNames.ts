import type { PhotoSize } from '@prepline/contract';

/** Returns the name of each of a photo's files in the `PhotoStore`. */
export function getPhotoFileNames(fileKey: string): Record<PhotoSize, string> {
  return { full: `${fileKey}.jpg`, thumbnail: `${fileKey}.thumbnail.jpg` };
}
