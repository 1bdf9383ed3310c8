import path from 'node:path';
import {
  OpenApiGeneratorV31,
  OpenAPIRegistry,
  type RouteConfig,
  type ZodContentObject,
} from '@asteasolutions/zod-to-openapi';
import * as core from '@fillway/core';
import { z } from 'zod';
import rootPackage from '../../../package.json' with { type: 'json' };
import { OPERATIONS_BY_ACCESS, type Access, type Content, type Operation } from './operations';

export const DOCUMENT_FILE = path.resolve(import.meta.dirname, '../../../docs/openapi.json');

const PATH_PARAMETER_PATTERN = /:(\w+)/g;

const ACCESS_DESCRIPTIONS: Record<Access, string> = {
  public: 'No credential.',
  user: 'The session token of any user.',
  supervisor: 'The session token of a supervisor.',
  ingest: 'An API key, or the session token of a supervisor.',
};

/** Schemas that several operations share. Each appears once, under components. */
const NAMED_SCHEMAS = {
  Alert: core.alertSchema,
  AlertRule: core.alertRuleSchema,
  Collection: core.collectionSchema,
  Container: core.containerSchema,
  Error: core.errorResponseSchema,
  InventoryImportResult: core.inventoryImportResultSchema,
  Organization: core.organizationSchema,
  Plan: core.planSchema,
  PublishedRoute: core.publishedRouteSchema,
  Report: core.reportSchema,
  Site: core.siteSchema,
  Skip: core.skipSchema,
  Team: core.teamSchema,
  User: core.userSchema,
  Vehicle: core.vehicleSchema,
};

function describeContent(content: Content): ZodContentObject {
  const schemas = content instanceof z.ZodType ? { 'application/json': content } : content;
  return Object.fromEntries(Object.entries(schemas).map(([mediaType, schema]) => [mediaType, { schema }]));
}

function describeRoute(
  route: string,
  access: string,
  { summary, query, body, response, status }: Operation,
): RouteConfig {
  const [method, expressPath] = route.split(' ');
  const parameters = [...expressPath.matchAll(PATH_PARAMETER_PATTERN)].map(([, name]) => [name, z.string()]);
  return {
    method: method.toLowerCase() as RouteConfig['method'],
    path: expressPath.replace(PATH_PARAMETER_PATTERN, '{$1}'),
    summary,
    tags: [access],
    security: access === 'public' ? [] : [{ bearer: [] }],
    request: {
      params: z.object(Object.fromEntries(parameters)),
      query,
      body: body && { required: true, content: describeContent(body) },
    },
    responses: {
      [status ?? (response ? 200 : 204)]: {
        description: 'Success',
        ...(response && { content: describeContent(response) }),
      },
      default: { description: 'Error', content: describeContent(core.errorResponseSchema) },
    },
  };
}

export function buildDocument(): object {
  for (const [id, schema] of Object.entries(NAMED_SCHEMAS)) z.globalRegistry.add(schema, { id });
  const registry = new OpenAPIRegistry();
  registry.registerComponent('securitySchemes', 'bearer', { type: 'http', scheme: 'bearer' });
  for (const [access, operations] of Object.entries(OPERATIONS_BY_ACCESS)) {
    for (const [route, operation] of Object.entries(operations)) {
      registry.registerPath(describeRoute(route, access, operation));
    }
  }
  return new OpenApiGeneratorV31(registry.definitions).generateDocument({
    openapi: '3.1.0',
    info: {
      title: 'Fillway API',
      version: rootPackage.version,
      description: 'See api.md for conventions and the push socket.',
    },
    tags: Object.entries(ACCESS_DESCRIPTIONS).map(([name, description]) => ({ name, description })),
  });
}
