import { pageQuerySchema, teamChangesSchema, teamInputSchema } from '@fillway/core';
import type { Request, Response } from 'express';
import { listTeams } from '../models/teamModel';
import { parseInput, parseQuery } from '../parseInput';
import { changeTeam, createTeam, removeTeam } from '../services/teamService';

export function getTeams(request: Request, response: Response): void {
  const { database, orgId } = request.context;
  response.json(listTeams(database, orgId, parseQuery(pageQuerySchema, request.query)));
}

export async function postTeam({ context, body }: Request, response: Response): Promise<void> {
  response.status(201).json(await createTeam(context, context.orgId, parseInput(teamInputSchema, body)));
}

export async function patchTeam(
  { context, params, body }: Request<{ id: string }>,
  response: Response,
): Promise<void> {
  response.json(await changeTeam(context, context.orgId, params.id, parseInput(teamChangesSchema, body)));
}

export async function deleteTeamById(
  { context, params }: Request<{ id: string }>,
  response: Response,
): Promise<void> {
  await removeTeam(context, context.orgId, params.id);
  response.sendStatus(204);
}
