import { RECORD_KINDS, type RecordKind } from '@steadwell/domain/records';
import { type Clash, CLASHES, type Version } from '@steadwell/domain/sync';
import { z } from 'zod';

import type { Shelf } from './shelf';
import { readVersion } from './storedRecord';

const KEY = 'clashes';
const MOST_KEPT = 20;

const noticeSchema = z
  .object({ kind: z.enum(RECORD_KINDS), clash: z.enum(CLASHES), version: z.unknown() })
  .transform((notice) => ({ ...notice, version: readVersion(notice.kind, notice.version) }));

/** An edit of this device's that met another device's and did not come out whole and alone. */
export type ClashNotice = z.infer<typeof noticeSchema>;

/** A notice holds the version that did not come through whole, so that it can be named or brought back. */
export function noticeOf(kind: RecordKind, clash: Clash, mine: Version, theirs: Version): ClashNotice {
  return { kind, clash, version: clash === 'erased' ? theirs : mine };
}

/** Ticks and revisions are deleted only along with their item. */
function isWorthTelling({ kind, clash }: ClashNotice): boolean {
  return clash !== 'deleted' || (kind !== 'plan-actions' && kind !== 'plan-revisions');
}

/** What the user has yet to be told. It is stored, because a sync can run with no screen. */
export class ClashLog {
  notices: readonly ClashNotice[] = [];

  constructor(
    private readonly shelf: Shelf,
    private readonly onChange: () => void,
  ) {}

  async load(): Promise<void> {
    this.notices = (await this.shelf.get(KEY, z.array(noticeSchema))) ?? [];
  }

  async add(notices: readonly ClashNotice[]): Promise<void> {
    const added = notices.filter(isWorthTelling);
    if (added.length === 0) return;
    const others = this.notices.filter((old) => !added.some(({ version }) => version.id === old.version.id));
    await this.keep([...others, ...added].slice(-MOST_KEPT));
  }

  dismiss(dismissed: ClashNotice): Promise<void> {
    return this.keep(this.notices.filter((notice) => notice !== dismissed));
  }

  private keep(notices: readonly ClashNotice[]): Promise<void> {
    this.notices = notices;
    this.onChange();
    return this.shelf.set(KEY, notices);
  }
}
