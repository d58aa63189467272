import type { RecordKind, Timestamp } from '../records';
import { justAfter } from './clock';
import { mergeLines } from './mergeLines';
import { MERGE_RULES } from './mergeRules';
import { contentOf, eachSide, mapParts, type Side, type Sides, stampsOf } from './parts';
import { compareVersions, isSameValue, type Version } from './version';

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

    if (theirTime === '' || typeof rule !== 'string') return later;
    // What holds both changes must not pass for either of them.
    fieldStamps[path] = justAfter(myTime);
    return rule === 'lines'
      ? mergeLines(String(values.base ?? ''), String(earlier ?? ''), String(later ?? ''))
      : mergeMembers(values.base, earlier, later);
  });
  return Object.assign({ id: theirs.id, updatedAt: theirs.updatedAt }, merged, { fieldStamps });
}
