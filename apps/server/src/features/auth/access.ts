import { applyDecorators, createParamDecorator, type ExecutionContext } from '@nestjs/common';
import { Reflector } from '@nestjs/core';
import { ApiForbiddenResponse, ApiSecurity } from '@nestjs/swagger';
import type { Request } from 'express';

import type { Account } from './account';

export interface ApiRequest extends Request {
  account?: Account;
}

/** A route without it is for any signed-in account. */
export const Access = Reflector.createDecorator<'public' | 'reviewer'>();

export function Public(): MethodDecorator & ClassDecorator {
  return applyDecorators(Access('public'), ApiSecurity({}));
}

export function ReviewersOnly(): MethodDecorator & ClassDecorator {
  return applyDecorators(Access('reviewer'), ApiForbiddenResponse({ description: 'For reviewers only' }));
}

/** The signed-in account. */
export const Caller = createParamDecorator(
  (_: undefined, context: ExecutionContext): Account | undefined =>
    context.switchToHttp().getRequest<ApiRequest>().account,
);
