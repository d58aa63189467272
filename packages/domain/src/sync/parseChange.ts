import type { z } from 'zod';

import { describeProblem } from '../api';
import { recordSchemas, tombstoneSchema, type RecordKind } from '../records';
import type { Version } from './version';

export type ParsedChange =
  { readonly ok: true; readonly version: Version } | { readonly ok: false; readonly reason: string };

function parseVersion(kind: RecordKind, input: unknown): z.ZodSafeParseResult<Version> {
  if (typeof input === 'object' && input !== null && 'deletedAt' in input && input.deletedAt) {
    return tombstoneSchema.safeParse({ updatedAt: input.deletedAt, ...input });
  }
  return recordSchemas[kind].safeParse(input);
}

/** Reads a record or its deletion. Unknown fields are dropped, and so is all content of a deleted record. */
export function parseChange(kind: RecordKind, input: unknown): ParsedChange {
  const parsed = parseVersion(kind, input);
  return parsed.success
    ? { ok: true, version: parsed.data }
    : { ok: false, reason: describeProblem(parsed.error) };
}
