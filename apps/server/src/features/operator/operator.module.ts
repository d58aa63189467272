import { Module } from '@nestjs/common';
import { TypeOrmModule } from '@nestjs/typeorm';

import { AuthModule } from '../auth/auth.module';
import { LabsModule } from '../labs/labs.module';
import { ReviewLogEntity } from '../labs/store/reviewLog.entity';
import { RightsModule } from '../rights/rights.module';
import { AccountCommands } from './accountCommands.service';
import { KeyRotation } from './keyRotation.service';
import { OperatorService } from './operator.service';
import { ReviewerCommands } from './reviewerCommands.service';
import { StatusService } from './status.service';

/** What the `steadwell` command does to the data. No route leads here. */
@Module({
  imports: [TypeOrmModule.forFeature([ReviewLogEntity]), AuthModule, LabsModule, RightsModule],
  providers: [AccountCommands, KeyRotation, OperatorService, ReviewerCommands, StatusService],
})
export class OperatorModule {}
