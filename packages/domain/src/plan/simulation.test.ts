import { expect, test } from 'vitest';

import { brokenRule } from '../../test/planSimulation/history';

const HISTORIES = Number(process.env.PLAN_HISTORIES ?? 400);
const FIRST = Number(process.env.PLAN_FIRST_HISTORY ?? 1);

test(
  'three devices keep every rule through random edits, ticks, journeys, wrong clocks and offline spells',
  { timeout: 0 },
  () => {
    for (let seed = FIRST; seed < FIRST + HISTORIES; seed += 1) {
      const story: string[] = [];
      const broken = brokenRule(seed) && brokenRule(seed, (line) => story.push(line()));
      expect(broken, `History ${seed}:\n${story.join('\n')}\n`).toBeNull();
    }
  },
);
