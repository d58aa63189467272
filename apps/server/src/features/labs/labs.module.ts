import { Module } from '@nestjs/common';
import { TypeOrmModule } from '@nestjs/typeorm';

import { ChartService } from './chart/chart.service';
import { RedraftingService } from './chart/redrafting.service';
import { IntakeService } from './intake.service';
import { LAB_ENTITIES } from './labEntities';
import { LabMailService } from './mail/labMail.service';
import { PagesService } from './pages.service';
import { QueueController } from './queue/queue.controller';
import { QueueRepository } from './queue/queue.repository';
import { QueueService } from './queue/queue.service';
import { RemindersService } from './queue/reminders.service';
import { FileReader } from './reading/fileReader.service';
import { ReaderModule } from './reading/reader.module';
import { ReaderQueue } from './reading/readerQueue.service';
import { LabExportService } from './results/labExport.service';
import { LabResultsController } from './results/labResults.controller';
import { LabResultsService } from './results/labResults.service';
import { SourcesService } from './results/sources.service';
import { SubmissionsService } from './results/submissions.service';
import { ApprovalService } from './review/approval.service';
import { BatchReviewController } from './review/batchReview.controller';
import { BatchReviewService } from './review/batchReview.service';
import { ReferencesController } from './review/references.controller';
import { ReviewController } from './review/review.controller';
import { ReviewService } from './review/review.service';
import { ReviewAccessService } from './review/reviewAccess.service';
import { DocumentTitlesService } from './store/documentTitles.service';
import { LabResultsRepository } from './store/labResults.repository';
import { LabStore } from './store/labStore.service';
import { NameMatchesRepository } from './store/nameMatches.repository';
import { ReviewLogRepository } from './store/reviewLog.repository';

@Module({
  imports: [ReaderModule, TypeOrmModule.forFeature(LAB_ENTITIES)],
  controllers: [
    BatchReviewController,
    LabResultsController,
    QueueController,
    ReferencesController,
    ReviewController,
  ],
  providers: [
    ApprovalService,
    BatchReviewService,
    ChartService,
    DocumentTitlesService,
    FileReader,
    IntakeService,
    LabExportService,
    LabMailService,
    LabResultsRepository,
    LabResultsService,
    LabStore,
    NameMatchesRepository,
    PagesService,
    QueueRepository,
    QueueService,
    ReaderQueue,
    RedraftingService,
    RemindersService,
    ReviewAccessService,
    ReviewLogRepository,
    ReviewService,
    SourcesService,
    SubmissionsService,
  ],
  exports: [LabExportService, QueueService, ReviewAccessService],
})
export class LabsModule {}
