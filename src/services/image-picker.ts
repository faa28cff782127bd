import { launchImageLibraryAsync } from 'expo-image-picker';

import { clearCacheDirectory } from './cache-files';

export interface ImagePicker {
  /** Resolves to the URI of a cached copy of the image, or null when the user cancels. */
  pickImage(): Promise<string | null>;
  deletePickedImages(): void;
}

export const imagePicker: ImagePicker = {
  async pickImage() {
    const result = await launchImageLibraryAsync({ mediaTypes: ['images'] });
    return result.assets?.[0]?.uri ?? null;
  },
  deletePickedImages: () => clearCacheDirectory('ImagePicker'),
};
