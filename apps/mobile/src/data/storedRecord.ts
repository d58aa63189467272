import type { PulledKind } from '@steadwell/domain/api';
import { labResultSchema } from '@steadwell/domain/labs';
import { recordSchemas, syncedFields, tombstoneSchema, type Timestamp } from '@steadwell/domain/records';
import { isTombstone, type Version } from '@steadwell/domain/sync';
import { z } from 'zod';

const schemas = { ...recordSchemas, 'lab-results': labResultSchema };
const anyVersionSchema = z.looseObject(syncedFields);

export type StoredRecord<Kind extends PulledKind> = z.infer<(typeof schemas)[Kind]>;

interface StoredVersion extends Version {
  readonly notUnderstood?: true;
}

/**
 * Validates a record from the disk or the server. One that this release doesn't understand is hidden
 * but kept whole, for a later release to show. Throws on what isn't a record at all.
 */
export function readVersion(kind: PulledKind, input: unknown): StoredVersion {
  const isDeleted = typeof input === 'object' && input !== null && 'deletedAt' in input && input.deletedAt;
  const parsed = (isDeleted ? tombstoneSchema : schemas[kind]).safeParse(input);
  return parsed.success ? parsed.data : { ...anyVersionSchema.parse(input), notUnderstood: true };
}

export function isLive(version: StoredVersion): boolean {
  return !isTombstone(version) && !version.notUnderstood;
}

/** Only a plan action has a due time, and loses it when deleted. */
export function dueAtOf(version: Version): Timestamp | undefined {
  return 'dueAt' in version && typeof version.dueAt === 'string' ? version.dueAt : undefined;
}
