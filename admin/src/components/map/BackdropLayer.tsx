import { useQuery } from '@tanstack/react-query';
import { useMemo } from 'react';
import { containersQuery } from '../../api/containerSync';
import { ACCENT_COLORS } from '../../constants/colors';
import { DotLayer } from './DotLayer';

/** All containers as small plain dots, for orientation on a map whose subject is something else. */
export function BackdropLayer() {
  const containersById = useQuery(containersQuery).data?.containersById;
  const dots = useMemo(
    () =>
      Array.from(containersById?.values() ?? [], ({ id, lat, lng }) => ({
        id,
        lat,
        lng,
        color: ACCENT_COLORS.grey,
      })),
    [containersById],
  );
  return <DotLayer dots={dots} maxRadiusPx={2.5} pane="background" />;
}
