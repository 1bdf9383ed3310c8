import { LIMITS } from '@fillway/core';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { sizes } from '../../constants/theme';
import { useServices, useUserServices } from '../../hooks/useServices';
import { createStylesHook } from '../../hooks/useTheme';
import { Banner } from '../Banner';
import { Button } from '../Button';
import { ButtonRow } from '../ButtonRow';
import { Field } from '../Field';
import { LoadingState } from '../LoadingState';
import { CameraModal } from './CameraModal';
import { PhotoRow } from './PhotoRow';

interface PhotoFieldProps {
  containerId: string;
  /** True while a photo is being chosen or resized; submitting then would omit it. */
  isImporting: boolean;
  onImportingChange: (isImporting: boolean) => void;
}

export function PhotoField({ containerId, isImporting, onImportingChange }: PhotoFieldProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { device } = useServices();
  const { reportDrafts } = useUserServices();
  const fileNames =
    useStore(reportDrafts.store, (state) => state.draftsByContainerId[containerId]?.photoFileNames) ?? [];
  const [cameraState, setCameraState] = useState<'closed' | 'open' | 'denied'>('closed');
  const [hasError, setHasError] = useState(false);

  function handleError() {
    setCameraState('closed');
    setHasError(true);
  }

  function openCamera() {
    reportDrafts
      .requestCameraPermission()
      .then((status) => setCameraState(status === 'granted' ? 'open' : 'denied'), handleError);
  }

  async function trackImport(pendingImport: Promise<void>) {
    setCameraState('closed');
    setHasError(false);
    onImportingChange(true);
    await pendingImport.catch(handleError);
    onImportingChange(false);
  }

  return (
    <Field
      label={t('reportForm.photos')}
      annotation={`${fileNames.length}/${LIMITS.photoCount}`}
      error={hasError ? t('reportForm.photoFailed') : undefined}
    >
      <PhotoRow
        sources={fileNames.map((fileName) => ({ uri: reportDrafts.getPhotoUri(fileName) }))}
        onRemove={(photoIndex) => reportDrafts.removePhoto(containerId, fileNames[photoIndex])}
      />
      {isImporting && <LoadingState />}
      {!isImporting && fileNames.length < LIMITS.photoCount && (
        <ButtonRow>
          <Button
            variant="plain"
            icon="camera"
            label={t('reportForm.camera')}
            onPress={openCamera}
            style={styles.button}
          />
          <Button
            variant="plain"
            icon="image"
            label={t('reportForm.gallery')}
            onPress={() => trackImport(reportDrafts.addGalleryPhotos(containerId))}
            style={styles.button}
          />
        </ButtonRow>
      )}
      {cameraState === 'denied' && (
        <Banner
          icon="camera-off"
          tone="neutral"
          message={t('reportForm.cameraDenied')}
          detail={t('reportForm.cameraDeniedHint')}
          onPress={device.openSettings}
        />
      )}
      {cameraState === 'open' && (
        <CameraModal
          onCapture={(uri) => trackImport(reportDrafts.addPhoto(containerId, uri))}
          onError={handleError}
          onClose={() => setCameraState('closed')}
        />
      )}
    </Field>
  );
}

const useStyles = createStylesHook(({ colors, tones }) => ({
  button: {
    minHeight: sizes.mainControl,
    borderWidth: 1.5,
    borderStyle: 'dashed',
    borderColor: tones.primary.main,
    backgroundColor: colors.card,
  },
}));
