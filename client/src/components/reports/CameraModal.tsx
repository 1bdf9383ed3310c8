import { useCallback, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { darkTheme, radii, spacing } from '../../constants/theme';
import { useDeviceViews, type CameraHandle } from '../../hooks/useDeviceViews';
import { Touchable } from '../Touchable';
import { MediaModal } from './MediaModal';

interface CameraModalProps {
  onCapture: (uri: string) => void;
  onError: () => void;
  onClose: () => void;
}

export function CameraModal({ onCapture, onError, onClose }: CameraModalProps) {
  const { t } = useTranslation();
  const { CameraView } = useDeviceViews();
  const cameraRef = useRef<CameraHandle>(null);
  const [canCapture, setCanCapture] = useState(false);
  const handleReady = useCallback(() => setCanCapture(true), []);

  function capturePhoto() {
    setCanCapture(false);
    cameraRef.current?.takePhoto().then(onCapture, onError);
  }

  return (
    <MediaModal onClose={onClose}>
      <View style={styles.viewfinder}>
        <CameraView ref={cameraRef} onReady={handleReady} onError={onError} />
      </View>
      <Touchable
        aria-label={t('reportForm.shutter')}
        disabled={!canCapture}
        onPress={capturePhoto}
        style={styles.shutter}
      >
        <View style={styles.shutterDisc} />
      </Touchable>
    </MediaModal>
  );
}

const styles = StyleSheet.create({
  viewfinder: { flex: 1, overflow: 'hidden' },
  shutter: {
    alignSelf: 'center',
    margin: spacing.xl,
    padding: spacing.xs,
    borderWidth: 4,
    borderColor: darkTheme.colors.text,
    borderRadius: radii.round,
  },
  shutterDisc: { width: 64, height: 64, borderRadius: radii.round, backgroundColor: darkTheme.colors.text },
});
