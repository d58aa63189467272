import type { IconName } from './Icon';

export interface Option<Value> {
  readonly value: Value;
  readonly label: string;
  readonly icon?: IconName;
}

export function optionsOf<Value extends string | number>(
  values: readonly Value[],
  labels: Readonly<Record<Value, string>>,
): Option<Value>[] {
  return values.map((value) => ({ value, label: labels[value] }));
}
