import { useSyncExternalStore } from 'react';
import { Route, Routes } from 'react-router-dom';
import { getSessionToken, subscribeToSession } from './api/session';
import { AsyncBoundary } from './components/AsyncBoundary';
import { ConsoleLayout } from './components/layout/ConsoleLayout';
import { AlertRulesPage } from './pages/alerts/AlertRulesPage';
import { AlertsPage } from './pages/alerts/AlertsPage';
import { ApiKeysPage } from './pages/apiKeys/ApiKeysPage';
import { ContainerDetailPage } from './pages/containers/ContainerDetailPage';
import { ContainersPage } from './pages/containers/ContainersPage';
import { SitesPage } from './pages/fleet/SitesPage';
import { VehiclesPage } from './pages/fleet/VehiclesPage';
import { ImportPage } from './pages/import/ImportPage';
import { NotFoundPage } from './pages/NotFoundPage';
import { OverviewPage } from './pages/overview/OverviewPage';
import { PeoplePage } from './pages/people/PeoplePage';
import { PlanDetailPage } from './pages/plans/PlanDetailPage';
import { PlansPage } from './pages/plans/PlansPage';
import { RouteSheetsPage } from './pages/plans/RouteSheetsPage';
import { ReportDetailPage } from './pages/reports/ReportDetailPage';
import { ReportsPage } from './pages/reports/ReportsPage';
import { SettingsPage } from './pages/settings/SettingsPage';
import { SignInPage } from './pages/SignInPage';
import { StatisticsPage } from './pages/statistics/StatisticsPage';
import { TeamsPage } from './pages/teams/TeamsPage';

export function App() {
  const sessionToken = useSyncExternalStore(subscribeToSession, getSessionToken);
  if (sessionToken === null) return <SignInPage />;

  return (
    <AsyncBoundary key={sessionToken}>
      <Routes>
        <Route element={<ConsoleLayout sessionToken={sessionToken} />}>
          <Route index element={<OverviewPage />} />
          <Route path="containers" element={<ContainersPage />} />
          <Route path="containers/:containerId" element={<ContainerDetailPage />} />
          <Route path="plans" element={<PlansPage />} />
          <Route path="plans/:planId" element={<PlanDetailPage />} />
          <Route path="plans/:planId/sheets" element={<RouteSheetsPage />} />
          <Route path="alerts" element={<AlertsPage />} />
          <Route path="alerts/rules" element={<AlertRulesPage />} />
          <Route path="reports" element={<ReportsPage />} />
          <Route path="reports/:reportId" element={<ReportDetailPage />} />
          <Route path="statistics" element={<StatisticsPage />} />
          <Route path="import" element={<ImportPage />} />
          <Route path="people" element={<PeoplePage />} />
          <Route path="teams" element={<TeamsPage />} />
          <Route path="vehicles" element={<VehiclesPage />} />
          <Route path="sites" element={<SitesPage />} />
          <Route path="api-keys" element={<ApiKeysPage />} />
          <Route path="settings" element={<SettingsPage />} />
          <Route path="*" element={<NotFoundPage />} />
        </Route>
      </Routes>
    </AsyncBoundary>
  );
}
