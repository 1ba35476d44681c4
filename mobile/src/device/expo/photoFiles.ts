import { PHOTO_JPEG_QUALITY, PHOTO_LONG_EDGE_PIXELS } from '@prepline/contract';
import { Directory, File, Paths } from 'expo-file-system';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';

import type { PhotoFiles } from '../photoFiles';

const EXTENSION = '.jpg';

function getPhotoDirectory(): Directory {
  return new Directory(Paths.document, 'photos');
}

function getPhotoFile(photoId: string): File {
  return new File(getPhotoDirectory(), photoId + EXTENSION);
}

function deleteFile(file: File): void {
  if (file.exists) file.delete();
}

/** Resolves to the URI of a JPEG in the cache directory. The source may be HEIC or rotated by EXIF. */
async function encodeJpeg(sourceUri: string): Promise<string> {
  const context = ImageManipulator.manipulate(sourceUri);
  let image;

  try {
    // Only the rendered image has the dimensions that result from the EXIF orientation.
    image = await context.renderAsync();

    // `resize` enlarges a small image, and distorts one when it receives both dimensions.
    if (Math.max(image.width, image.height) > PHOTO_LONG_EDGE_PIXELS) {
      const longEdge = image.width >= image.height ? 'width' : 'height';
      image.release();
      image = await context.resize({ [longEdge]: PHOTO_LONG_EDGE_PIXELS }).renderAsync();
    }

    const result = await image.saveAsync({ format: SaveFormat.JPEG, compress: PHOTO_JPEG_QUALITY });
    return result.uri;
  } finally {
    image?.release();
    context.release();
  }
}

export const photoFiles: PhotoFiles = {
  async importPhoto(photoId, sourceUri) {
    const encodedFile = new File(await encodeJpeg(sourceUri));

    getPhotoDirectory().create({ idempotent: true });
    await encodedFile.move(getPhotoFile(photoId), { overwrite: true });

    // The full-size copy from the camera or the picker would stay readable after sign-out.
    if (sourceUri.startsWith(Paths.cache.uri)) deleteFile(new File(sourceUri));
  },

  getUri: async (photoId) => getPhotoFile(photoId).uri,

  hasPhoto: async (photoId) => getPhotoFile(photoId).exists,

  deletePhoto: async (photoId) => deleteFile(getPhotoFile(photoId)),

  async listPhotoIds() {
    const directory = getPhotoDirectory();
    if (!directory.exists) return [];

    return directory.list().map((file) => file.name.replace(EXTENSION, ''));
  },

  async appendUploadPart(formData, photoId) {
    const { uri, name } = getPhotoFile(photoId);

    // React Native streams the file that such a part names. The DOM types allow only a Blob.
    formData.append('file', { uri, name, type: 'image/jpeg' } as unknown as Blob);
  },
};
