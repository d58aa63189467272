import { compareVersions, type Version } from '@steadwell/domain/sync';

import { dueAtOf, isLive } from './storedRecord';

interface Month {
  readonly records: Map<string, Version>;
  list?: readonly Version[];
}

/** The live records of one kind as screens read them. A list keeps its identity until it changes. */
export class RecordView {
  private readonly records = new Map<string, Version>();
  private readonly months = new Map<string, Month>();
  private cachedList?: readonly Version[];
  private cachedMonths?: Readonly<Record<string, readonly Version[]>>;

  get(id: string): Version | undefined {
    return this.records.get(id);
  }

  list(): readonly Version[] {
    return (this.cachedList ??= [...this.records.values()]);
  }

  /** By month of `dueAt`, so that a tick costs the same however much history is loaded. */
  byMonth(): Readonly<Record<string, readonly Version[]>> {
    return (this.cachedMonths ??= Object.fromEntries(
      [...this.months].map(([name, month]) => [name, (month.list ??= [...month.records.values()])]),
    ));
  }

  /** The server's echo of this device's own edit changes nothing. */
  show(id: string, version: Version | undefined): void {
    const before = this.records.get(id);
    const after = version && isLive(version) ? version : undefined;
    if (before === after || (before && after && compareVersions(before, after) === 0)) return;

    if (before) this.changingMonth(before)?.records.delete(id);
    if (after) {
      this.changingMonth(after)?.records.set(id, after);
      this.records.set(id, after);
    } else {
      this.records.delete(id);
    }
    this.cachedList = undefined;
    this.cachedMonths = undefined;
  }

  private changingMonth(version: Version): Month | undefined {
    const name = dueAtOf(version)?.slice(0, 7);
    if (name === undefined) return undefined;
    const month = this.months.get(name) ?? { records: new Map<string, Version>() };
    month.list = undefined;
    this.months.set(name, month);
    return month;
  }
}
