import { z } from 'zod';

import type { KeyValueStore } from './keyValueStore';

/** Raise this when a stored shape changes, and go on reading the older ones. */
const FORMAT = 1;
const SET_ASIDE = 'unreadable/';

const envelopeSchema = z.object({ format: z.literal(FORMAT), data: z.unknown() });

/** Far below the 2 MB at which Android can no longer read a value, even at three bytes a character. */
export const MAX_VALUE_CHARS = 128 * 1024;

/** Versioned JSON values. One that can't be read is moved aside, so that nothing ever overwrites it. */
export class Shelf {
  /** How many values have been set aside, in this run and in earlier ones. */
  setAsideCount = 0;

  constructor(
    private readonly store: KeyValueStore,
    private readonly onUnreadable: () => void = () => undefined,
  ) {}

  async keys(prefix = ''): Promise<readonly string[]> {
    const keys = await this.store.keys(prefix);
    if (prefix === '') this.setAsideCount = keys.filter((key) => key.startsWith(SET_ASIDE)).length;
    return keys;
  }

  /** `parse` throws on data that it doesn't accept. */
  async read<Value>(keys: readonly string[], parse: (data: unknown) => Value): Promise<Map<string, Value>> {
    const values = new Map<string, Value>();
    for (const [key, text] of await this.store.read(keys)) {
      try {
        values.set(key, parse(envelopeSchema.parse(JSON.parse(text)).data));
      } catch {
        await this.setAside(key, text);
      }
    }
    return values;
  }

  async get<Value>(key: string, schema: z.ZodType<Value>): Promise<Value | undefined> {
    return (await this.read([key], (data) => schema.parse(data))).get(key);
  }

  write(values: readonly (readonly [key: string, data: unknown])[]): Promise<void> {
    return this.store.write(values.map(([key, data]) => [key, JSON.stringify({ format: FORMAT, data })]));
  }

  set(key: string, data: unknown): Promise<void> {
    return this.write([[key, data]]);
  }

  remove(keys: readonly string[]): Promise<void> {
    return this.store.remove(keys);
  }

  private async setAside(key: string, text: string): Promise<void> {
    this.setAsideCount += 1;
    await this.store.write([[`${SET_ASIDE}${this.setAsideCount}/${key}`, text]]);
    await this.store.remove([key]);
    this.onUnreadable();
  }
}
