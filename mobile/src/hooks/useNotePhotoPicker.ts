import { useEffect, useState } from 'react';
import { Keyboard } from 'react-native';

import { useAppServices } from './useAppServices';
import { useNoteDrafts } from './useNoteDrafts';

export type PickFailure = 'camera_denied' | 'picker_failed' | 'import_failed';

export interface NotePhotoPicker {
  /** How many picked photos are still being resized. */
  importingCount: number;
  failure: PickFailure | null;
  takePhoto(): Promise<void>;
  pickFromLibrary(maxCount: number): Promise<void>;
}

export function useNotePhotoPicker(
  orderId: string,
  onPhotoImported: (photoId: string) => Promise<void>,
): NotePhotoPicker {
  const { camera, photoPicker, lifecycle } = useAppServices().adapters;
  const drafts = useNoteDrafts();
  const [importingCount, setImportingCount] = useState(0);
  const [failure, setFailure] = useState<PickFailure | null>(null);

  useEffect(() => {
    if (failure !== 'camera_denied') return;

    return lifecycle.onChange(async (isForeground) => {
      if (isForeground && (await camera.getPermission()) === 'granted') setFailure(null);
    });
  }, [failure, camera, lifecycle]);

  async function importPhotos(uris: string[]): Promise<void> {
    setImportingCount((count) => count + uris.length);

    // One at a time: a decoded 12-megapixel image takes 48 MB of memory.
    for (const uri of uris) {
      await drafts.importPhoto(uri).then(onPhotoImported, () => setFailure('import_failed'));
      setImportingCount((count) => count - 1);
    }
  }

  async function addPhotos(pick: () => Promise<string[]>): Promise<void> {
    // The keyboard would otherwise return with the app and cover the picked photos.
    Keyboard.dismiss();
    setFailure(null);

    await drafts.runPicker(orderId, pick).then(importPhotos, () => setFailure('picker_failed'));
  }

  return {
    importingCount,
    failure,
    pickFromLibrary: (maxCount) => addPhotos(() => photoPicker.pickFromLibrary(maxCount)),

    async takePhoto() {
      // On iOS, the picker rejects without prompting.
      if ((await camera.requestPermission()) === 'granted')
        await addPhotos(photoPicker.captureWithCamera);
      else setFailure('camera_denied');
    },
  };
}
