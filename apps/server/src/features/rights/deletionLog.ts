import type { DeletedAccountEntity } from './deletedAccount.entity';

export function deletionLine({ id, deletedAt }: DeletedAccountEntity): string {
  return `Deleted account ${id} at ${deletedAt.toISOString()}`;
}

/** Finds those lines in any text, such as the server's whole log. */
export function deletedIdsIn(log: string): string[] {
  return [...new Set(log.match(/(?<=Deleted account )[0-9a-f-]{36}/g))];
}
