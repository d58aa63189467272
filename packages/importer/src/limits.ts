export const MAX_IMPORT_BYTES = 20 * 1024 * 1024;
export const MAX_IMPORT_VALUES = 100_000;

const IN_PARTS = 'Split it into smaller files, for example one for each year.';
export const IMPORT_TOO_LARGE = `This file is larger than 20 MB. ${IN_PARTS}`;
export const TOO_MANY_VALUES = `This file holds more than 100,000 values. ${IN_PARTS}`;

/** The whole file is refused. The message is for the person who chose it. */
export class ImportError extends Error {
  override readonly name = 'ImportError';
}
