import type { Doubt } from '../doubts';
import type { Token } from '../tokens/token';
import type { Figure } from './figures';
import type { Name } from './names';
import type { ParsedLine } from './parsedLines';
import type { PrintedRange } from './printedRanges';

/** Everything printed about one result, gathered from its lines and not yet interpreted. */
export interface PrintedResult {
  readonly name: Name;
  readonly value: Token | null;
  readonly words: readonly Token[];
  readonly unit: Token | null;
  readonly ranges: readonly PrintedRange[];
  readonly referenceWords: readonly Token[];
  readonly flags: readonly Token[];
  /** The results of earlier samples that are printed beside it. */
  readonly earlier: readonly Figure[];
  readonly doubts: readonly Doubt[];
  /** The line that carries the value. */
  readonly parsed: ParsedLine;
}
