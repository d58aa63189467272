import { Module } from '@nestjs/common';

import { IntakeService } from './intake.service';
import { LabResultsController } from './labResults.controller';
import { LabResultsService } from './labResults.service';
import { LabStore } from './labStore.service';
import { PagesService } from './pages.service';
import { ReadingModule } from './reading/reading.module';
import { ReadingService } from './reading/reading.service';
import { ReviewController } from './review.controller';
import { ReviewService } from './review.service';

@Module({
  imports: [ReadingModule],
  controllers: [LabResultsController, ReviewController],
  providers: [IntakeService, LabResultsService, LabStore, PagesService, ReadingService, ReviewService],
  exports: [ReviewService],
})
export class LabsModule {}
