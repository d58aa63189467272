import type { Review } from '@steadwell/domain/labs';
import type { CalendarDate } from '@steadwell/domain/records';
import { differenceInYears } from 'date-fns/differenceInYears';
import { parseISO } from 'date-fns/parseISO';
import { type EntityManager, LessThan, Not } from 'typeorm';

import { UserEntity } from '../accounts/user.entity';
import type { Draft } from './draft/draft';
import { LabResultEntity } from './labResult.entity';

const EARLIER_REPORTS_USED = 40;

/** All that drafts and reviewers know of a patient. It names nobody. */
export interface PatientHistory {
  readonly patient: Review['patient'];
  /** Released results from before the sample date, newest first. */
  readonly earlier: readonly Draft[];
}

function ageOn(date: CalendarDate, birthDate: CalendarDate | null): number | null {
  return birthDate !== null && birthDate <= date
    ? differenceInYears(parseISO(date), parseISO(birthDate))
    : null;
}

export async function loadHistory(
  manager: EntityManager,
  result: LabResultEntity,
  sampleDate: CalendarDate = result.draft?.sampleDate ?? result.sampleDate,
): Promise<PatientHistory> {
  const { id, userId, request } = result;
  const { sex, birthDate } = await manager.findOneByOrFail(UserEntity, { id: userId });
  const earlier = await manager.find(LabResultEntity, {
    select: { id: true, released: true },
    where: { userId, status: 'ready', id: Not(id), sampleDate: LessThan(sampleDate) },
    order: { sampleDate: 'DESC', reviewedAt: 'DESC' },
    take: EARLIER_REPORTS_USED,
  });
  return {
    patient: {
      sex,
      ageYears: ageOn(sampleDate, birthDate),
      fasting: request.fasting ?? null,
      pregnant: request.pregnant ?? null,
      comment: request.comment || null,
      medicines: request.medicines ?? null,
    },
    earlier: earlier.flatMap(({ released }) => released ?? []),
  };
}
