import { choose } from './Dialog';

interface Confirmation {
  readonly title: string;
  readonly message?: string;
  readonly confirmLabel: string;
  readonly cancelLabel?: string;
  readonly destructive?: boolean;
}

export async function confirm({ confirmLabel, destructive, ...question }: Confirmation): Promise<boolean> {
  const answer = await choose({ ...question, choices: [{ value: true, label: confirmLabel, destructive }] });
  return answer === true;
}
