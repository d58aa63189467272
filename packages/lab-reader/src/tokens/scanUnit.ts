import { isUnit } from '@steadwell/catalogue/units';
import { type Lexeme, matchAt } from './token';

const MOST_WORDS = 7;
const LONGEST_PLAIN_UNIT = 10;

/** A word of a unit. Brackets and commas count only where they belong to it: "10(3)", "m[IU]/L", "1,73", "µmol/(l*s)". */
const UNIT_WORD = / ?(?:\(\d{1,2}\)|\[i?u\](?=\/)|(?<=\/)\(l\W?s\)|,(?=\d)|[^\s()[\]{}:;,=<>≤≥]){1,30}/y;

/** Anything over a volume or a mass: a unit that is rare, or that OCR has spoilt. */
const UNIT_SHAPED =
  /(?:(?:[x×] ?|\*)?(?:10|e) ?[\^~*e°'"%?®]{0,2} ?\d{0,2} ?|[a-zµμ][a-z\dµμ^.]{0,8}(?: (?=\/ ))?)?\/ ?(?:[dmuµμnp]?[l1i]|mm\^?[3³?'"°]?|min\/\S{1,8}|24 ?h|k?g|m?mo[l1i])(?![a-z\d/])/y;

/** The longest unit that starts at a place in a line. */
export function scanUnit(text: string, key: string, at: number): Lexeme | null {
  const startsWithDigit = /\d/.test(key.charAt(at));
  if (
    startsWithDigit &&
    !/^10(?: ?[\^*~e]|[³⁶⁹¹°'"]|\d?[%?®^]\d?\/)|^1(?:000|0 ?(?:[12369]|12))?\/\D/.test(key.slice(at, at + 7))
  ) {
    return null;
  }
  let found: number | null = null;
  let end = at;
  for (let count = 0; count < MOST_WORDS; count++) {
    const word = matchAt(UNIT_WORD, key, end)?.[0];
    if (word === undefined) break;
    end += word.length;
    const candidate = text.slice(at, end).replace(/\.$/, '');
    const isCompound = /[/%^]|^mm /i.test(candidate);
    if (!isCompound && (count > 1 || candidate.length > LONGEST_PLAIN_UNIT)) break;
    if (/^(?!L |[.-]|\*(?!10))/.test(candidate) && /[^\s*+.-]$/.test(candidate) && isUnit(candidate))
      found = at + candidate.length;
  }
  const shaped = matchAt(UNIT_SHAPED, key, at)?.[0];
  found ??= shaped === undefined ? null : at + shaped.length;
  return found === null ? null : { kind: 'unit', end: found };
}
