import { ImportError, MAX_IMPORT_VALUES, TOO_MANY_VALUES } from './limits';

/** A number is one that the format itself calls a number, so its decimal mark is not in doubt. */
export type Cell = string | number;

/** One value as its file has it, before any date, number or name is read. */
export interface RawValue {
  /** Where to look for it: "Row 12". */
  readonly place: string;
  readonly name: string;
  readonly date: Cell;
  readonly value: Cell;
  /** The name that goes with `code`. */
  readonly loincName?: string;
  /** LOINC. Null where one of our own exports says that the catalogue has no such test. */
  readonly code?: string | null;
  /** Where the file itself says what it holds. */
  readonly kind?: 'lab' | 'home';
  /** Words may be a remark here, so they count only for a known test. */
  readonly mayBeRemark?: boolean;
  readonly time?: string;
  readonly unit?: string;
  readonly comparator?: string;
  readonly decimals?: number;
  readonly range?: string;
  readonly low?: Cell;
  readonly high?: Cell;
  readonly flag?: string;
  readonly fasting?: string;
  readonly timing?: string;
  readonly specimen?: string;
  readonly person?: string;
  readonly pulse?: string;
  readonly note?: string;
}

export interface Skipped {
  readonly place: string;
  readonly name: string;
  readonly reason: string;
}

export class Source {
  readonly values: RawValue[] = [];
  readonly skipped: Skipped[] = [];

  add(found: RawValue | Skipped): void {
    const count = 'reason' in found ? this.skipped.push(found) : this.values.push(found);
    if (count > MAX_IMPORT_VALUES) throw new ImportError(TOO_MANY_VALUES);
  }
}

const MAX_QUOTED_CHARS = 40;

/** A cell's text, for a message. */
export function quoted(cell: Cell): string {
  const text = String(cell);
  return `“${text.length > MAX_QUOTED_CHARS ? `${text.slice(0, MAX_QUOTED_CHARS)}…` : text}”`;
}
