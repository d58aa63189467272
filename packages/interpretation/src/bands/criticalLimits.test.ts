import { CATALOGUE } from '@steadwell/catalogue/biomarkers';
import { isSameDay } from '@steadwell/domain/labs';
import { expect, it } from 'vitest';

import { BANDS } from '.';
import { keyOf } from '../report/result';
import { limitsOf } from '../rules/band';

const criticalLimit = (side) => limitsOf(side).findLast(({ urgency }) => isSameDay(urgency))?.value;

// After changing a limit, run this file with `--update`.
it('gives the phone the same critical limits for adults as the drafts use', async () => {
  const lines = CATALOGUE.flatMap((entry) => {
    const { low, high, anyRise, usual } = BANDS[keyOf(entry)]?.[0] ?? {};
    const limits = {
      low: criticalLimit(low),
      high: criticalLimit(high),
      ...(anyRise && { anyRise: true, usualHigh: usual?.[1] }),
    };
    const json = JSON.stringify(limits, null, 1).replace(/\s+/g, ' ');
    return json === '{}' ? [] : `  "${entry.id}": ${json}`;
  });
  await expect(`{\n${lines.join(',\n')}\n}\n`).toMatchFileSnapshot(
    '../../../catalogue/src/biomarkers/criticalLimits.json',
  );
});
