import {
  needsDistanceConfirmation,
  RELOCATION_LIMIT_METERS,
  type Position,
  type Report,
  type ReportInput,
  type ReportReview,
} from '@fillway/core';
import { clampTime } from '../clampTime';
import type { UserContext } from '../context';
import { runTransaction } from '../database/transaction';
import { ConflictError, ValidationError } from '../errors';
import { findNearestAddress } from '../models/addressModel';
import { getContainerSummary } from '../models/containerModel';
import { getVisibleReport, insertReport, updateReportReview } from '../models/reportModel';
import { listUserIdsByRole } from '../models/userModel';
import { touchContainers } from './containerSyncService';
import { notifyOtherUsers } from './notificationService';
import { relocateContainer } from './relocationService';

function getNewPosition({
  type,
  newLat,
  newLng,
}: Pick<Report, 'type' | 'newLat' | 'newLng'>): Position | null {
  return type === 'relocated' && newLat !== null && newLng !== null ? { lat: newLat, lng: newLng } : null;
}

/** Syncs the container's openReports and notifies `recipientIds`. */
function publishReport(context: UserContext, id: string, recipientIds: string[]): Report {
  const { database, orgId, user } = context;
  const report = getVisibleReport(database, user, id);
  const { containerId, containerLabel, type, status } = report;
  touchContainers(context, orgId, [containerId]);
  notifyOtherUsers(context, recipientIds, {
    type: 'report',
    data: { reportId: id, containerId, containerLabel, reportType: type, status, userName: user.name },
  });
  return report;
}

export function createReport(context: UserContext, input: ReportInput, photos: Buffer[]): Report {
  const { database, clock, orgId, user } = context;
  const container = getContainerSummary(database, orgId, input.containerId);
  const newPosition = getNewPosition(input);
  if (
    newPosition !== null &&
    needsDistanceConfirmation(container, newPosition) &&
    !input.isDistanceConfirmed
  ) {
    const message = `A relocation of more than ${RELOCATION_LIMIT_METERS} m requires isDistanceConfirmed`;
    throw new ValidationError(message, { field: 'isDistanceConfirmed', value: false });
  }

  const report = {
    ...input,
    createdAt: clampTime(input.createdAt, clock()),
    newLat: newPosition?.lat ?? null,
    newLng: newPosition?.lng ?? null,
    newAddress: newPosition && findNearestAddress(database, orgId, newPosition),
  };
  return runTransaction(context, () => {
    insertReport(database, user, report, photos);
    return publishReport(context, report.id, listUserIdsByRole(database, orgId, 'supervisor'));
  });
}

/** Repeating a review changes nothing. A different outcome for a reviewed report is a conflict. */
export function reviewReport(context: UserContext, id: string, review: ReportReview): Report {
  const { database, clock, orgId, user } = context;
  return runTransaction(context, () => {
    const report = getVisibleReport(database, user, id);
    const { status, reviewerName } = report;
    if (status === review.status) return report;
    if (status !== 'open')
      throw new ConflictError(`Already ${status} by ${reviewerName}`, { status, userName: reviewerName });

    updateReportReview(database, user, id, review, clock());
    const newPosition = getNewPosition(report);
    if (review.status === 'resolved' && newPosition !== null) {
      relocateContainer(context, orgId, report.containerId, newPosition);
    }
    return publishReport(context, id, [report.userId]);
  });
}
