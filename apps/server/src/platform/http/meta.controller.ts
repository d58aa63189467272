import { Controller } from '@nestjs/common';
import { DiscoveryService, MetadataScanner, Reflector } from '@nestjs/core';
import { DataSource } from 'typeorm';
import { z } from 'zod';

import { openApiDocument } from './openApi';
import { DeclaredRoute, Route, type RouteSpec } from './route';

const healthSchema = z.object({ status: z.literal('ok') });

type Handlers = Record<string, () => unknown>;

function routesOf({ instance }: { instance: Handlers }): RouteSpec[] {
  return new MetadataScanner()
    .getAllMethodNames(Reflect.getPrototypeOf(instance))
    .flatMap((name) => instance[name] ?? [])
    .flatMap((handler) => new Reflector().get<RouteSpec | undefined>(DeclaredRoute.KEY, handler) ?? []);
}

@Controller()
export class MetaController {
  private document?: object;

  constructor(
    private readonly dataSource: DataSource,
    private readonly discovery: DiscoveryService,
  ) {}

  @Route({
    method: 'GET',
    path: '/health',
    access: 'public',
    summary: 'Whether the server is ready',
    reply: healthSchema,
  })
  async health(): Promise<z.infer<typeof healthSchema>> {
    await this.dataSource.query('SELECT 1');
    return { status: 'ok' };
  }

  @Route({
    method: 'GET',
    path: '/openapi.json',
    access: 'account',
    summary: 'This document',
    reply: z.looseObject({}),
  })
  openApi(): object {
    this.document ??= openApiDocument(this.discovery.getControllers().flatMap(routesOf));
    return this.document;
  }
}
