import { Injectable } from '@nestjs/common';
import { documentIdsOf, panelOf, panelsLabel, panelsOf, UNTITLED_REPORT } from '@steadwell/domain/labs';
import type { CalendarDate, MedicalDocument } from '@steadwell/domain/records';
import { formatDate, formatList } from '@steadwell/domain/text';

import { Clock } from '../../../platform/clock';
import { SyncService } from '../../sync/sync.service';
import { type Draft, factsOf } from '../draft/draft';
import type { StoredResult } from './storedResult';

const SUBJECTS_NAMED = 3;
const PLACE_IN_REPORT = / \(\d+ of \d+\)$/;
const AUTOMATIC_TITLE = new RegExp(`^${UNTITLED_REPORT}(?:, \\d+ \\w+ \\d{4})?$`);

function listOf(subjects: readonly string[]): string {
  if (subjects.length > SUBJECTS_NAMED) return panelsLabel(subjects);
  return subjects.some((subject) => subject.includes(' and ')) ? subjects.join(', ') : formatList(subjects);
}

/** "Liver and HbA1c, 2 Mar 2026". A panel of one test goes by that test's name. */
export function titleOf(draft: Draft): string {
  const known = factsOf(draft).filter(({ analyte }) => analyte !== null);
  const subjects = panelsOf(known).map((panel) => {
    const [first, second] = known.filter((facts) => panelOf(facts) === panel);
    return first && !second ? first.name : panel;
  });
  return `${listOf(subjects) || UNTITLED_REPORT}, ${formatDate(draft.sampleDate)}`;
}

/** Names and dates the documents of a result in Records. A title that the patient chose is left alone. */
@Injectable()
export class DocumentTitlesService {
  constructor(
    private readonly sync: SyncService,
    private readonly clock: Clock,
  ) {}

  /** Before approval a title gives only the date. A file that holds several reports gets their span. */
  async nameByDate(results: readonly StoredResult[]): Promise<void> {
    const dated = results.filter(({ details }) => !details.undated);
    for (const result of dated) {
      const [first, ...later] = dated
        .filter(({ fileKeys }) => fileKeys.some((key) => result.fileKeys.includes(key)))
        .map(({ sampleDate }) => sampleDate)
        .sort()
        .map(formatDate);
      const title =
        later.length > 0 ? `Lab reports, ${first} to ${later.at(-1)}` : `${UNTITLED_REPORT}, ${first}`;
      await this.rename(result, title, result.sampleDate);
    }
  }

  nameByContent(result: StoredResult, released: Draft, before: Draft | null): Promise<void> {
    return this.rename(result, titleOf(released), released.sampleDate, before ? titleOf(before) : undefined);
  }

  private async rename(
    result: StoredResult,
    title: string,
    docDate: CalendarDate,
    formerTitle?: string,
  ): Promise<void> {
    const ids = documentIdsOf(result.details.request);
    for (const document of await this.sync.find(result.userId, 'documents', ids)) {
      const held = document.title.replace(PLACE_IN_REPORT, '');
      if (held === title || (held !== formerTitle && !AUTOMATIC_TITLE.test(held))) continue;
      const renamed: MedicalDocument = {
        ...document,
        docDate,
        title: ids.length > 1 ? `${title} (${ids.indexOf(document.id) + 1} of ${ids.length})` : title,
        updatedAt: this.clock.now().toISOString(),
      };
      await this.sync.publish(result.userId, 'documents', renamed);
    }
  }
}
