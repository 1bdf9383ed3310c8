import {
  LIMITS,
  MINUTE_MS,
  type AlertPage,
  type AlertQuery,
  type AlertRule,
  type AlertRuleChanges,
  type AlertRuleInput,
  type Collection,
  type CollectionInput,
  type ContainerPage,
  type ContainerQuery,
  type DeviceInput,
  type Organization,
  type Page,
  type PageQuery,
  type PasswordChange,
  type Plan,
  type PlanPaths,
  type PlanRequest,
  type PlanSummary,
  type Position,
  type PublishedRoute,
  type PushNotification,
  type Report,
  type ReportInput,
  type ReportQuery,
  type ReportReview,
  type SensorReading,
  type Skip,
  type SkipInput,
  type Team,
  type TravelTimes,
  type UndoInput,
  type User,
  type Vehicle,
} from '@fillway/core';
import type { AxiosRequestConfig } from 'axios';
import {
  createHttpClient,
  type FilePart,
  type HttpSession,
  type HttpTransport,
  type MultipartEntry,
} from './httpClient';

// On Android a timeout spans the whole transfer, so large bodies need longer ones.
const UPLOAD_TIMEOUT_MS = 3 * MINUTE_MS;
const CONTAINER_PAGE_TIMEOUT_MS = MINUTE_MS;
const CHART_READING_COUNT = 24;

/** Every route that the phone calls with a session. A method that returns an array has fetched all pages. */
export interface UserApi {
  getCurrentUser(): Promise<User>;
  changePassword(input: PasswordChange): Promise<void>;
  getOrganization(): Promise<Organization>;
  listTeams(): Promise<Team[]>;
  listUsers(): Promise<User[]>;
  registerDevice(input: DeviceInput): Promise<void>;
  /** Oldest first. */
  listNotifications(afterId: number): Promise<PushNotification[]>;

  getContainerPage(query: ContainerQuery): Promise<ContainerPage>;
  /** The last 24, newest first. */
  listRecentReadings(containerId: string): Promise<SensorReading[]>;
  findAddress(position: Position): Promise<string | null>;

  createCollection(input: CollectionInput): Promise<Collection>;
  undoCollection(collectionId: string, input: UndoInput): Promise<void>;
  createSkip(input: SkipInput): Promise<Skip>;
  getSkipPage(query: Partial<PageQuery> & { containerId?: string }): Promise<Page<Skip>>;

  createReport(input: ReportInput, photos: FilePart[]): Promise<Report>;
  getReportPage(query: Partial<ReportQuery>): Promise<Page<Report>>;
  getReport(reportId: string): Promise<Report>;
  reviewReport(reportId: string, review: ReportReview): Promise<Report>;
  /** The image source for one of a report's `photoUris`. */
  getPhotoSource(photoUri: string): { uri: string; headers: Record<string, string> };

  getAlertPage(query: Partial<AlertQuery>): Promise<AlertPage>;
  markAlertRead(alertId: string): Promise<void>;
  markAllAlertsRead(): Promise<void>;
  listAlertRules(): Promise<AlertRule[]>;
  createAlertRule(input: AlertRuleInput): Promise<AlertRule>;
  updateAlertRule(ruleId: string, changes: AlertRuleChanges): Promise<AlertRule>;
  deleteAlertRule(ruleId: string): Promise<void>;

  getTravelTimes(points: Position[]): Promise<TravelTimes>;
  getOwnPublishedRoute(): Promise<PublishedRoute | null>;
  listPublishedRoutes(): Promise<PublishedRoute[]>;
  reassignPublishedRoute(routeId: string, driverUserId: string): Promise<PublishedRoute>;
  withdrawPublishedRoute(routeId: string): Promise<void>;
  listVehicles(): Promise<Vehicle[]>;
  getPlanPage(query: Partial<PageQuery>): Promise<Page<PlanSummary>>;
  createPlan(input: PlanRequest): Promise<{ id: string }>;
  getPlan(planId: string): Promise<Plan>;
  getPlanPaths(planId: string): Promise<PlanPaths>;
  cancelPlan(planId: string): Promise<void>;
  publishPlan(planId: string): Promise<void>;
}

function listReportEntries(input: ReportInput, photos: FilePart[]): MultipartEntry[] {
  const fields = Object.entries(input).filter(([, value]) => value !== null);
  return [
    ...fields.map(([name, value]): MultipartEntry => [name, String(value)]),
    ...photos.map((photo): MultipartEntry => ['photos', photo]),
  ];
}

