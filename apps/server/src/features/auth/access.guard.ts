import {
  ForbiddenException,
  Injectable,
  UnauthorizedException,
  type CanActivate,
  type ExecutionContext,
} from '@nestjs/common';

import { routeOf, type ApiRequest } from '../../platform/http/route';
import { RequestMeter } from '../../platform/limits/requestMeter.service';
import { SessionsService } from './sessions.service';

export function bearerTokenIn(authorization = ''): string {
  return /^Bearer +(\S+)$/i.exec(authorization)?.[1] ?? '';
}

/** The one check that every request passes. Whose data a caller may touch is up to each query. */
@Injectable()
export class AccessGuard implements CanActivate {
  constructor(
    private readonly sessions: SessionsService,
    private readonly meter: RequestMeter,
  ) {}

  async canActivate(context: ExecutionContext): Promise<boolean> {
    const { access } = routeOf(context);
    if (access === 'public') return true;

    const request = context.switchToHttp().getRequest<ApiRequest>();
    const token = bearerTokenIn(request.headers.authorization);
    const account = token ? await this.sessions.accountOf(token) : null;
    if (!account) throw new UnauthorizedException('Sign in to continue.');
    await this.meter.count(account.id);
    if (access === 'reviewer' && account.role !== 'reviewer') {
      throw new ForbiddenException('Only a reviewer can do this.');
    }
    request.account = account;
    return true;
  }
}
