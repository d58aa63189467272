import { BLOOD_GROUP, BLOOD_GROUP_TEST } from '../vocabulary/resultWords';
import { keyOfTokens, restOfCell, spanOf, textOf, type Token } from './token';

const LONGEST_LINE_TOKENS = 16;

/** Anywhere but after the name of the test, "B", "0" and "A +" are a flag, a number or part of a name. */
export function withBloodGroupJoined(tokens: Token[]): Token[] {
  const named =
    tokens.length > LONGEST_LINE_TOKENS
      ? -1
      : tokens.findIndex(({ key }) => /gro?u[pb]|^abo|^t[iy]p/.test(key));
  if (named < 0) return tokens;
  for (const [index, first] of tokens.entries()) {
    const group = restOfCell(tokens, index);
    const key = `group ${keyOfTokens(group)}`.replace(/["'“”]/g, '');
    if (
      index <= named ||
      !BLOOD_GROUP.test(key) ||
      !BLOOD_GROUP_TEST.test(keyOfTokens(tokens.slice(0, index)))
    )
      continue;
    const text = textOf(group).replace(/["'“”]/g, '');
    const confidence = Math.min(...group.map((token) => token.confidence));
    return tokens.toSpliced(index, group.length, {
      ...first,
      ...spanOf(group),
      kind: 'word',
      text,
      key,
      figures: [],
      confidence,
    });
  }
  return tokens;
}
