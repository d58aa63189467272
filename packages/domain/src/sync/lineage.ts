import { NEVER_WRITTEN, type RecordKind } from '../records';
import { MERGE_RULES } from './mergeRules';
import { contentOf, eachSide, fieldsOf, mapParts, type Side, type Stamps, stampsOf } from './parts';
import { compareVersions, isSameContent, isTombstone, type Version } from './version';

/*
 * A restore can fork a record: one device holds a version that the server has lost, while another edits the
 * backup's. So each version lists, in `replacedStamps`, the stamps of the latest changes that it has overwritten.
 */

const MOST_REPLACED = 32;

function replacedIn(version: Version): string[] {
  const { replacedStamps } = fieldsOf(version);
  return Array.isArray(replacedStamps) ? replacedStamps.map(String) : [];
}

/** A deletion and an answer are each one change. */
function changesIn(kind: RecordKind, version: Version): Stamps {
  return isTombstone(version) || MERGE_RULES[kind]?.isAnswer ? { '': version.updatedAt } : stampsOf(version);
}

/** The stamps of the changes in `earlier` that no longer hold in `later`. */
function missingFrom(kind: RecordKind, later: Version, earlier: Version): string[] {
  const held = changesIn(kind, later);
  return Object.entries(changesIn(kind, earlier)).flatMap(([path, stamp]) =>
    typeof stamp === 'string' && stamp !== held[path] ? stamp : [],
  );
}

/** Notes in a version that it was made from these others. */
export function asSuccessor(kind: RecordKind, version: Version, sources: readonly Version[]): Version {
  const replaced = new Set([
    ...sources.flatMap(replacedIn),
    ...sources.flatMap((source) => missingFrom(kind, version, source)),
  ]);
  if (replaced.size === 0 || isTombstone(version)) return version;
  return Object.assign({}, version, { replacedStamps: [...replaced].slice(-MOST_REPLACED) });
}

/** Whether a version holds, or has knowingly overwritten, each change in another. */
export function supersedes(kind: RecordKind, version: Version, other: Version): boolean {
  if (isSameContent(version, other)) return true;
  if (version.updatedAt <= other.updatedAt) return false;
  // A program that keeps no stamps means its whole record.
  if (isTombstone(version) || Object.keys(changesIn(kind, version)).length === 0) return true;
  const replaced = replacedIn(version);
  // A deletion empties the list, so a record that was made anew twice names only the second.
  if (isTombstone(other)) return replaced.some((stamp) => stamp >= other.updatedAt);
  return missingFrom(kind, version, other).every((stamp) => replaced.includes(stamp));
}

/** What two versions were both made from, as far as they show it. A part that both have changed is left empty. */
export function commonBase(kind: RecordKind, mine: Version, theirs: Version): Version | null {
  if (isTombstone(mine) || isTombstone(theirs)) return isTombstone(mine) ? theirs : mine;
  if (MERGE_RULES[kind]?.isAnswer) return null;
  const versions = { base: null, mine, theirs };
  const stamps = eachSide(versions, stampsOf);
  const replacedByOther = { mine: replacedIn(theirs), theirs: replacedIn(mine) };
  const olderFirst: Side[] = compareVersions(mine, theirs) < 0 ? ['mine', 'theirs'] : ['theirs', 'mine'];

  function unchangedSide(path: string): Side | undefined {
    const stampOn = (side: Side): string => String(stamps[side][path] ?? '');
    if (stampOn('mine') === stampOn('theirs')) return olderFirst[0];
    const sides: Side[] = stampOn('mine') < stampOn('theirs') ? ['mine', 'theirs'] : ['theirs', 'mine'];
    // A key that was taken out of a map has no stamp, though it was changed.
    const overwritten = sides.find((side) => replacedByOther[side].includes(stampOn(side)));
    return overwritten ?? sides.find((side) => stampOn(side) === '');
  }

  const fieldStamps: Stamps = {};
  const content = mapParts(eachSide(versions, contentOf), MERGE_RULES[kind]?.fields ?? {}, (values, path) => {
    const side = unchangedSide(path);
    fieldStamps[path] = side && stamps[side][path];
    return side && values[side];
  });
  return Object.assign({ id: mine.id, updatedAt: NEVER_WRITTEN }, content, { fieldStamps });
}
