import { pageQuerySchema, userChangesSchema, userInputSchema } from '@fillway/core';
import type { Request, Response } from 'express';
import { getUserContext } from '../context';
import { listUsers } from '../models/userModel';
import { parseInput, parseQuery } from '../parseInput';
import { hashPassword } from '../services/passwordService';
import { changeUser, createUser } from '../services/userService';

export function getUsers(request: Request, response: Response): void {
  const { database, orgId } = request.context;
  response.json(listUsers(database, orgId, parseQuery(pageQuerySchema, request.query)));
}

export async function postUser(request: Request, response: Response): Promise<void> {
  const { context } = request;
  const { password, ...profile } = parseInput(userInputSchema, request.body);
  const passwordHash = await hashPassword(password, context.config.bcryptCost);
  response.status(201).json(createUser(context, { ...profile, orgId: context.orgId }, passwordHash));
}

export async function patchUser(request: Request<{ id: string }>, response: Response): Promise<void> {
  const changes = parseInput(userChangesSchema, request.body);
  response.json(await changeUser(getUserContext(request), request.params.id, changes));
}
