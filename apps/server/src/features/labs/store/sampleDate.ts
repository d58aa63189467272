import { BadRequestException } from '@nestjs/common';
import { addDays } from '@steadwell/domain/plan';
import type { CalendarDate } from '@steadwell/domain/records';
import { formatDate } from '@steadwell/domain/text';

import { dateOf } from './storedResult';

/** It is already tomorrow somewhere. */
export function latestDateAt(moment: Date): CalendarDate {
  return addDays(dateOf(moment), 1);
}

export function refuseFutureDate(sampleDate: CalendarDate | null | undefined, now: Date): void {
  if (sampleDate && sampleDate > latestDateAt(now))
    throw new BadRequestException(`The sample date, ${formatDate(sampleDate)}, is in the future.`);
}
