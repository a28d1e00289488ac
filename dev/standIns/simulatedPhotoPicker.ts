import { Asset } from 'expo-asset';

import type { PhotoPicker, PickedPhoto } from '@/services/photos';

/** The base name of a file in `dev/photos`. */
export type SamplePhotoName = 'sample' | 'cloudy';

export interface SimulatedPhotoPicker extends PhotoPicker {
  /** Makes the next pick return a sample photo without opening the picker. */
  setNextPhoto(name: SamplePhotoName | null): void;
}

const requirePhotoModule = require.context('../photos', false, /\.jpg$/);

async function loadSamplePhoto(name: SamplePhotoName): Promise<PickedPhoto> {
  const { localUri, uri } = await Asset.fromModule(requirePhotoModule(`./${name}.jpg`)).downloadAsync();
  const bytes = new Uint8Array(await (await fetch(uri)).arrayBuffer());
  return {
    uri: localUri ?? uri,
    sizeBytes: bytes.length,
    readBytes: async () => bytes,
    deleteFile: () => {},
  };
}

export function createSimulatedPhotoPicker(basePicker: PhotoPicker): SimulatedPhotoPicker {
  let nextName: SamplePhotoName | null = null;
  return {
    ...basePicker,
    pickPhoto() {
      const name = nextName;
      nextName = null;
      return name ? loadSamplePhoto(name) : basePicker.pickPhoto();
    },
    setNextPhoto(name) {
      nextName = name;
    },
  };
}
