import type { Plan } from '@fillway/core';
import { useState } from 'react';
import { MdOutlinePrint, MdRoute, MdSend } from 'react-icons/md';
import { httpClient } from '../../api/httpClient';
import { Button, LinkButton } from '../../components/Button';
import { Card } from '../../components/Card';
import { ConfirmModal } from '../../components/ConfirmModal';
import { DetailHeading } from '../../components/DetailHeading';
import { EmptyState } from '../../components/EmptyState';
import { ProgressBar } from '../../components/ProgressBar';
import { PLAN_STATUS_DISPLAYS } from '../../constants/displays';
import { useAction } from '../../hooks/useAction';
import { useOrganization } from '../../hooks/useOrganization';
import '../../styles/plans.css';
import { formatCount, formatDateTime } from '../../utils/format';
import { PlanRoutes } from './PlanRoutes';
import { UnassignedContainers } from './UnassignedContainers';
import { usePlan } from './usePlan';

const SOURCE_DESCRIPTIONS = {
  road: 'Driving times follow the roads.',
  estimate: 'Driving times are straight-line estimates: no roads were imported.',
};

function PlanWithoutRoutes({ plan }: { plan: Plan }) {
  const display = PLAN_STATUS_DISPLAYS[plan.status];
  switch (plan.status) {
    case 'running':
      return (
        <EmptyState
          icon={MdRoute}
          tone="green"
          title={`Finding routes for ${formatCount(plan.containerCount, 'container')}`}
          message="Planning continues if you leave this page."
        >
          <ProgressBar label="Planning progress" valuePct={plan.progressPct} />
        </EmptyState>
      );
    case 'failed':
      return (
        <EmptyState
          {...display}
          title="Planning failed"
          message={plan.failureReason ?? 'Start a new plan.'}
        />
      );
    case 'cancelled':
      return (
        <EmptyState
          {...display}
          title="This plan was cancelled"
          message="No driver received a route from it."
        />
      );
    default:
      return (
        <EmptyState
          icon={MdRoute}
          title="No routes"
          message={
            plan.unassignedContainers.length > 0
              ? 'No container could be planned, for the reasons below.'
              : 'No container is waiting for a crew.'
          }
        />
      );
  }
}

export function PlanDetailPage() {
  const plan = usePlan();
  const { timeZone } = useOrganization();
  const [isPublishing, setIsPublishing] = useState(false);
  const cancelPlan = useAction(() => httpClient.post(`/plans/${plan.id}/cancel`));
  const hasRoutes = plan.routes.length > 0 && plan.status !== 'cancelled';

  return (
    <>
      <DetailHeading
        title={formatDateTime(plan.createdAt, timeZone)}
        badges={[PLAN_STATUS_DISPLAYS[plan.status]]}
        description={SOURCE_DESCRIPTIONS[plan.travelTimeSource]}
      >
        {(plan.status === 'running' || plan.status === 'ready') && (
          <Button isBusy={cancelPlan.isPending} onClick={() => cancelPlan.mutate()}>
            Cancel plan
          </Button>
        )}
        {hasRoutes && (
          <LinkButton to="sheets" icon={MdOutlinePrint}>
            Route sheets
          </LinkButton>
        )}
        {hasRoutes && plan.status === 'ready' && (
          <Button variant="primary" icon={MdSend} onClick={() => setIsPublishing(true)}>
            Publish
          </Button>
        )}
      </DetailHeading>
      {hasRoutes ? (
        <PlanRoutes plan={plan} />
      ) : (
        <Card>
          <PlanWithoutRoutes plan={plan} />
        </Card>
      )}
      {plan.unassignedContainers.length > 0 && plan.status !== 'cancelled' && (
        <UnassignedContainers containers={plan.unassignedContainers} />
      )}
      {isPublishing && (
        <ConfirmModal
          title={`Publish ${formatCount(plan.routes.length, 'route')}?`}
          description="Each driver receives the route on their phone. The current routes of all the plan’s vehicles end, also of those that it leaves unused."
          confirmLabel="Publish"
          variant="primary"
          successMessage="Plan published"
          onConfirm={() => httpClient.post(`/plans/${plan.id}/publish`)}
          onClose={() => setIsPublishing(false)}
        />
      )}
    </>
  );
}
