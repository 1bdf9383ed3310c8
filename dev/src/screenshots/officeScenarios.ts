import type { PhoneDriver, PhoneScenario } from './PhoneDriver';
import { listStateScenarios } from './stateScenarios';

async function openRules(phone: PhoneDriver): Promise<void> {
  await phone.openTab('alerts');
  await phone.pressButton(phone.t('alertRules.title'));
}

async function openNewRule(phone: PhoneDriver): Promise<void> {
  await openRules(phone);
  await phone.pressButton(phone.t('alertRules.newRule'));
}

async function openPasswordForm(phone: PhoneDriver): Promise<void> {
  await phone.openTab('settings');
  await phone.pressButton(phone.t('settings.changePassword'));
}

/** Map, Alerts, Alert rules and Settings. */
export const OFFICE_SCENARIOS: PhoneScenario[] = [
  ...listStateScenarios({ name: 'map', interact: (phone) => phone.openTab('map') }, '/containers'),
  {
    name: 'map-nearby',
    async interact(phone) {
      await phone.openTab('map');
      await phone.pressButton(phone.t('map.showMyPosition'));
    },
  },
  ...listStateScenarios(
    { name: 'alerts', user: 'supervisor', interact: (phone) => phone.openTab('alerts') },
    '/alerts',
    { unreadCount: 0 },
  ),
  ...listStateScenarios({ name: 'rules', user: 'supervisor', interact: openRules }, '/alert-rules'),
  { name: 'rule-editor', user: 'supervisor', isLong: true, interact: openNewRule },
  {
    name: 'rule-editor-invalid',
    user: 'supervisor',
    isLong: true,
    async interact(phone) {
      await openNewRule(phone);
      await phone.setNetwork('offline');
      await phone.pressControl('radio', phone.t('common.eventType.fill_spike'));
      await phone.pressControl('radio', phone.t('alertRules.scopeType.team'));
      await phone.pressButton(phone.t('common.save'));
    },
  },
  { name: 'settings', user: 'supervisor', isLong: true, interact: (phone) => phone.openTab('settings') },
  {
    name: 'settings-notifications-denied',
    prepare: (phone) =>
      phone.page.evaluate(() => {
        window.preview.device.notifications.permissionStatus = 'denied';
      }),
    interact: (phone) => phone.openTab('settings'),
  },
  { name: 'password', interact: openPasswordForm },
  {
    name: 'password-invalid',
    async interact(phone) {
      await openPasswordForm(phone);
      await phone.setNetwork('offline');
      await phone.pressButton(phone.t('common.save'));
    },
  },
];
