import type { Comparator } from '@steadwell/domain/labs';

type TokenKind =
  | 'word'
  /** Brackets, colons and commas. */
  | 'mark'
  | 'date'
  /** A time of day, a titre such as 1:80, or minutes and seconds. */
  | 'time'
  | 'number'
  /** `<5`, which may be a result or a range. */
  | 'bound'
  /** `3.9-5.5` or `up to 5`, which can only be a range. */
  | 'range'
  | 'unit'
  | 'flag'
  | 'resultLabel'
  | 'rangeLabel'
  | 'earlierLabel';

/** What a stretch of a line's text can be, and where it ends. */
export interface Lexeme {
  readonly kind: TokenKind;
  readonly end: number;
  /** Its numbers as printed. What their points and commas mean is decided later, for the whole document. */
  readonly figures?: readonly string[];
  readonly comparator?: Comparator;
}

export interface Span {
  readonly left: number;
  readonly right: number;
}

export interface Token extends Span {
  readonly kind: TokenKind;
  readonly text: string;
  readonly key: string;
  readonly figures: readonly string[];
  readonly comparator: Comparator | null;
  readonly top: number;
  readonly bottom: number;
  readonly confidence: number;
  /** What parts it from the token before. A line's first token opens a cell. */
  readonly gap: 'none' | 'space' | 'lineBreak' | 'cell';
}

export function textOf(tokens: readonly Token[]): string {
  return tokens.reduce((text, token) => text + (text && token.gap !== 'none' ? ' ' : '') + token.text, '');
}

export function keyOfTokens(tokens: readonly Token[]): string {
  return tokens.reduce((key, token) => key + (key && token.gap !== 'none' ? ' ' : '') + token.key, '');
}

export function cellsOf(tokens: readonly Token[]): Token[][] {
  const cells: Token[][] = [];
  for (let start = 0; start < tokens.length; start += cells.at(-1)?.length ?? 1) {
    cells.push(restOfCell(tokens, start));
  }
  return cells;
}

export function isNumeric(token: Token | undefined): boolean {
  return token?.kind === 'number' || token?.kind === 'bound' || token?.kind === 'range';
}

/** Whether a token can be a reference range. */
export function isLimit(token: Token | undefined): boolean {
  return token?.kind === 'bound' || token?.kind === 'range';
}

export function isLabel(token: Token | undefined): boolean {
  return token?.kind === 'resultLabel' || token?.kind === 'rangeLabel' || token?.kind === 'earlierLabel';
}

/** The tokens from `start` to the end of their cell. */
export function restOfCell(tokens: readonly Token[], start: number): Token[] {
  let end = start + 1;
  while (end < tokens.length && tokens[end]?.gap !== 'cell') end++;
  return tokens.slice(start, end);
}

export function spanOf(parts: readonly Span[]): Span {
  let left = Infinity;
  let right = -Infinity;
  for (const part of parts) {
    left = Math.min(left, part.left);
    right = Math.max(right, part.right);
  }
  return { left, right };
}

/** The free width between two spans, negative by as much as they overlap. */
export function distance(a: Span, b: Span): number {
  return Math.max(a.left, b.left) - Math.min(a.right, b.right);
}

export function overlaps(a: Span, b: Span): boolean {
  return distance(a, b) < 0;
}

/** Runs a sticky pattern at one place in a text. */
export function matchAt(pattern: RegExp, text: string, at: number): RegExpExecArray | null {
  pattern.lastIndex = at;
  return pattern.exec(text);
}
