import { createContext, use, type ComponentType, type Ref } from 'react';
import type { MapViewProps } from '../components/map/mapTypes';

export interface CameraHandle {
  /** Resolves to the URI of a temporary file. Valid only after `onReady`. */
  takePhoto: () => Promise<string>;
}

export interface CameraViewProps {
  ref: Ref<CameraHandle>;
  onReady: () => void;
  onError: () => void;
}

export interface PhotoSource {
  uri: string;
  headers?: Record<string, string>;
}

/** The view fills its parent. */
export interface PhotoViewProps {
  source: PhotoSource;
  resizeMode: 'cover' | 'contain';
}

/** Views backed by native code. The entry point passes them to `App`. */
export interface DeviceViews {
  /** Null when the build has no map key. */
  MapView: ComponentType<MapViewProps> | null;
  CameraView: ComponentType<CameraViewProps>;
  PhotoView: ComponentType<PhotoViewProps>;
}

export const DeviceViewsContext = createContext<DeviceViews | null>(null);

export function useDeviceViews(): DeviceViews {
  const views = use(DeviceViewsContext);
  if (views === null) throw new Error('useDeviceViews requires a DeviceViewsContext provider');
  return views;
}
