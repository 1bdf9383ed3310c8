import { loginInputSchema, passwordChangeSchema, ssoConfigQuerySchema, ssoInputSchema } from '@fillway/core';
import type { Request, Response } from 'express';
import { getUserContext } from '../context';
import { NotFoundError, UnauthorizedError } from '../errors';
import { findSsoConfig } from '../models/ssoModel';
import { parseInput, parseQuery } from '../parseInput';
import { endSession, findUserByCredentials, startSession } from '../services/sessionService';
import { getEmailDomain, signInWithIdToken } from '../services/ssoService';
import { changeOwnPassword } from '../services/userService';

export async function postLogin(request: Request, response: Response): Promise<void> {
  const { context } = request.app.locals;
  const user = await findUserByCredentials(context, parseInput(loginInputSchema, request.body));
  if (user === undefined) throw new UnauthorizedError('Wrong e-mail or password');
  response.json(startSession(context, user));
}

export function getSsoConfig(request: Request, response: Response): void {
  const emailDomain = getEmailDomain(parseQuery(ssoConfigQuerySchema, request.query).email);
  const config = findSsoConfig(request.app.locals.context.database, emailDomain);
  if (config === undefined) throw new NotFoundError('Single sign-on for', emailDomain);
  response.json({ issuer: config.issuer, clientId: config.clientId });
}

export async function postSso(request: Request, response: Response): Promise<void> {
  response.json(
    await signInWithIdToken(request.app.locals.context, parseInput(ssoInputSchema, request.body)),
  );
}

export function postLogout(request: Request, response: Response): void {
  endSession(getUserContext(request));
  response.sendStatus(204);
}

export function getProfile(request: Request, response: Response): void {
  response.json(getUserContext(request).user);
}

export async function postPassword(request: Request, response: Response): Promise<void> {
  await changeOwnPassword(getUserContext(request), parseInput(passwordChangeSchema, request.body));
  response.sendStatus(204);
}
