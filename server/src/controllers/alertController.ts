import { alertQuerySchema, type AlertPage } from '@fillway/core';
import type { Request, Response } from 'express';
import { getUserContext } from '../context';
import {
  countUnreadAlerts,
  getAlert,
  listAlerts,
  markAlertRead,
  markAllAlertsRead,
} from '../models/alertModel';
import { getContainerSummary } from '../models/containerModel';
import { parseQuery } from '../parseInput';

export function getAlerts(request: Request, response: Response<AlertPage>): void {
  const { database, user } = getUserContext(request);
  const query = parseQuery(alertQuerySchema, request.query);
  if (query.containerId !== undefined) getContainerSummary(database, user.orgId, query.containerId);
  const page = listAlerts(database, user, query);
  response.json({ ...page, unreadCount: countUnreadAlerts(database, user) });
}

export function patchAlertRead(request: Request<{ id: string }>, response: Response): void {
  const { database, user } = getUserContext(request);
  const alert = getAlert(database, user, request.params.id);
  markAlertRead(database, user, alert.id);
  response.json({ ...alert, read: true });
}

export function postAlertsReadAll(request: Request, response: Response): void {
  const { database, user } = getUserContext(request);
  markAllAlertsRead(database, user);
  response.sendStatus(204);
}
