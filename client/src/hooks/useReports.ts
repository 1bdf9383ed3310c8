import type { Page, Report, ReportStatus } from '@fillway/core';
import {
  useInfiniteQuery,
  useQuery,
  type InfiniteData,
  type QueryClient,
  type UseInfiniteQueryResult,
  type UseQueryResult,
} from '@tanstack/react-query';
import { useStore } from 'zustand';
import { QUERY_ROOTS } from '../api/queryRoots';
import type { UserApi } from '../api/userApi';
import type { QueueItem } from '../stores/queueStore';
import { CURSOR_PAGINATION, PAGE_SIZE } from './cursorPagination';
import type { PhotoSource } from './useDeviceViews';
import { useUser, useUserServices } from './useServices';

/** A report that is on the server or still in this phone's queue. */
export interface ReportEntry extends Omit<Report, 'photoUris' | 'syncState'> {
  photoSources: PhotoSource[];
  syncState: QueueItem['syncState'];
  /** Null once the entry comes from the server. */
  queueItem: QueueItem | null;
}

type ReportPages = InfiniteData<Page<Report>>;

const LIST_KEY = [QUERY_ROOTS.reports, 'list'];

function convertToEntry({ photoUris, ...report }: Report, api: UserApi): ReportEntry {
  return { ...report, photoSources: photoUris.map(api.getPhotoSource), queueItem: null };
}

/** Newest first. Includes reports that have just synced, which the server's list may not show yet. */
function useQueuedReports(): ReportEntry[] {
  const { queue, reportDrafts } = useUserServices();
  const user = useUser();
  const { items, syncedItems } = useStore(queue.store);
  return [...syncedItems, ...items]
    .filter((item) => item.kind === 'report')
    .toReversed()
    .map((item) => ({
      ...item.input,
      containerLabel: item.containerLabel,
      userId: user.id,
      userName: user.name,
      status: 'open',
      newAddress: null,
      resolutionNote: null,
      reviewerName: null,
      reviewedAt: null,
      photoSources: item.photoFileNames.map((fileName) => ({ uri: reportDrafts.getPhotoUri(fileName) })),
      syncState: item.syncState,
      queueItem: item,
    }));
}

/** The unfiltered list as last fetched, which lets a filter or a report open at once and offline. */
function getCachedList(queryClient: QueryClient): { reports?: Report[]; updatedAt?: number } {
  const state = queryClient.getQueryState<ReportPages>([...LIST_KEY, null]);
  return { reports: state?.data?.pages.flatMap((page) => page.items), updatedAt: state?.dataUpdatedAt };
}

export function useReportList(status: ReportStatus | null): {
  query: UseInfiniteQueryResult;
  reports: ReportEntry[];
} {
  const { api, queryClient } = useUserServices();
  const queuedReports = useQueuedReports();
  const query = useInfiniteQuery({
    queryKey: [...LIST_KEY, status],
    queryFn: ({ pageParam }) =>
      api.getReportPage({ status: status ?? undefined, cursor: pageParam, limit: PAGE_SIZE }),
    ...CURSOR_PAGINATION,
    initialData() {
      const items = getCachedList(queryClient).reports?.filter((report) => report.status === status);
      return items && { pages: [{ items, nextCursor: null }], pageParams: [undefined] };
    },
    initialDataUpdatedAt: () => getCachedList(queryClient).updatedAt,
    staleTime: 0,
  });

  const storedReports = query.data?.pages.flatMap((page) => page.items) ?? [];
  const unlistedReports = queuedReports.filter(
    (report) =>
      (status === null || report.status === status) && !storedReports.some(({ id }) => id === report.id),
  );
  return {
    query,
    reports: [...unlistedReports, ...storedReports.map((report) => convertToEntry(report, api))],
  };
}

export function useReport(reportId: string): {
  query: UseQueryResult<Report>;
  report: ReportEntry | undefined;
} {
  const { api, queryClient } = useUserServices();
  const queuedReport = useQueuedReports().find(({ id }) => id === reportId);
  const query = useQuery({
    queryKey: [QUERY_ROOTS.reports, 'detail', reportId],
    queryFn: () => api.getReport(reportId),
    enabled: queuedReport === undefined || queuedReport.syncState === 'synced',
    initialData: () => getCachedList(queryClient).reports?.find(({ id }) => id === reportId),
    initialDataUpdatedAt: () => getCachedList(queryClient).updatedAt,
    staleTime: 0,
  });
  return { query, report: query.data ? convertToEntry(query.data, api) : queuedReport };
}
