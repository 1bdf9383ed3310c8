import { registerRootComponent } from 'expo';
import { createElement } from 'react';
import { App } from './src/App';
import { defineBackgroundTasks } from './src/device/backgroundTasks';
import { getMapProvider } from './src/device/buildSettings';
import { createDependencies } from './src/device/createDependencies';
import { NativeCameraView } from './src/device/NativeCameraView';
import { NativeMapView } from './src/device/NativeMapView';
import { NativePhotoView } from './src/device/NativePhotoView';
import type { DeviceViews } from './src/hooks/useDeviceViews';
import { createServices } from './src/services/createServices';

const services = createServices(createDependencies());
defineBackgroundTasks(services);

const views: DeviceViews = {
  MapView: getMapProvider() === 'none' ? null : NativeMapView,
  CameraView: NativeCameraView,
  PhotoView: NativePhotoView,
};

registerRootComponent(() => createElement(App, { services, views }));
