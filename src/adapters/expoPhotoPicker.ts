import { ImageManipulator, type ImageRef, SaveFormat } from 'expo-image-manipulator';
import * as ImagePicker from 'expo-image-picker';

import type { PhotoPicker } from './types';

const MAX_SIDE_PIXELS = 1600;
const JPEG_QUALITY = 0.8;

/** Writes an upright JPEG of at most MAX_SIDE_PIXELS to the cache directory and returns its URI. */
async function saveResizedJpeg(sourceUri: string): Promise<string> {
  const context = ImageManipulator.manipulate(sourceUri);
  let original: ImageRef | undefined;
  let resized: ImageRef | undefined;
  try {
    // The picker can report a size of 0, so the size is read from the decoded image.
    original = await context.renderAsync();
    const { width, height } = original;
    if (Math.max(width, height) > MAX_SIDE_PIXELS) {
      context.resize(width > height ? { width: MAX_SIDE_PIXELS } : { height: MAX_SIDE_PIXELS });
    }
    resized = await context.renderAsync();
    return (await resized.saveAsync({ format: SaveFormat.JPEG, compress: JPEG_QUALITY })).uri;
  } finally {
    // A decoded 12-megapixel photo holds 48 MB of native memory until it is released.
    resized?.release();
    original?.release();
    context.release();
  }
}

export const expoPhotoPicker: PhotoPicker = {
  async pickPhotos(maxCount) {
    const result = await ImagePicker.launchImageLibraryAsync({
      mediaTypes: 'images',
      allowsMultipleSelection: true,
      orderedSelection: true,
      selectionLimit: maxCount,
    });
    return (result.assets ?? []).slice(0, maxCount).map(({ uri }) => ({ uri }));
  },

  async prepareUpload({ uri }) {
    const jpegUri = await saveResizedJpeg(uri);
    const response = await fetch(jpegUri);
    // expo/fetch resolves with status 404 for a missing file.
    if (!response.ok) throw new Error(`Reading ${jpegUri} failed with status ${response.status}`);
    return response.blob();
  },
};
