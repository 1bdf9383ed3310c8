import type { DeviceViews } from '../../client/src/hooks/useDeviceViews';
import { BrowserPhotoView } from './views/BrowserPhotoView';
import { DrawnMapView } from './views/DrawnMapView';
import { SampleCameraView } from './views/SampleCameraView';

export const standInViews: DeviceViews = {
  MapView: DrawnMapView,
  CameraView: SampleCameraView,
  PhotoView: BrowserPhotoView,
};
