import { alertRuleChangesSchema, alertRuleInputSchema, pageQuerySchema } from '@fillway/core';
import type { Request, Response } from 'express';
import { createId } from '../database/ids';
import { getAlertRule, listAlertRules } from '../models/alertRuleModel';
import { parseInput, parseQuery } from '../parseInput';
import { removeAlertRule, storeAlertRule } from '../services/alertRuleService';

export function getAlertRules(request: Request, response: Response): void {
  const { database, orgId } = request.context;
  response.json(listAlertRules(database, orgId, parseQuery(pageQuerySchema, request.query)));
}

export function postAlertRule(request: Request, response: Response): void {
  const { context } = request;
  const input = parseInput(alertRuleInputSchema, request.body);
  response.status(201).json(storeAlertRule(context, context.orgId, createId(), input));
}

export function patchAlertRule(request: Request<{ id: string }>, response: Response): void {
  const { context } = request;
  const rule = getAlertRule(context.database, context.orgId, request.params.id);
  const changes = parseInput(alertRuleChangesSchema, request.body);
  // A threshold is in the unit of its event type, so it does not carry over to another one.
  const threshold = (changes.eventType ?? rule.eventType) === rule.eventType ? rule.threshold : null;
  const input = parseInput(alertRuleInputSchema, { ...rule, threshold, ...changes });
  response.json(storeAlertRule(context, context.orgId, rule.id, input));
}

export function deleteAlertRuleById(request: Request<{ id: string }>, response: Response): void {
  removeAlertRule(request.context, request.context.orgId, request.params.id);
  response.sendStatus(204);
}
