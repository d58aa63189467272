export interface Choice<Value> {
  readonly value: Value;
  readonly label: string;
  readonly destructive?: boolean;
}

export interface Question<Value> {
  readonly title: string;
  readonly message?: string;
  /** At most two: with Cancel, that fills an Android alert. */
  readonly choices: readonly Choice<Value>[];
  readonly cancelLabel?: string;
}
