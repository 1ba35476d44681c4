import type { Photo } from '@prepline/contract';
import { useMemo } from 'react';
import { useStore } from 'zustand';

import { applyOutboxToPhotos } from '@/lib/detailOverlay';
import type { DisplayedPhoto } from '@/lib/displayedTypes';
import { isUnsent, type UnsentItem } from '@/lib/outboxItems';

import { useAppServices } from './useAppServices';
import { useUser } from './useSession';

/** Returns the items that are not on the server, oldest first. */
export function useOutboxItems(): UnsentItem[] {
  const items = useStore(useAppServices().outboxStore, (state) => state.items);
  return useMemo(() => items.filter(isUnsent), [items]);
}

/** Returns a share from 0 to 1 while the photo is uploading, and null otherwise. */
export function useUploadProgress(photoId: string): number | null {
  return useStore(useAppServices().outboxStore, ({ upload }) =>
    upload?.photoId === photoId ? upload.progress : null,
  );
}

/** Adds the vehicle's queued photos to `photos` from a vehicle query. Newest first. */
export function useDisplayedPhotos(vehicleId: string, photos?: Photo[]): DisplayedPhoto[] {
  const author = useUser();
  const items = useStore(useAppServices().outboxStore, (state) => state.items);

  return useMemo(
    () => applyOutboxToPhotos(vehicleId, photos ?? [], items, author),
    [vehicleId, photos, items, author],
  );
}
