import { Image, StyleSheet } from 'react-native';
import type { PhotoViewProps } from '../hooks/useDeviceViews';

export function NativePhotoView({ source, resizeMode }: PhotoViewProps) {
  // Android drops the headers of a source that is not in an array.
  return <Image source={[source]} resizeMode={resizeMode} style={StyleSheet.absoluteFill} />;
}
