import type { Plan } from '@fillway/core';
import type { PhoneDriver, PhoneScenario } from './PhoneDriver';
import { listStateScenarios } from './stateScenarios';

const PLAN_PATHNAME = /^\/plans\/\w+$/;

function openPlans(phone: PhoneDriver): Promise<void> {
  return phone.pressButton(phone.t('plans.title'));
}

async function openNewPlan(phone: PhoneDriver): Promise<void> {
  await openPlans(phone);
  await phone.pressButton(phone.t('plans.planTheDay'));
}

async function openCrewRoute(phone: PhoneDriver): Promise<void> {
  await openPlans(phone);
  await phone.pressButton(phone.t('common.stream.trash'));
}

/** Shows the demo's published plan with `fields` overwritten. */
function buildPlanScenario(name: string, fields: Partial<Plan>): PhoneScenario {
  return {
    name,
    isLong: fields.status === 'ready',
    prepare: (phone) => phone.overrideResponse(PLAN_PATHNAME, fields),
    async interact(phone) {
      await openPlans(phone);
      await phone.pressButton(phone.t('plans.status.published'));
    },
  };
}

const scenarios: PhoneScenario[] = [
  ...listStateScenarios({ name: 'plans', isLong: true, interact: openPlans }, /^\/(plans|routes|skips)$/),
  ...listStateScenarios({ name: 'plan-new', isLong: true, interact: openNewPlan }, '/vehicles'),
  buildPlanScenario('plan-running', { status: 'running', progressPct: 45 }),
  buildPlanScenario('plan-ready', {
    status: 'ready',
    unassignedContainers: [{ containerId: 'island', label: 'Island jetty', reason: 'off_road_network' }],
  }),
  buildPlanScenario('plan-empty', { status: 'ready', routes: [], unassignedContainers: [] }),
  buildPlanScenario('plan-failed', {
    status: 'failed',
    failureReason: 'The server restarted while planning.',
  }),
  { name: 'plan-crew-route', interact: openCrewRoute },
  {
    name: 'plan-change-driver',
    async interact(phone) {
      await openCrewRoute(phone);
      await phone.pressButton(phone.t('plans.changeDriver'));
    },
  },
];

export const PLAN_SCENARIOS = scenarios.map((scenario): PhoneScenario => ({
  ...scenario,
  user: 'supervisor',
  needsPublishedPlan: true,
}));
