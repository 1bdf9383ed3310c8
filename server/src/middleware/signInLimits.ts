import { once } from 'node:events';
import { loginInputSchema, MINUTE_MS } from '@fillway/core';
import type { Request, RequestHandler } from 'express';
import { ipKeyGenerator, rateLimit } from 'express-rate-limit';
import { LRUCache } from 'lru-cache';
import pLimit, { type LimitFunction } from 'p-limit';
import { getUserContext } from '../context';
import { TooManyRequestsError } from '../errors';
import { parseInput } from '../parseInput';

const WINDOW_MINUTES = 15;
const FAILURES_PER_ACCOUNT_AND_ADDRESS = 10;
const FAILURES_PER_ACCOUNT = 100;
const FAILURES_PER_ADDRESS = 1000;
const FAILURE_STATUSES = [401, 422];
const MAX_QUEUE_COUNT = 1000;

function getAddress(request: Request): string {
  return ipKeyGenerator(request.ip ?? '');
}

function getEmail(request: Request): string {
  return parseInput(loginInputSchema, request.body).email;
}

function getAddressAndEmail(request: Request): string {
  return `${getAddress(request)} ${getEmail(request)}`;
}

function limitFailures(limit: number, getKey: (request: Request) => string): RequestHandler {
  const message = `Too many failed attempts: the limit is ${limit} in ${WINDOW_MINUTES} minutes`;
  return rateLimit({
    windowMs: WINDOW_MINUTES * MINUTE_MS,
    limit,
    keyGenerator: getKey,
    skipSuccessfulRequests: true,
    requestWasSuccessful: (_request, response) => !FAILURE_STATUSES.includes(response.statusCode),
    handler: (_request, _response, next) => next(new TooManyRequestsError(message, { limit })),
  });
}

/** rateLimit counts a request as failed until it has finished, so attempts with one key run sequentially. */
function serializeAttempts(getKey: (request: Request) => string): RequestHandler {
  const queues = new LRUCache<string, LimitFunction>({ max: MAX_QUEUE_COUNT, memoMethod: () => pLimit(1) });
  return (request, response, next) => {
    const enqueueAttempt = queues.memo(getKey(request));
    return enqueueAttempt(async () => {
      if (response.closed) return;
      next();
      await once(response, 'close');
    });
  };
}

/**
 * A depot shares one address, so the strict limit applies to one account at one address. The wider limits stop
 * guessing across many accounts and from many addresses. A refused attempt does not reach the limits after it.
 */
export function createLoginLimits(): RequestHandler[] {
  return [
    serializeAttempts(getAddressAndEmail),
    limitFailures(FAILURES_PER_ACCOUNT_AND_ADDRESS, getAddressAndEmail),
    limitFailures(FAILURES_PER_ADDRESS, getAddress),
    limitFailures(FAILURES_PER_ACCOUNT, getEmail),
  ];
}

/** Bounds the requests that invalid tokens make the server send to an issuer. */
export function createSsoLimit(): RequestHandler {
  return limitFailures(FAILURES_PER_ADDRESS, getAddress);
}

/** Stops the holder of an unlocked phone from guessing currentPassword. */
export function createPasswordChangeLimit(): RequestHandler {
  return limitFailures(FAILURES_PER_ACCOUNT_AND_ADDRESS, (request) => getUserContext(request).user.id);
}
