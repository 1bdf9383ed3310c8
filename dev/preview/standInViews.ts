import type { DeviceViews } from '../../client/src/hooks/useDeviceViews';
import { DrawnMapView } from './views/DrawnMapView';
import { SampleCameraView } from './views/SampleCameraView';

export const standInViews: DeviceViews = { MapView: DrawnMapView, CameraView: SampleCameraView };
