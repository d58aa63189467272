import { type RecordKind, recordSchemas, type Timestamp } from '../records';
import { mergeLines } from './mergeLines';
import { type FieldRule, MERGE_RULES } from './mergeRules';
import { compareVersions, type Fields, hasFields, isSameValue, type Version } from './version';

/** When each field was last edited, by its path. `updatedAt` alone can't say which of two changes came later. */
type Stamps = Record<string, unknown>;

/** The same place in the version that an edit was made from, in the edit, and in the version that came between. */
interface Sides<Value> {
  readonly base: Value;
  readonly mine: Value;
  readonly theirs: Value;
}
type Side = 'mine' | 'theirs';

function fieldsOf(value: unknown): Fields {
  return hasFields(value) ? value : {};
}

function contentOf(version: Version | null): Fields {
  const { id, updatedAt, deletedAt, fieldStamps, ...content } = fieldsOf(version);
  return content;
}

function stampsOf(version: Version | null): Stamps {
  return { ...fieldsOf(fieldsOf(version).fieldStamps) };
}

function eachSide<From, To>({ base, mine, theirs }: Sides<From>, read: (value: From) => To): Sides<To> {
  return { base: read(base), mine: read(mine), theirs: read(theirs) };
}

type Visit = (values: Sides<unknown>, path: string, rule: FieldRule | undefined) => unknown;

/** Rebuilds an object from what `visit` makes of each of its smallest parts. */
function mapParts(values: Sides<unknown>, rule: FieldRule | undefined, visit: Visit, path = ''): unknown {
  const { mine, theirs } = values;
  if (typeof rule !== 'object' || !(hasFields(mine) || hasFields(theirs))) return visit(values, path, rule);
  const entries = Object.keys({ ...fieldsOf(theirs), ...fieldsOf(mine) }).map((key) => {
    const inner = eachSide(values, (value) => fieldsOf(value)[key]);
    return [key, mapParts(inner, rule[key] ?? rule['*'], visit, path ? `${path}/${key}` : key)];
  });
  return Object.fromEntries(entries.filter(([, value]) => value !== undefined));
}

/** Notes in `after` that the fields in which it differs from `before` were changed at its `updatedAt`. */
export function withFieldStamps(kind: RecordKind, before: Version, after: Version): Version {
  const fieldStamps = stampsOf(before);
  const values = eachSide({ base: before, mine: after, theirs: before }, contentOf);
  mapParts(values, MERGE_RULES[kind]?.fields ?? {}, ({ base, mine }, path) => {
    // The keys of a map come and go, and their stamps must not pile up.
    if (mine === undefined && path.includes('/')) fieldStamps[path] = undefined;
    else if (!isSameValue(base, mine)) fieldStamps[path] = after.updatedAt;
  });
  return Object.assign({}, after, { fieldStamps });
}

function mergeMembers(...lists: [base: unknown, earlier: unknown, later: unknown]): unknown[] {
  const [base = [], earlier = [], later = []] = lists.map((list): unknown[] =>
    Array.isArray(list) ? list : [],
  );
  const isKept = (member: unknown): boolean =>
    !base.includes(member) || (earlier.includes(member) && later.includes(member));
  return [...new Set([...earlier, ...later])].filter(isKept);
}

/** Takes each field from the side that changed it. Where both did, the later wins or the field's rule keeps both. */
export function mergeFields(kind: RecordKind, base: Version | null, mine: Version, theirs: Version): Version {
  const versions = { base, mine, theirs };
  const contents = eachSide(versions, contentOf);
  const stamps = eachSide(versions, stampsOf);
  const fieldStamps = stampsOf(theirs);
  const { fields = {}, together = [] } = MERGE_RULES[kind] ?? {};

  /** Empty if this side left the part alone. A program that keeps no stamps changed it when it last wrote. */
  function changedAt(side: Side, values: Sides<unknown>, path: string): Timestamp {
    const stamp = stamps[side][path];
    const { updatedAt } = versions[side];
    if (typeof stamp === 'string' && stamp !== stamps.base[path])
      return stamp < updatedAt ? stamp : updatedAt;
    return isSameValue(values.base, values[side]) ? '' : updatedAt;
  }

  function groupChangedAt(side: Side): Timestamp {
    const times = together.map((key) =>
      changedAt(
        side,
        eachSide(contents, (content) => content[key]),
        key,
      ),
    );
    return times.sort().at(-1) ?? '';
  }

  const merged = mapParts(contents, fields, (values, path, rule) => {
    const at = (side: Side): Timestamp =>
      together.includes(path) ? groupChangedAt(side) : changedAt(side, values, path);
    const [myTime, theirTime] = [at('mine'), at('theirs')];
    if (myTime === '') {
      if (theirTime !== '' && values.theirs !== undefined) fieldStamps[path] = theirTime;
      return values.theirs;
    }
    const isMineLater = myTime === theirTime ? compareVersions(mine, theirs) > 0 : myTime > theirTime;
    const [earlier, later] = isMineLater ? [values.theirs, values.mine] : [values.mine, values.theirs];
    fieldStamps[path] = later === undefined ? undefined : [myTime, theirTime].sort()[1];

    if (theirTime === '') return later;
    if (rule === 'lines')
      return mergeLines(String(values.base ?? ''), String(earlier ?? ''), String(later ?? ''));
    return rule === 'members' ? mergeMembers(values.base, earlier, later) : later;
  });
  return Object.assign({ id: theirs.id, updatedAt: theirs.updatedAt }, merged, { fieldStamps });
}

/**
 * After a restore, `held` may have been edited from the backup's version. Gives it back each field that `confirmed`,
 * a version that the server has lost, changed later than it did.
 */
export function withLostFields(kind: RecordKind, confirmed: Version, held: Version): Version {
  const versions = { base: null, mine: confirmed, theirs: held };
  const { mine: lostStamps, theirs: fieldStamps } = eachSide(versions, stampsOf);
  // A program that keeps no stamps means its whole record.
  if (Object.keys(fieldStamps).length === 0) return held;
  const merged = mapParts(eachSide(versions, contentOf), MERGE_RULES[kind]?.fields ?? {}, (values, path) => {
    if (String(lostStamps[path] ?? '') <= String(fieldStamps[path] ?? '')) return values.theirs;
    fieldStamps[path] = lostStamps[path];
    return values.mine;
  });
  const whole = Object.assign({}, held, merged, { fieldStamps });
  return recordSchemas[kind].safeParse(whole).success ? whole : held;
}
