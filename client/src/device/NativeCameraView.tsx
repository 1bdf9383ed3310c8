import { CameraView } from 'expo-camera';
import { useImperativeHandle, useRef } from 'react';
import { StyleSheet } from 'react-native';
import type { CameraViewProps } from '../hooks/useDeviceViews';

export function NativeCameraView({ ref, onReady, onError }: CameraViewProps) {
  const cameraRef = useRef<CameraView>(null);

  useImperativeHandle(ref, () => ({
    async takePhoto() {
      if (cameraRef.current === null) throw new Error('takePhoto was called after the camera view unmounted');
      const { uri } = await cameraRef.current.takePictureAsync();
      return uri;
    },
  }));

  return (
    <CameraView
      ref={cameraRef}
      style={StyleSheet.absoluteFill}
      flash="auto"
      responsiveOrientationWhenOrientationLocked
      onCameraReady={onReady}
      onMountError={onError}
    />
  );
}
