import { deviceState, type MockImage } from './deviceState';
import { writeCacheImage } from './expoFileSystem';

function createResult(images: MockImage[]) {
  if (images.length === 0) return { canceled: true, assets: null };
  return { canceled: false, assets: images.map((image) => ({ uri: writeCacheImage(image) })) };
}

// Like Android's fallback picker, it ignores `selectionLimit`.
async function pickImages() {
  if (deviceState.isPickerInterrupted) await new Promise(() => undefined);
  return createResult(deviceState.imagesToPick.splice(0));
}

export const launchImageLibraryAsync = pickImages;

export async function launchCameraAsync() {
  if (deviceState.cameraPermission.state !== 'granted')
    throw new Error('Missing camera permission');
  return pickImages();
}

export async function getPendingResultAsync() {
  const images = deviceState.pendingPickedImages.splice(0);
  return images.length > 0 ? createResult(images) : null;
}
