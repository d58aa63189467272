import { Injectable } from '@nestjs/common';
import type { LabResult, LogEntry, SharedContext } from '@steadwell/domain/labs';

import { LabResultsRepository } from '../store/labResults.repository';
import { patientView } from '../store/patientView';
import { ReviewLogRepository } from '../store/reviewLog.repository';
import type { Request } from '../store/storedResult';

export interface ExportedResult extends LabResult {
  readonly sentWith: Request;
  readonly sharedWithReviewer: SharedContext | null;
  readonly reviewLog: readonly LogEntry[];
}

/** The labs' part of an account's export. Like every other way out, it holds nothing that awaits approval. */
@Injectable()
export class LabExportService {
  constructor(
    private readonly results: LabResultsRepository,
    private readonly log: ReviewLogRepository,
  ) {}

  async of(userId: string): Promise<ExportedResult[]> {
    const exported: ExportedResult[] = [];
    for (const result of await this.results.find({ userId })) {
      const { request: sentWith, shared: sharedWithReviewer } = result.details;
      exported.push({
        ...patientView(result),
        sentWith,
        sharedWithReviewer,
        reviewLog: await this.log.of(result),
      });
    }
    return exported;
  }
}
