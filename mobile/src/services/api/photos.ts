import type { UploadedPhoto, UploadPhotoInput } from '@prepline/contract';

import type { PhotoFiles } from '@/device/photoFiles';
import { RequestError } from '@/lib/requestError';

import type { SendRequest } from './httpClient';

export interface PhotosApi {
  /** Uploads the file that `PhotoFiles` holds under `input.id`. */
  uploadPhoto(
    input: UploadPhotoInput,
    idempotencyKey: string,
    onUploadProgress: (progress: number) => void,
  ): Promise<UploadedPhoto>;
}

export function createPhotosApi(sendRequest: SendRequest, photoFiles: PhotoFiles): PhotosApi {
  return {
    async uploadPhoto(input, idempotencyKey, onUploadProgress) {
      // Android reports a missing file as a network error, which would be retried in vain.
      if (!(await photoFiles.hasPhoto(input.id))) {
        throw new RequestError('photo_missing', `PhotoFiles has no photo with id ${input.id}`);
      }

      const body = new FormData();
      for (const [name, value] of Object.entries(input)) {
        if (value !== undefined) body.append(name, value);
      }
      await photoFiles.appendUploadPart(body, input.id);

      return sendRequest('POST', '/photos', { body, idempotencyKey, onUploadProgress });
    },
  };
}
