import { Module } from '@nestjs/common';
import { TypeOrmModule } from '@nestjs/typeorm';

import { AuthModule } from '../auth/auth.module';
import { DeletedAccountEntity } from './deletedAccount.entity';
import { ErasureService } from './erasure.service';
import { RightsController } from './rights.controller';

/** A patient's rights over all their data: to have a copy, and to have it erased. */
@Module({
  imports: [TypeOrmModule.forFeature([DeletedAccountEntity]), AuthModule],
  controllers: [RightsController],
  providers: [ErasureService],
  exports: [ErasureService],
})
export class RightsModule {}
