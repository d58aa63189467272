import { Controller } from '@nestjs/common';
import { profileChangeSchema, profileSchema, type Profile, type ProfileChange } from '@steadwell/domain/api';

import type { Account } from '../auth/account';
import { Caller, Input, Route } from '../../platform/http/route';
import { AccountsService } from './accounts.service';

@Controller()
export class AccountsController {
  constructor(private readonly accounts: AccountsService) {}

  @Route({ method: 'GET', path: '/me', access: 'account', summary: 'Read the profile', reply: profileSchema })
  profile(@Caller() caller: Account): Promise<Profile> {
    return this.accounts.profileOf(caller);
  }

  @Route({
    method: 'PATCH',
    path: '/me',
    access: 'account',
    summary: 'Change the profile',
    body: profileChangeSchema,
    reply: profileSchema,
  })
  change(@Caller() caller: Account, @Input('body') change: ProfileChange): Promise<Profile> {
    return this.accounts.change(caller, change);
  }

  @Route({ method: 'DELETE', path: '/me', access: 'account', summary: 'Delete the account and all its data' })
  delete(@Caller() caller: Account): Promise<void> {
    return this.accounts.delete(caller);
  }
}
