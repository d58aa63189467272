import { Body, Controller, Get, Patch } from '@nestjs/common';
import { ApiOkResponse, ApiOperation } from '@nestjs/swagger';
import { profileChangeSchema, profileSchema, type Profile, type ProfileChange } from '@steadwell/domain/api';

import { Caller } from '../auth/access';
import type { Account } from '../auth/account';
import { ProfileService } from './profile.service';

@Controller('me')
@ApiOkResponse({ standardSchema: profileSchema })
export class ProfileController {
  constructor(private readonly profiles: ProfileService) {}

  @Get()
  @ApiOperation({ summary: 'Read the profile' })
  read(@Caller() caller: Account): Promise<Profile> {
    return this.profiles.describe(caller);
  }

  @Patch()
  @ApiOperation({ summary: 'Change the profile' })
  async change(
    @Caller() caller: Account,
    @Body({ schema: profileChangeSchema }) change: ProfileChange,
  ): Promise<Profile> {
    await this.profiles.change(caller.id, change);
    return this.profiles.describe(caller);
  }
}
