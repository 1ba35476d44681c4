import { router } from 'expo-router';

/** Where the viewer finds the photos to swipe through. `noteId` limits them to that note's. */
export type PhotoSource = { orderId: string; noteId?: string } | { vehicleId: string };

export function openPhotoViewer(photoId: string, source: PhotoSource): void {
  router.navigate({ pathname: '/photos', params: { photoId, ...source } });
}
