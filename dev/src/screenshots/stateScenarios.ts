import type { PhoneScenario } from './PhoneDriver';

/** A screen in its normal, empty, error and offline states. `pathname` matches the lists that it requests. */
export function listStateScenarios(
  scenario: PhoneScenario,
  pathname: string | RegExp,
  emptyPageFields = {},
): PhoneScenario[] {
  const { name } = scenario;
  const variant = { ...scenario, isLong: false };
  const emptyPage = { items: [], nextCursor: null, ...emptyPageFields };
  return [
    scenario,
    { ...variant, name: `${name}-empty`, prepare: (phone) => phone.overrideResponse(pathname, emptyPage) },
    { ...variant, name: `${name}-error`, prepare: (phone) => phone.failRequests(pathname) },
    {
      ...variant,
      name: `${name}-offline`,
      async interact(phone) {
        await scenario.interact?.(phone);
        await phone.setNetwork('offline');
      },
    },
  ];
}
