import { loginInputSchema, MINUTE_MS } from '@fillway/core';
import type { Request, RequestHandler } from 'express';
import { ipKeyGenerator, rateLimit } from 'express-rate-limit';
import { getUserContext } from '../context';
import { TooManyRequestsError } from '../errors';
import { parseInput } from '../parseInput';

const WINDOW_MINUTES = 15;
const FAILURES_PER_ACCOUNT_AND_ADDRESS = 10;
const FAILURES_PER_ACCOUNT = 100;
const FAILURES_PER_ADDRESS = 1000;

function getAddress(request: Request): string {
  return ipKeyGenerator(request.ip ?? '');
}

function getEmail(request: Request): string {
  return parseInput(loginInputSchema, request.body).email;
}

function limitFailures(limit: number, getKey: (request: Request) => string): RequestHandler {
  const message = `Too many failed attempts: the limit is ${limit} in ${WINDOW_MINUTES} minutes`;
  return rateLimit({
    windowMs: WINDOW_MINUTES * MINUTE_MS,
    limit,
    keyGenerator: getKey,
    skipSuccessfulRequests: true,
    handler: (_request, _response, next) => next(new TooManyRequestsError(message, { limit })),
  });
}

/**
 * A depot shares one address, so the strict limit applies to one account at one address. The wider limits stop
 * guessing from many addresses and across many accounts. A refused attempt does not reach the limits after it.
 */
export function createSignInLimits(): RequestHandler[] {
  return [
    limitFailures(
      FAILURES_PER_ACCOUNT_AND_ADDRESS,
      (request) => `${getAddress(request)} ${getEmail(request)}`,
    ),
    limitFailures(FAILURES_PER_ADDRESS, getAddress),
    limitFailures(FAILURES_PER_ACCOUNT, getEmail),
  ];
}

/** Stops the holder of an unlocked phone from guessing currentPassword. */
export function createPasswordChangeLimit(): RequestHandler {
  return limitFailures(FAILURES_PER_ACCOUNT_AND_ADDRESS, (request) => getUserContext(request).user.id);
}
