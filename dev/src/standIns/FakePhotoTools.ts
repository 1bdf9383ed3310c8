import type { PermissionStatus, PhotoTools } from '../../../client/src/services/dependencies';

/** A green JPEG of 8 by 6 pixels. */
export const SAMPLE_PHOTO_URI =
  'data:image/jpeg;base64,/9j/2wBDAAYEBQYFBAYGBQYHBwYIChAKCgkJChQODwwQFxQYGBcUFhYaHSUfGhsjHBYWICwgIyYnKSopGR8tMC0oMCUoKSj/2wBDAQcHBwoIChMKChMoGhYaKCgoKCgoKCgoKCgoKCgoKCgoKCgoKCgoKCgoKCgoKCgoKCgoKCgoKCgoKCgoKCgoKCj/wAARCAAGAAgDASIAAhEBAxEB/8QAFQABAQAAAAAAAAAAAAAAAAAAAAb/xAAUEAEAAAAAAAAAAAAAAAAAAAAA/8QAFQEBAQAAAAAAAAAAAAAAAAAABQb/xAAUEQEAAAAAAAAAAAAAAAAAAAAA/9oADAMBAAIRAxEAPwCKAHIh/9k=';

export class FakePhotoTools implements PhotoTools {
  cameraPermissionStatus: PermissionStatus = 'granted';
  /** What the user selects in the gallery; empty scripts a cancellation. */
  gallerySelection = [SAMPLE_PHOTO_URI];
  /** The `maxSidePx` of each `resizePhoto` call. */
  readonly requestedSidesPx: number[] = [];

  async requestCameraPermission(): Promise<PermissionStatus> {
    return this.cameraPermissionStatus;
  }

  async pickFromGallery(maxCount: number): Promise<string[]> {
    return this.gallerySelection.slice(0, maxCount);
  }

  async resizePhoto(uri: string, maxSidePx: number): Promise<string> {
    this.requestedSidesPx.push(maxSidePx);
    return uri;
  }
}
