import { loginInputSchema } from '@fillway/core';
import type { Request, Response } from 'express';
import { getUserContext } from '../context';
import { UnauthorizedError } from '../errors';
import { parseInput } from '../parseInput';
import { endSession, findUserByCredentials, startSession } from '../services/sessionService';

export async function postLogin(request: Request, response: Response): Promise<void> {
  const { context } = request.app.locals;
  const user = await findUserByCredentials(context, parseInput(loginInputSchema, request.body));
  if (user === undefined) throw new UnauthorizedError('Wrong e-mail or password');
  response.json(startSession(context, user));
}

export function postLogout(request: Request, response: Response): void {
  endSession(getUserContext(request));
  response.sendStatus(204);
}
