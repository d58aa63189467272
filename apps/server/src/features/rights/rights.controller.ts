import { Controller, Delete, HttpCode, HttpStatus } from '@nestjs/common';
import { ApiOperation } from '@nestjs/swagger';

import { Caller } from '../auth/access';
import type { Account } from '../auth/account';
import { ErasureService } from './erasure.service';

@Controller('me')
export class RightsController {
  constructor(private readonly erasure: ErasureService) {}

  @Delete()
  @HttpCode(HttpStatus.NO_CONTENT)
  @ApiOperation({ summary: 'Delete the account and all its data' })
  erase(@Caller() caller: Account): Promise<void> {
    return this.erasure.erase(caller.id);
  }
}
