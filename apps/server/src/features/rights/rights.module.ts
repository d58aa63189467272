import { Module } from '@nestjs/common';
import { TypeOrmModule } from '@nestjs/typeorm';

import { AuthModule } from '../auth/auth.module';
import { LabsModule } from '../labs/labs.module';
import { DeletedAccountEntity } from './deletedAccount.entity';
import { ErasureService } from './erasure.service';
import { ExportService } from './export.service';
import { RightsController } from './rights.controller';

/** A patient's rights over all their data: to have a copy, and to have it erased. */
@Module({
  imports: [TypeOrmModule.forFeature([DeletedAccountEntity]), AuthModule, LabsModule],
  controllers: [RightsController],
  providers: [ErasureService, ExportService],
  exports: [ErasureService, ExportService],
})
export class RightsModule {}
