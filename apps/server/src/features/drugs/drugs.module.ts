import { Module } from '@nestjs/common';

import { DrugsController } from './drugs.controller';

@Module({ controllers: [DrugsController] })
export class DrugsModule {}
