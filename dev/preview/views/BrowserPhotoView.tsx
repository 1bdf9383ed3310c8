import { useEffect, useState } from 'react';
import { Image, StyleSheet } from 'react-native';
import type { PhotoViewProps } from '../../../client/src/hooks/useDeviceViews';

/** A browser cannot add headers to an image request, so this view downloads the photo itself. */
export function BrowserPhotoView({ source: { uri, headers }, resizeMode }: PhotoViewProps) {
  const [objectUrl, setObjectUrl] = useState<string | null>(null);
  const authorization = headers?.Authorization;

  useEffect(() => {
    fetch(uri, { headers: authorization ? { authorization } : {} })
      .then((response) => response.blob())
      .then((blob) => setObjectUrl(URL.createObjectURL(blob)))
      .catch(() => setObjectUrl(null));
  }, [uri, authorization]);

  return (
    objectUrl && <Image source={{ uri: objectUrl }} resizeMode={resizeMode} style={StyleSheet.absoluteFill} />
  );
}
