import { Camera } from 'expo-camera';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import { launchImageLibrary } from 'react-native-image-picker';
import type { PhotoTools } from '../services/dependencies';
import { convertToPermissionStatus } from './permissions';

const JPEG_QUALITY = 0.8;

export const photoTools: PhotoTools = {
  async requestCameraPermission() {
    return convertToPermissionStatus(await Camera.requestCameraPermissionsAsync());
  },

  async pickFromGallery(maxCount) {
    // A selectionLimit of 0 means unlimited.
    if (maxCount === 0) return [];
    const { assets = [], errorCode } = await launchImageLibrary({
      mediaType: 'photo',
      selectionLimit: maxCount,
    });
    if (errorCode) throw new Error(`launchImageLibrary failed with errorCode ${errorCode}`);
    // Pickers before Android 13 ignore a selectionLimit above 1.
    return assets.flatMap(({ uri }) => uri ?? []).slice(0, maxCount);
  },

  async resizePhoto(uri, maxSidePx) {
    const context = ImageManipulator.manipulate(uri);
    const original = await context.renderAsync();
    const { width, height } = original;
    // resize() enlarges a small image, and distorts when it receives both sides.
    if (Math.max(width, height) > maxSidePx)
      context.resize(width >= height ? { width: maxSidePx } : { height: maxSidePx });
    const resized = await context.renderAsync();
    const result = await resized.saveAsync({ format: SaveFormat.JPEG, compress: JPEG_QUALITY });
    // The garbage collector would free these native bitmaps much later.
    for (const nativeObject of [resized, original, context]) nativeObject.release();
    return result.uri;
  },
};
