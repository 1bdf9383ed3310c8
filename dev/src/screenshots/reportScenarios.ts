import type { ReportType } from '@fillway/core';
import { openContainer } from './containerScenarios';
import type { PhoneDriver, PhoneScenario } from './PhoneDriver';
import { listStateScenarios } from './stateScenarios';

async function openForm(phone: PhoneDriver): Promise<void> {
  await openContainer(phone);
  await phone.pressButton(phone.t('container.reportProblem'));
}

async function completeForm(phone: PhoneDriver): Promise<void> {
  await openForm(phone);
  await phone.pressControl('checkbox', phone.t('reportForm.phrase.body'));
  await phone.pressButton(phone.t('reportForm.camera'));
  await phone.pressButton(phone.t('reportForm.shutter'));
}

async function openReport(phone: PhoneDriver, type: ReportType): Promise<void> {
  await phone.openTab('reports');
  await phone.pressControl('radio', phone.t('reports.status.open'));
  await phone.pressButton(phone.t(`common.reportType.${type}`));
}

async function submitAndOpenReports(phone: PhoneDriver): Promise<void> {
  await phone.pressButton(phone.t('reportForm.submit'));
  await phone.tapNotification({ screen: 'due' });
  await phone.openTab('reports');
}

export const REPORT_SCENARIOS: PhoneScenario[] = [
  ...listStateScenarios(
    { name: 'reports', user: 'supervisor', interact: (phone) => phone.openTab('reports') },
    '/reports',
  ),
  {
    name: 'reports-refused',
    async interact(phone) {
      await completeForm(phone);
      const error = { code: 'not_found', message: 'The container was not found' };
      await phone.page.route('**/reports', (route) => route.fulfill({ status: 404, json: { error } }));
      await submitAndOpenReports(phone);
    },
  },
  {
    name: 'report-pending',
    async interact(phone) {
      await completeForm(phone);
      await phone.setNetwork('offline');
      await submitAndOpenReports(phone);
      await phone.pressButton(phone.t('reportForm.phrase.body'));
    },
  },
  { name: 'report-damaged', user: 'supervisor', interact: (phone) => openReport(phone, 'damaged') },
  { name: 'report-relocated', user: 'supervisor', interact: (phone) => openReport(phone, 'relocated') },
  {
    name: 'report-review',
    user: 'supervisor',
    async interact(phone) {
      await openReport(phone, 'relocated');
      await phone.pressButton(phone.t('reports.resolve'));
    },
  },
  {
    name: 'report-resolved',
    user: 'supervisor',
    async interact(phone) {
      await phone.openTab('reports');
      await phone.pressButton(phone.t('reports.status.resolved'));
    },
  },
  {
    name: 'report-error',
    prepare: (phone) => phone.failRequests('/reports/uncached'),
    interact: (phone) => phone.tapNotification({ screen: 'report', reportId: 'uncached' }),
  },
  { name: 'report-form', interact: openForm },
  { name: 'report-form-complete', isLong: true, interact: completeForm },
  {
    name: 'report-form-camera',
    async interact(phone) {
      await openForm(phone);
      await phone.pressButton(phone.t('reportForm.camera'));
    },
  },
  {
    name: 'report-form-relocated',
    isLong: true,
    async interact(phone) {
      await openForm(phone);
      await phone.page.evaluate(async () => {
        const { location } = window.preview.device;
        const fix = (await location.getCurrentFix())!;
        await location.moveDevice({ lat: fix.lat + 0.04, lng: fix.lng });
      });
      await phone.pressControl('radio', phone.t('common.reportType.relocated'));
      await phone.pressButton(phone.t('reportForm.useMyPosition'));
    },
  },
  {
    name: 'report-form-invalid',
    async interact(phone) {
      await openForm(phone);
      await phone.setNetwork('offline');
      await phone.pressButton(phone.t('reportForm.submit'));
    },
  },
];
