import { summarizeRoute, type PublishedRoute } from '@fillway/core';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { QUERY_ROOTS } from '../../api/queryRoots';
import { useApiMutation } from '../../hooks/useApiMutation';
import { useConfirmation } from '../../hooks/useConfirmation';
import { useFormatters } from '../../hooks/useFormatters';
import { useUserServices } from '../../hooks/useServices';
import { Badge } from '../Badge';
import { Button } from '../Button';
import { ButtonRow } from '../ButtonRow';
import { Card } from '../Card';
import { CardHeader } from '../CardHeader';
import { IconTile } from '../IconTile';
import { showToast } from '../Toast';
import { DriverSheet } from './DriverSheet';
import { LabelledBar } from './LabelledBar';
import { PlannedRouteSheet, STOP_STATE_APPEARANCE } from './PlannedRouteSheet';

/** A published route's progress. It opens the route, where it can be reassigned or withdrawn. */
export function CrewCard({ route }: { route: PublishedRoute }) {
  const { t } = useTranslation();
  const { formatPercent } = useFormatters();
  const { api } = useUserServices();
  const requestConfirmation = useConfirmation();
  const [openSheet, setOpenSheet] = useState<'route' | 'driver' | null>(null);
  const withdrawal = useApiMutation({
    sendRequest: api.withdrawPublishedRoute,
    staleRoots: [QUERY_ROOTS.publishedRoutes],
    onSuccess: () => showToast(t('plans.withdrawn')),
  });

  const { containerCount: totalCount, finishedCount, skippedCount, progressPct } = summarizeRoute(route);

  async function confirmWithdrawal() {
    const isConfirmed = await requestConfirmation({
      title: t('plans.withdrawTitle'),
      message: t('plans.withdrawMessage'),
      confirmLabel: t('plans.withdraw'),
      isDestructive: true,
    });
    if (isConfirmed) withdrawal.mutate(route.id);
  }

  const actions = (
    <ButtonRow>
      <Button variant="tinted" label={t('plans.changeDriver')} onPress={() => setOpenSheet('driver')} />
      <Button
        variant="tinted"
        tone="danger"
        label={t('plans.withdraw')}
        isLoading={withdrawal.isPending}
        onPress={confirmWithdrawal}
      />
    </ButtonRow>
  );

  return (
    <>
      <Card onPress={() => setOpenSheet('route')}>
        <CardHeader
          leading={<IconTile icon={finishedCount === totalCount ? 'check' : 'truck'} tone="primary" />}
          title={route.vehicleName}
          subtitle={`${route.driverName ?? t('plans.noDriver')} · ${t(`common.stream.${route.stream}`)}`}
          annotation={
            skippedCount > 0 && (
              <Badge
                {...STOP_STATE_APPEARANCE.skipped}
                label={t('plans.skippedCount', { count: skippedCount })}
              />
            )
          }
        />
        <LabelledBar
          label={t('route.progress', { finishedCount, totalCount })}
          value={formatPercent(progressPct)}
          percent={progressPct}
        />
      </Card>
      {openSheet === 'route' && (
        <PlannedRouteSheet
          planId={route.planId}
          route={route}
          actions={actions}
          onClose={() => setOpenSheet(null)}
        />
      )}
      {openSheet === 'driver' && <DriverSheet route={route} onClose={() => setOpenSheet(null)} />}
    </>
  );
}
