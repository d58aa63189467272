import { foldText } from '@steadwell/domain/text';

import brands from './brands.json';
import genericNames from './genericNames.json';

const MAX_SUGGESTIONS = 10;
/** One wrong letter in fewer than these fits too many names to help. */
const MIN_LETTERS_FOR_TYPO = 4;

const DRUGS = [...genericNames, ...Object.keys(brands)].map((name) => ({ name, key: searchKey(name) }));

function searchKey(text: string): string {
  return foldText(text.replace(/[-/]/g, ' '));
}

/** True when `typed` would begin `name` but for one wrong, extra, missing or swapped letter. */
function beginsWithOneTypo(name: string, typed: string): boolean {
  if (typed.length < MIN_LETTERS_FOR_TYPO) return false;
  let at = 0;
  while (at < typed.length && typed[at] === name[at]) at++;
  const rest = typed.slice(at + 1);
  const swapped = typed.charAt(at + 1) + typed.charAt(at) + typed.slice(at + 2);
  return (
    name.startsWith(rest, at + 1) ||
    name.startsWith(rest, at) ||
    name.startsWith(typed.slice(at), at + 1) ||
    name.startsWith(swapped, at)
  );
}

/** A typo is forgiven only where nothing matches as typed, since look-alike names invite a wrong tap. */
export function suggestDrugs(query: string): string[] {
  const typed = searchKey(query);
  if (typed === '') return [];
  const asTyped = [
    ...DRUGS.filter(({ key }) => key.startsWith(typed)),
    ...DRUGS.filter(({ key }) => key.includes(` ${typed}`)),
  ];
  const found = asTyped.length > 0 ? asTyped : DRUGS.filter(({ key }) => beginsWithOneTypo(key, typed));
  return [...new Set(found)].slice(0, MAX_SUGGESTIONS).map(({ name }) => name);
}
