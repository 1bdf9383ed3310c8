import type { Plan } from '@fillway/core';
import { useTranslation } from 'react-i18next';
import { QUERY_ROOTS } from '../api/queryRoots';
import { Button } from '../components/Button';
import { Card } from '../components/Card';
import { CardHeader } from '../components/CardHeader';
import { EmptyState } from '../components/EmptyState';
import { IconTile } from '../components/IconTile';
import { LabelledBar } from '../components/plans/LabelledBar';
import { PlanResult } from '../components/plans/PlanResult';
import { QueryStatus } from '../components/QueryStatus';
import { ScreenLayout } from '../components/ScreenLayout';
import { showToast } from '../components/Toast';
import { useApiMutation } from '../hooks/useApiMutation';
import { useConfirmation } from '../hooks/useConfirmation';
import { useFormatters } from '../hooks/useFormatters';
import { usePlan } from '../hooks/usePlans';
import { useUserServices } from '../hooks/useServices';
import type { RootScreenProps } from '../navigation/types';

function PlanContent({ plan }: { plan: Plan }) {
  const { t } = useTranslation();
  const { formatPercent } = useFormatters();
  switch (plan.status) {
    case 'running':
      return (
        <Card>
          <CardHeader
            leading={<IconTile icon="zap" tone="primary" />}
            title={t('plans.runningTitle')}
            subtitle={t('plans.runningHint')}
          />
          <LabelledBar
            label={`${t('plans.vehicleCount', { count: plan.vehicleCount })} · ${t('plans.containerCount', { count: plan.containerCount })}`}
            value={formatPercent(plan.progressPct)}
            percent={plan.progressPct}
          />
        </Card>
      );
    case 'cancelled':
      return (
        <EmptyState icon="x-circle" title={t('plans.cancelledTitle')} message={t('plans.cancelledHint')} />
      );
    case 'failed':
      return (
        <EmptyState
          icon="alert-circle"
          tone="danger"
          title={t('plans.failedTitle')}
          message={plan.failureReason ?? undefined}
        />
      );
    default:
      return <PlanResult plan={plan} />;
  }
}

export function PlanDetailScreen({ route, navigation }: RootScreenProps<'PlanDetail'>) {
  const { t } = useTranslation();
  const { formatDateTime } = useFormatters();
  const { api } = useUserServices();
  const requestConfirmation = useConfirmation();
  const { planId } = route.params;
  const query = usePlan(planId);
  const plan = query.data;
  const cancellation = useApiMutation({ sendRequest: api.cancelPlan, staleRoots: [QUERY_ROOTS.plans] });
  const publication = useApiMutation({
    sendRequest: api.publishPlan,
    staleRoots: [QUERY_ROOTS.plans, QUERY_ROOTS.publishedRoutes],
    onSuccess: () => showToast(t('plans.published')),
  });

  async function confirmPublication() {
    const isConfirmed = await requestConfirmation({
      title: t('plans.publishTitle'),
      message: t('plans.publishMessage'),
      confirmLabel: t('plans.publish'),
    });
    if (isConfirmed) publication.mutate(planId);
  }

  function renderMainAction({ status, routes }: Plan) {
    if (status === 'running') {
      return (
        <Button
          size="large"
          variant="tinted"
          tone="danger"
          label={t('plans.cancelPlanning')}
          isLoading={cancellation.isPending}
          onPress={() => cancellation.mutate(planId)}
        />
      );
    }
    if (status === 'ready' && routes.length > 0) {
      return (
        <Button
          size="large"
          icon="send"
          label={t('plans.publish')}
          isLoading={publication.isPending}
          onPress={confirmPublication}
        />
      );
    }
    if (status === 'published') {
      return (
        <Button
          size="large"
          variant="tinted"
          label={t('plans.followCrews')}
          onPress={() => navigation.popTo('Plans')}
        />
      );
    }
    return <Button size="large" label={t('plans.planAgain')} onPress={() => navigation.replace('NewPlan')} />;
  }

  return (
    <ScreenLayout
      title={t('plans.detailTitle')}
      subtitle={plan && `${t(`plans.status.${plan.status}`)} · ${formatDateTime(plan.createdAt)}`}
      isScrollable
      footer={plan && renderMainAction(plan)}
    >
      <QueryStatus query={query} />
      {plan && <PlanContent plan={plan} />}
    </ScreenLayout>
  );
}
