import type { PhotoTag } from '@prepline/contract';
import { type RefObject, useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { CameraHandle } from '@/device/camera';
import type { DisplayedDetail } from '@/lib/displayedTypes';
import { findFirstMissingTag, isStandardTag } from '@/lib/photoTags';
import { createSerialQueue } from '@/lib/taskQueues';

import { useAppServices } from './useAppServices';
import { useFeedback } from './useFeedback';

interface Shot {
  photoId: string;
  tag: PhotoTag | null;
}

export interface VehicleCapture {
  selectedTag: PhotoTag | null;
  /** The tags of the vehicle's photos, including shots that are still being saved. */
  takenTags: (PhotoTag | null)[];
  isSaving: boolean;
  savedCount: number;
  selectTag(tag: PhotoTag | null): void;
  takeShot(): void;
}

export function useVehicleCapture(
  detail: DisplayedDetail,
  cameraRef: RefObject<CameraHandle | null>,
): VehicleCapture {
  const { t } = useTranslation();
  const { orderCommands, adapters } = useAppServices();
  const { showError } = useFeedback();
  const [tagChoice, setTagChoice] = useState<PhotoTag | null | 'first_missing'>('first_missing');
  const [unsavedShots, setUnsavedShots] = useState<Shot[]>([]);
  const [savedCount, setSavedCount] = useState(0);

  // The camera rejects overlapping captures, and a capture must not wait for earlier resizing.
  const [enqueueCapture] = useState(createSerialQueue);
  const [enqueueSave] = useState(createSerialQueue);

  const takenTags = [...detail.photos, ...unsavedShots].map(({ tag }) => tag);
  const selectedTag = tagChoice === 'first_missing' ? findFirstMissingTag(takenTags) : tagChoice;

  /** Resolves to null when the capture fails. */
  async function capturePicture(): Promise<string | null> {
    return (await cameraRef.current?.takePicture().catch(() => null)) ?? null;
  }

  async function saveShot({ photoId, tag }: Shot, sourceUri: string | null): Promise<void> {
    const { id: workOrderId, vehicle } = detail.order;
    if (sourceUri === null) throw new Error(`The camera returned no picture for photo ${photoId}`);

    await adapters.photoFiles.importPhoto(photoId, sourceUri);
    await orderCommands.addPhoto({ id: photoId, vehicle, workOrderId, tag });
    setSavedCount((count) => count + 1);
  }

  function takeShot(): void {
    const shot = { photoId: adapters.createId(), tag: selectedTag };
    const capture = enqueueCapture(capturePicture);

    adapters.haptics.notifySelection();
    setUnsavedShots((shots) => [...shots, shot]);
    // Damage, Other and no tag stay selected, because such photos usually come in a series.
    if (isStandardTag(shot.tag)) setTagChoice('first_missing');

    void enqueueSave(async () => {
      try {
        await saveShot(shot, await capture);
      } catch {
        showError(t('photos.camera.captureFailed'));
        await adapters.photoFiles.deletePhoto(shot.photoId);
      } finally {
        setUnsavedShots((shots) => shots.filter((other) => other !== shot));
      }
    });
  }

  return {
    selectedTag,
    takenTags,
    isSaving: unsavedShots.length > 0,
    savedCount,
    selectTag: setTagChoice,
    takeShot,
  };
}
