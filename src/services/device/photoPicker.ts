import { File } from 'expo-file-system';
import {
  getPendingResultAsync,
  type ImagePickerResult,
  launchImageLibraryAsync,
  UIImagePickerPreferredAssetRepresentationMode,
} from 'expo-image-picker';

import type { PhotoPicker, PickedPhoto } from '@/services/photos';

function createPickedPhoto(result: ImagePickerResult): PickedPhoto | null {
  if (result.canceled) return null;
  const [{ type: mediaType, uri }] = result.assets;
  const file = new File(uri);
  return {
    uri: file.uri,
    sizeBytes: file.size,
    readBytes: () => file.bytes(),
    deleteFile() {
      // Android does not copy a file of unknown media type, so its `uri` is the user's original.
      if (mediaType) file.delete();
    },
  };
}

export const devicePhotoPicker: PhotoPicker = {
  async pickPhoto() {
    // With these options both platforms copy the file's bytes. Re-encoding would drop the UTC offset on Android.
    const result = await launchImageLibraryAsync({
      mediaTypes: 'images',
      quality: 1,
      preferredAssetRepresentationMode: UIImagePickerPreferredAssetRepresentationMode.Current,
    });
    return createPickedPhoto(result);
  },

  async getPendingPhoto() {
    const result = await getPendingResultAsync();
    if (result && 'code' in result) {
      throw new Error(`Picker failed with code ${result.code}: ${result.message}`);
    }
    return result && createPickedPhoto(result);
  },
};
