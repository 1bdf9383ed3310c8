import type { SensorMessage } from '@fillway/core';
import type { RequestHandler } from 'express';
import { UnsupportedMediaTypeError } from '../errors';
import { commitReadings } from '../services/readingService';

/** Returns no message for an event that carries no measurement. `now` dates an event that has no time. */
type WebhookParser = (body: unknown, now: Date) => SensorMessage[];

/** Platforms disable a webhook that keeps failing, so an unknown device or an unusable value still gets 200. */
export function createWebhookHandler(parseBody: WebhookParser): RequestHandler {
  return async (request, response) => {
    const { context, body } = request;
    if (body === undefined) {
      throw new UnsupportedMediaTypeError(
        `Expected Content-Type application/json, received ${request.get('Content-Type') ?? 'none'}`,
      );
    }
    response.json(await commitReadings(context, context.orgId, parseBody(body, context.clock())));
  };
}
