import { apiErrorSchema } from '@steadwell/domain/api';
import { recordSchemas, tombstoneSchema } from '@steadwell/domain/records';
import { z } from 'zod';

import manifest from '../../../package.json' with { type: 'json' };
import { successStatusOf, type RouteSpec } from './route';

const BINARY = { type: 'string', contentMediaType: 'application/octet-stream' };
const WHO_MAY_CALL = { public: 'Anyone.', account: 'Any signed-in account.', reviewer: 'Reviewers only.' };

function jsonSchema(schema: z.ZodType, io: 'input' | 'output'): z.core.JSONSchema.BaseSchema {
  return z.toJSONSchema(schema, { io, unrepresentable: 'any' });
}

function jsonContent(schema: z.ZodType, io: 'input' | 'output'): object {
  return { 'application/json': { schema: jsonSchema(schema, io) } };
}

function parametersOf(schema: z.ZodObject | undefined, place: 'path' | 'query'): object[] {
  const { properties = {}, required = [] } = jsonSchema(schema ?? z.object({}), 'input');
  return Object.entries(properties).map(([name, property]) => ({
    name,
    in: place,
    required: required.includes(name),
    schema: property,
  }));
}

function requestBodyOf({ body, fileField }: RouteSpec): object | undefined {
  if (body) return { required: !body.safeParse({}).success, content: jsonContent(body, 'input') };
  if (!fileField) return undefined;
  const schema = { type: 'object', properties: { [fileField]: BINARY }, required: [fileField] };
  return { required: true, content: { 'multipart/form-data': { schema } } };
}

function replyContentOf({ reply, produces }: RouteSpec): object | undefined {
  if (reply) return jsonContent(reply, 'output');
  return produces && Object.fromEntries(produces.map((mime) => [mime, {}]));
}

function operationOf(route: RouteSpec): object {
  return {
    summary: route.summary,
    description: WHO_MAY_CALL[route.access],
    security: route.access === 'public' ? [] : [{ token: [] }],
    parameters: [...parametersOf(route.params, 'path'), ...parametersOf(route.query, 'query')],
    requestBody: requestBodyOf(route),
    responses: {
      [successStatusOf(route)]: { description: 'Done', content: replyContentOf(route) },
      default: { $ref: '#/components/responses/Refusal' },
    },
  };
}

/** An `$id` makes a schema the root for its own `#/$defs` references. */
function recordComponents(): object {
  const named = Object.entries({ ...recordSchemas, tombstone: tombstoneSchema });
  return Object.fromEntries(
    named.map(([name, schema]) => [name, { $id: `urn:steadwell:${name}`, ...jsonSchema(schema, 'input') }]),
  );
}

export function openApiDocument(routes: readonly RouteSpec[]): object {
  const paths: Record<string, object> = {};
  for (const route of routes) {
    const path = route.path.replace(/:(\w+)/g, '{$1}');
    paths[path] = { ...paths[path], [route.method.toLowerCase()]: operationOf(route) };
  }
  return {
    openapi: '3.1.0',
    info: { title: 'Steadwell', version: manifest.version },
    paths,
    components: {
      schemas: recordComponents(),
      responses: { Refusal: { description: 'Refused', content: jsonContent(apiErrorSchema, 'input') } },
      securitySchemes: { token: { type: 'http', scheme: 'bearer' } },
    },
  };
}
