/** These belong to a request, a reply or the language, and are never a record's content. */
const NOT_CONTENT = new Set(['userId', 'baseUpdatedAt', 'deletedAt', '__proto__']);

function isContainer(value: unknown): value is Record<string, unknown> {
  return typeof value === 'object' && value !== null;
}

/**
 * Gives `target` the fields of `original`, at any depth, that a schema dropped on the way to `parsed`. They
 * come from a later release, and must outlive this one's reading and saving. Changes `target`, and returns it.
 */
export function keepUnknownFields<Target>(original: unknown, parsed: unknown, target: Target): Target {
  if (!isContainer(original) || !isContainer(parsed) || !isContainer(target)) return target;
  // The items of an edited list may have changed places.
  if (Array.isArray(target) && target !== parsed && JSON.stringify(target) !== JSON.stringify(parsed))
    return target;
  const fields: Record<string, unknown> = target;
  for (const key of Object.keys(original)) {
    if (key in parsed) keepUnknownFields(original[key], parsed[key], fields[key]);
    else if (!NOT_CONTENT.has(key)) fields[key] = original[key];
  }
  return target;
}
