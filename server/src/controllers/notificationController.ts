import { deviceInputSchema, notificationQuerySchema } from '@fillway/core';
import type { Request, Response } from 'express';
import { getUserContext } from '../context';
import { getLastNotificationId, listNotifications } from '../models/notificationModel';
import { upsertDevice } from '../models/sessionModel';
import { parseInput, parseQuery } from '../parseInput';

export function postDevice(request: Request, response: Response): void {
  const { database, sessionId } = getUserContext(request);
  const device = parseInput(deviceInputSchema, request.body);
  upsertDevice(database, sessionId, device);
  response.status(201).json(device);
}

export function getNotifications(request: Request, response: Response): void {
  const { database, user } = getUserContext(request);
  const query = parseQuery(notificationQuerySchema, request.query);
  response.json({
    ...listNotifications(database, user.id, query.afterId, query),
    lastId: getLastNotificationId(database),
  });
}
