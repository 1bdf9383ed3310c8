import type { Position, ReportSummary } from '@fillway/core';

export interface AddressedPosition extends Position {
  address: string | null;
}

/** Null for a report that is not a relocation. */
export function getNewPosition({
  newLat = null,
  newLng = null,
}: Partial<Pick<ReportSummary, 'newLat' | 'newLng'>>): Position | null {
  return newLat === null || newLng === null ? null : { lat: newLat, lng: newLng };
}

export function getReportLocation(report: ReportSummary): AddressedPosition | null {
  const position = getNewPosition(report);
  return position && { ...position, address: report.newAddress };
}

/** The new position of the latest relocation among `openReports`. */
export function findReportedLocation(openReports: readonly ReportSummary[]): AddressedPosition | null {
  const newestFirst = [...openReports].sort(
    (first, second) => Date.parse(second.createdAt) - Date.parse(first.createdAt),
  );
  return newestFirst.map(getReportLocation).find((location) => location !== null) ?? null;
}
