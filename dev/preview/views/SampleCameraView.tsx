import { useEffect, useImperativeHandle } from 'react';
import { Image, StyleSheet } from 'react-native';
import type { CameraViewProps } from '../../../client/src/hooks/useDeviceViews';

const SAMPLE_PHOTO = require('./samplePhoto.jpg');

/** Stands in for expo-camera: the viewfinder and every photo show the same drawing. */
export function SampleCameraView({ ref, onReady }: CameraViewProps) {
  useImperativeHandle(ref, () => ({ takePhoto: async () => SAMPLE_PHOTO.uri }));
  useEffect(onReady, [onReady]);
  return <Image source={SAMPLE_PHOTO} style={styles.viewfinder} />;
}

const styles = StyleSheet.create({ viewfinder: { width: '100%', height: '100%' } });
