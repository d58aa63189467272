import type { Line } from '../layout/lines';
import { keyOfTokens } from '../tokens/token';
import { type Sex, sexOf } from '../vocabulary/qualifiers';

const LETTERHEAD_LINES = 30;

const SEX_PATTERNS = [
  // "Sex: F", "Age/Gender: 45 Y / Male"
  /(?<![a-z])(sex[eo]?|gender|genero|geschlecht|sesso|geslacht|cinsiyeti?)(?: ?\/ ?[a-z]+)?[ :]*(?:\d+ ?[a-z()]* ?\/ ?)?([a-z]+)/,
  // "geb. 15.10.1962 (M)", "45 years / Female"
  /()(?:\d{4} ?\(|\d ?(?:years?|yrs?|y) ?[/,] ?)([a-z]+)/,
];

/** The patient's sex as the report's head gives it, which picks among ranges printed by sex. */
export function patientSexOf(lines: readonly Line[]): Sex | null {
  for (const { tokens } of lines.slice(0, LETTERHEAD_LINES)) {
    const key = keyOfTokens(tokens);
    for (const pattern of SEX_PATTERNS) {
      const [, label = '', word = ''] = pattern.exec(key) ?? [];
      // In Spanish, M is "masculino" on some reports and "mujer" on others.
      if (word === 'm' && /sexo|genero/.test(label)) return null;
      const sex = sexOf(word);
      if (sex) return sex;
    }
  }
  return null;
}
