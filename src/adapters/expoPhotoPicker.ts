import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import * as ImagePicker from 'expo-image-picker';

import type { PhotoPicker } from './types';

const MAX_SIDE_PIXELS = 1600;
const JPEG_QUALITY = 0.8;

export const expoPhotoPicker: PhotoPicker = {
  async pickPhotos(maxCount) {
    const result = await ImagePicker.launchImageLibraryAsync({
      mediaTypes: 'images',
      allowsMultipleSelection: true,
      selectionLimit: maxCount,
    });
    return (result.assets ?? []).slice(0, maxCount);
  },

  async prepareUpload({ uri, width, height }) {
    const context = ImageManipulator.manipulate(uri);
    if (Math.max(width, height) > MAX_SIDE_PIXELS) {
      context.resize(width > height ? { width: MAX_SIDE_PIXELS } : { height: MAX_SIDE_PIXELS });
    }
    const image = await context.renderAsync();
    const file = await image.saveAsync({ format: SaveFormat.JPEG, compress: JPEG_QUALITY });
    return (await fetch(file.uri)).blob();
  },
};
