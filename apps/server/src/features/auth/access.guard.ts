import { ForbiddenException, Injectable, type CanActivate, type ExecutionContext } from '@nestjs/common';
import { Reflector } from '@nestjs/core';

import { ApiException } from '../../platform/http/apiException';
import { RequestMeter } from '../../platform/limits/requestMeter.service';
import { Access, type ApiRequest } from './access';
import { SessionsService } from './sessions.service';

/** The one check that every request passes. Whose data a caller may touch is up to each query. */
@Injectable()
export class AccessGuard implements CanActivate {
  constructor(
    private readonly reflector: Reflector,
    private readonly sessions: SessionsService,
    private readonly meter: RequestMeter,
  ) {}

  async canActivate(context: ExecutionContext): Promise<boolean> {
    const access = this.reflector.getAllAndOverride(Access, [context.getHandler(), context.getClass()]);
    if (access === 'public') return true;

    const request = context.switchToHttp().getRequest<ApiRequest>();
    const token = /^Bearer +(\S+)$/i.exec(request.headers.authorization ?? '')?.[1];
    const account = await this.sessions.accountOf(token);
    await this.meter.count(account.id);
    if (access === 'reviewer' && account.role !== 'reviewer') {
      throw account.needsAuthenticator
        ? new ApiException('authenticator_required', 'Enter your authenticator code to work as a reviewer.')
        : new ForbiddenException('Only a reviewer can do this.');
    }
    request.account = account;
    return true;
  }
}