export function createUserApi(transport: HttpTransport, session: HttpSession): UserApi {
  const client = createHttpClient(transport, session);

  async function sendGet<Body>(path: string, params?: object, config?: AxiosRequestConfig): Promise<Body> {
    return (await client.get(path, { params, ...config })).data;
  }

  async function sendPost<Body>(path: string, body?: unknown, config?: AxiosRequestConfig): Promise<Body> {
    return (await client.post(path, body, config)).data;
  }

  async function sendPatch<Body>(path: string, body?: object): Promise<Body> {
    return (await client.patch(path, body)).data;
  }

  async function getAllPages<Item>(path: string, params?: object): Promise<Item[]> {
    const items: Item[] = [];
    let cursor: string | null = null;
    do {
      const page: Page<Item> = await sendGet(path, { ...params, cursor, limit: LIMITS.pageSize });
      items.push(...page.items);
      cursor = page.nextCursor;
    } while (cursor !== null);
    return items;
  }

  return {
    getCurrentUser: () => sendGet('/me'),
    changePassword: (input) => sendPost('/me/password', input),
    getOrganization: () => sendGet('/organization'),
    listTeams: () => getAllPages('/teams'),
    listUsers: () => getAllPages('/users'),
    registerDevice: (input) => sendPost('/devices', input),
    listNotifications: (afterId) => getAllPages('/notifications', { afterId }),

    getContainerPage: (query) => sendGet('/containers', query, { timeout: CONTAINER_PAGE_TIMEOUT_MS }),
    async listRecentReadings(containerId) {
      const path = `/containers/${containerId}/readings`;
      return (await sendGet<Page<SensorReading>>(path, { limit: CHART_READING_COUNT })).items;
    },
    async findAddress({ lat, lng }) {
      return (await sendGet<{ address: string | null }>('/geocode/reverse', { lat, lng })).address;
    },

    createCollection: (input) => sendPost('/collections', input),
    undoCollection: (collectionId, input) => sendPost(`/collections/${collectionId}/undo`, input),
    createSkip: (input) => sendPost('/skips', input),
    getSkipPage: (query) => sendGet('/skips', query),

    async createReport(input, photos) {
      const body = await transport.createMultipartBody(listReportEntries(input, photos));
      return sendPost('/reports', body, { timeout: UPLOAD_TIMEOUT_MS });
    },
    getReportPage: (query) => sendGet('/reports', query),
    getReport: (reportId) => sendGet(`/reports/${reportId}`),
    reviewReport: (reportId, review) => sendPatch(`/reports/${reportId}`, review),
    getPhotoSource: (photoUri) => ({
      uri: `${transport.apiUrl}${photoUri}`,
      headers: { Authorization: `Bearer ${session.token}` },
    }),

    getAlertPage: (query) => sendGet('/alerts', query),
    markAlertRead: (alertId) => sendPatch(`/alerts/${alertId}/read`),
    markAllAlertsRead: () => sendPost('/alerts/read-all'),
    listAlertRules: () => getAllPages('/alert-rules'),
    createAlertRule: (input) => sendPost('/alert-rules', input),
    updateAlertRule: (ruleId, changes) => sendPatch(`/alert-rules/${ruleId}`, changes),
    deleteAlertRule: (ruleId) => client.delete(`/alert-rules/${ruleId}`),

    getTravelTimes: (points) =>
      sendPost('/travel-times', { points: points.map(({ lat, lng }) => ({ lat, lng })) }),
    getOwnPublishedRoute: () => sendGet('/me/route'),
    listPublishedRoutes: () => getAllPages('/routes'),
    reassignPublishedRoute: (routeId, driverUserId) => sendPatch(`/routes/${routeId}`, { driverUserId }),
    withdrawPublishedRoute: (routeId) => client.delete(`/routes/${routeId}`),
    listVehicles: () => getAllPages('/vehicles'),
    getPlanPage: (query) => sendGet('/plans', query),
    createPlan: (input) => sendPost('/plans', input),
    getPlan: (planId) => sendGet(`/plans/${planId}`),
    getPlanPaths: (planId) => sendGet(`/plans/${planId}/paths`),
    cancelPlan: (planId) => sendPost(`/plans/${planId}/cancel`),
    publishPlan: (planId) => sendPost(`/plans/${planId}/publish`),
  };
}
