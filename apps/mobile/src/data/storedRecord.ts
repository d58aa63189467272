import type { PulledKind } from '@steadwell/domain/api';
import { type LabResult, labResultSchema } from '@steadwell/domain/labs';
import {
  type RecordKind,
  type RecordOf,
  recordSchemas,
  syncedFields,
  tombstoneSchema,
  type Timestamp,
} from '@steadwell/domain/records';
import { isTombstone, keepUnknownFields, type Version } from '@steadwell/domain/sync';
import { z } from 'zod';

const schemasByName = new Map<string, z.ZodType<Version>>(Object.entries(recordSchemas));
const anyVersionSchema = z.looseObject(syncedFields);

export type StoredRecord<Kind extends PulledKind> = ({ [Each in RecordKind]: RecordOf<Each> } & {
  'lab-results': LabResult;
})[Kind];

/** Named only here, the schemas of lab results are not built before Today shows. */
function schemaOf(kind: string): z.ZodType<Version> | undefined {
  return kind === 'lab-results' ? labResultSchema : schemasByName.get(kind);
}

const notUnderstood = new WeakSet<Version>();

/**
 * Validates a record from the disk or the server, and keeps the fields that this release doesn't know. A
 * record that it doesn't understand is hidden but kept whole. Throws on what isn't a record at all.
 */
export function readVersion(kind: string, input: unknown): Version {
  const isDeleted = typeof input === 'object' && input !== null && 'deletedAt' in input && input.deletedAt;
  const parsed = (isDeleted ? tombstoneSchema : schemaOf(kind))?.safeParse(input).data;
  if (parsed) return keepUnknownFields(input, parsed, parsed);
  const version = anyVersionSchema.parse(input);
  notUnderstood.add(version);
  return version;
}

export function isLive(version: Version): boolean {
  return !isTombstone(version) && !notUnderstood.has(version);
}

/** Only a plan action has a due time, and loses it when deleted. */
export function dueAtOf(version: Version): Timestamp | undefined {
  return 'dueAt' in version && typeof version.dueAt === 'string' ? version.dueAt : undefined;
}
