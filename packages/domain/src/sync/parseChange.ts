import { z } from 'zod';

import { describeProblem } from '../api';
import { recordSchemas, timestampSchema, tombstoneSchema, type RecordKind } from '../records';
import { keepUnknownFields } from './unknownFields';
import { hasFields, type Write } from './version';

export type ParsedChange =
  | { readonly ok: true; readonly version: Write }
  | { readonly ok: false; readonly reason: string };

const baseSchema = z.object({ baseUpdatedAt: timestampSchema.nullish() });

/** Reads a pushed record or its deletion. Unknown fields stay, but a deleted record loses all its content. */
export function parseChange(kind: RecordKind, input: unknown): ParsedChange {
  const isDeleted = hasFields(input) && Boolean(input.deletedAt);
  const parsed = isDeleted
    ? tombstoneSchema.safeParse({ updatedAt: input.deletedAt, ...input })
    : recordSchemas[kind].safeParse(input);
  if (!parsed.success) return { ok: false, reason: describeProblem(parsed.error) };
  const base = baseSchema.safeParse(input);
  if (!base.success) return { ok: false, reason: describeProblem(base.error) };

  const version = isDeleted ? parsed.data : keepUnknownFields(input, parsed.data, parsed.data);
  return { ok: true, version: Object.assign(version, base.data) };
}
