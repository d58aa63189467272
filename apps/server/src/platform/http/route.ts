import {
  applyDecorators,
  BadRequestException,
  createParamDecorator,
  ForbiddenException,
  HttpCode,
  HttpStatus,
  NotFoundException,
  RequestMapping,
  RequestMethod,
  type ExecutionContext,
} from '@nestjs/common';
import { Reflector } from '@nestjs/core';
import { describeProblem } from '@steadwell/domain/api';
import type { Request } from 'express';
import { z } from 'zod';

import type { Account } from '../../features/auth/account';

/** All that is declared about a route. The guard, validation and the OpenAPI document read it. */
export interface RouteSpec {
  readonly method: 'GET' | 'POST' | 'PUT' | 'PATCH' | 'DELETE';
  readonly path: string;
  readonly access: 'public' | 'account' | 'reviewer';
  readonly summary: string;
  readonly params?: z.ZodObject;
  readonly query?: z.ZodObject;
  readonly body?: z.ZodType;
  readonly maxBodyBytes?: number;
  /** The multipart field of a route that reads its own body. */
  readonly fileField?: string;
  readonly reply?: z.ZodType;
  /** The media types of a reply that is not JSON. */
  readonly produces?: readonly string[];
  readonly status?: number;
}

export interface ApiRequest extends Request {
  account?: Account;
}

export const DeclaredRoute = Reflector.createDecorator<RouteSpec>();

export function successStatusOf({ status, reply, produces }: RouteSpec): number {
  return status ?? ((reply ?? produces) ? HttpStatus.OK : HttpStatus.NO_CONTENT);
}

export function Route(spec: RouteSpec): MethodDecorator {
  return applyDecorators(
    RequestMapping({ method: RequestMethod[spec.method], path: spec.path }),
    HttpCode(successStatusOf(spec)),
    DeclaredRoute(spec),
  );
}

/** A handler that doesn't say who may call it is open to nobody. */
export function routeOf(context: ExecutionContext): RouteSpec {
  const spec = new Reflector().get<RouteSpec | undefined>(DeclaredRoute.KEY, context.getHandler());
  if (!spec) throw new ForbiddenException('This route is closed.');
  return spec;
}

/** The signed-in account. */
export const Caller = createParamDecorator(
  (_: undefined, context: ExecutionContext): Account | undefined =>
    context.switchToHttp().getRequest<ApiRequest>().account,
);

/** A part of the request, as its schema in `@Route` gives it. */
export const Input = createParamDecorator(
  (part: 'params' | 'query' | 'body', context: ExecutionContext): unknown => {
    const schema = routeOf(context)[part] ?? z.never();
    const parsed = schema.safeParse(context.switchToHttp().getRequest<Request>()[part] ?? {});
    if (parsed.success) return parsed.data;
    throw part === 'params'
      ? new NotFoundException('There is nothing at this address.')
      : new BadRequestException(describeProblem(parsed.error));
  },
);
