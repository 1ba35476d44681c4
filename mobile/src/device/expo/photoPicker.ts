import * as ImagePicker from 'expo-image-picker';

import type { PhotoPicker } from '../camera';

function getUris(result: ImagePicker.ImagePickerResult): string[] {
  return result.canceled ? [] : result.assets.map((asset) => asset.uri);
}

export const photoPicker: PhotoPicker = {
  async pickFromLibrary(maxCount) {
    const result = await ImagePicker.launchImageLibraryAsync({
      mediaTypes: 'images',
      allowsMultipleSelection: maxCount > 1,
      selectionLimit: maxCount,
    });

    // Android's fallback document picker ignores `selectionLimit`.
    return getUris(result).slice(0, maxCount);
  },

  async captureWithCamera() {
    return getUris(await ImagePicker.launchCameraAsync({ mediaTypes: 'images' }));
  },

  async recoverPendingResult() {
    const result = await ImagePicker.getPendingResultAsync();
    return result && 'canceled' in result ? getUris(result) : [];
  },
};
