export interface Question {
  /** `dates`, `decimals`, `person`, or a subject and a test's name: `unit:Glucose`. */
  readonly id: string;
  readonly text: string;
  readonly choices: readonly { readonly value: string; readonly label: string }[];
  /** The choice that guesses least, for when nobody can be asked. Some questions have none. */
  readonly safeChoice?: string;
}

export type Answers = Readonly<Record<string, string>>;

/** Notes a question, and gives its answer if there is one yet. */
export type Ask = (question: Question) => string | undefined;

export const LEAVE_OUT = { value: 'skip', label: 'Leave out' } as const;

export function choicesOf(values: readonly string[]): Question['choices'] {
  return values.map((value) => ({ value, label: value }));
}
