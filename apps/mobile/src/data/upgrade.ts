import { BLANK_PREFERENCES, PREFERENCES_ID, preferencesSchema } from '@steadwell/domain/records';

import type { RecordStore } from './recordStore';
import type { Shelf } from './shelf';

const TRENDS_KEY = 'trend-choices';
const SEEN_KEY = 'seen-lab-results';

/** A change that names no base was made from the mirror's version, since a pull only ever follows a push. */
async function giveChangesTheirBase(records: RecordStore): Promise<void> {
  const baseless = records.outbox.written().filter(({ base }) => base === undefined);
  await records.loadMirrored(baseless);
  await records.outbox.add(
    baseless.map((change) => ({
      ...change,
      base: records.mirror(change.kind).get(change.version.id) ?? null,
    })),
  );
}

/** Choices that were kept on the device alone join the account's preferences, and yield to any made since. */
async function shareDeviceChoices(shelf: Shelf, records: RecordStore): Promise<void> {
  if (![TRENDS_KEY, SEEN_KEY].some((key) => records.storedKeys.includes(key))) return;
  const seen = records.get('preferences', PREFERENCES_ID) ?? BLANK_PREFERENCES;
  const edit = {
    trends: { ...(await shelf.get(TRENDS_KEY, preferencesSchema.shape.trends)), ...seen.trends },
    seenResults: { ...(await shelf.get(SEEN_KEY, preferencesSchema.shape.seenResults)), ...seen.seenResults },
  };
  await records.save([{ kind: 'preferences', edit, seen }], new Date(seen.updatedAt));
  await shelf.remove([TRENDS_KEY, SEEN_KEY]);
}

/** Brings what the first release stored up to date. Each step can be repeated. */
export async function upgradeStore(shelf: Shelf, records: RecordStore): Promise<void> {
  await giveChangesTheirBase(records);
  await shareDeviceChoices(shelf, records);
}
