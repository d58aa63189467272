import { Injectable, type INestApplication } from '@nestjs/common';
import { DocumentBuilder, SwaggerModule, type OpenAPIObject } from '@nestjs/swagger';
import { apiErrorSchema } from '@steadwell/domain/api';
import { recordSchemas, tombstoneSchema } from '@steadwell/domain/records';
import { z } from 'zod';

import manifest from '../../../package.json' with { type: 'json' };

function jsonSchema(schema: z.ZodType, io: 'input' | 'output' = 'input'): object {
  return z.toJSONSchema(schema, { io, target: 'openapi-3.0', unrepresentable: 'any' });
}

function describe(app: INestApplication): OpenAPIObject {
  const outline = new DocumentBuilder()
    .setTitle('Steadwell')
    .setVersion(manifest.version)
    .addSecurity('token', { type: 'http', scheme: 'bearer' })
    .addSecurityRequirements('token')
    .addGlobalResponse({ status: 'default', description: 'Refused', schema: jsonSchema(apiErrorSchema) })
    .build();
  // A push checks each record by itself, so no route's schema names these.
  const records = Object.entries({ ...recordSchemas, tombstone: tombstoneSchema });
  const schemas = Object.fromEntries(records.map(([kind, schema]) => [kind, jsonSchema(schema)]));
  return SwaggerModule.createDocument(
    app,
    { ...outline, components: { ...outline.components, schemas } },
    {
      standardSchemaConverter: (schema, { schemaType }) => ({
        schema: jsonSchema(schema as z.ZodType, schemaType),
      }),
    },
  );
}

/** The document is made on its first request, and served by a route so that the access check covers it. */
@Injectable()
export class OpenApiService {
  private app?: INestApplication;
  private described?: OpenAPIObject;

  attach(app: INestApplication): void {
    this.app = app;
  }

  document(): OpenAPIObject | undefined {
    return (this.described ??= this.app && describe(this.app));
  }
}
