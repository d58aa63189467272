import type { Flag } from '@steadwell/domain/labs';

import { exactly } from './phrases';

const HIGH = exactly(`
  h[h+]?, hi, high, \\+{1,3}, [↑▲⬆>]+, elevated, raised, hoch, erhoht, haut, elevee?, alt[oa], elevad[oa], aumentad[oa],
  elevato, hoog, yuksek
`);

const LOW = exactly(`
  l[l-]?, lo, low, -{1,3}, [↓▼⬇<]+, decreased, niedrig, erniedrigt, tief, bas, basse, baj[oa], baix[oa], dis?minuid[oa],
  bass[oa], laag, dusuk
`);

const NORMAL = exactly('n, normale?, normaal, ok');

/** Marks whose direction is unsaid or depends on the language: "A" is both "abnormal" and "alto". */
const ABNORMAL = exactly(`
  aa?, b, c, d, e, y, ab?normale?, abn, critical, crit, panic, alert, borderline, pathologisch, alterad[oa]
`);

/** What the laboratory's own mark beside a result says, or null if the word is no such mark. */
export function printedFlagOf(key: string): Flag | null {
  if (key.length > 14) return null;
  const bare = key.replace(/[*!]|#(?=[hl])/g, '');
  if (HIGH.test(bare)) return 'high';
  if (LOW.test(bare)) return 'low';
  if (NORMAL.test(bare)) return 'normal';
  return bare === '' || ABNORMAL.test(bare) ? 'abnormal' : null;
}
