import {
  computeDistanceMeters,
  needsDistanceConfirmation,
  RELOCATION_LIMIT_METERS,
  type Position,
} from '@fillway/core';
import { skipToken, useMutation, useQuery } from '@tanstack/react-query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { QUERY_ROOTS } from '../../api/queryRoots';
import { useFormatters } from '../../hooks/useFormatters';
import { useRelocationMarkers } from '../../hooks/useRelocationMarkers';
import { useUserServices } from '../../hooks/useServices';
import type { LocalContainer } from '../../stores/containerStore';
import { Banner } from '../Banner';
import { Button } from '../Button';
import { Field } from '../Field';
import { computeCameraBounds } from '../map/mapBounds';
import { MapCard } from '../map/MapCard';
import { showToast } from '../Toast';

const MAP_HEIGHT = 240;
/** A less accurate fix, such as an approximate location, could move the container to another street. */
const MAX_FIX_ERROR_METERS = 100;

interface PositionFieldProps {
  container: LocalContainer;
  value: Position | null;
  isInvalid: boolean;
  onChange: (position: Position) => void;
}

export function PositionField({ container, value, isInvalid, onChange }: PositionFieldProps) {
  const { t } = useTranslation();
  const { formatCoordinates, formatDistance } = useFormatters();
  const { api, position } = useUserServices();
  const markers = useRelocationMarkers(container, value);
  const [cameraBounds, setCameraBounds] = useState(() => computeCameraBounds(markers));
  const { data: address } = useQuery({
    queryKey: [QUERY_ROOTS.addresses, value],
    queryFn: value ? () => api.findAddress(value) : skipToken,
  });
  const fixRequest = useMutation({
    mutationFn: position.refreshFix,
    onSuccess(fix) {
      if (fix === null || (fix.accuracyMeters ?? 0) > MAX_FIX_ERROR_METERS) {
        showToast(t('reportForm.noFix'), { isError: true });
        return;
      }
      onChange({ lat: fix.lat, lng: fix.lng });
      setCameraBounds(computeCameraBounds([container, fix]));
    },
  });

  return (
    <Field
      label={t('reports.newPosition')}
      hint={value === null ? t('reportForm.positionHint') : undefined}
      error={isInvalid ? t('reportForm.positionHint') : undefined}
    >
      <MapCard
        isInteractive
        label={t('reports.newPosition')}
        height={MAP_HEIGHT}
        cameraBounds={cameraBounds}
        markers={markers}
        onMapPress={onChange}
      />
      {value && (
        <Banner
          icon="map-pin"
          tone="info"
          message={address ?? formatCoordinates(value)}
          detail={t('reports.distanceMoved', {
            distance: formatDistance(computeDistanceMeters(container, value)),
          })}
        />
      )}
      {value && needsDistanceConfirmation(container, value) && (
        <Banner
          icon="alert-triangle"
          tone="warning"
          message={t('reportForm.farWarning', { limit: formatDistance(RELOCATION_LIMIT_METERS) })}
          detail={t('reportForm.farWarningHint')}
        />
      )}
      <Button
        variant="tinted"
        icon="crosshair"
        label={t('reportForm.useMyPosition')}
        isLoading={fixRequest.isPending}
        onPress={fixRequest.mutate}
      />
    </Field>
  );
}
