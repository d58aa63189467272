/** A fault that whoever runs the command can mend. Its message is all that is printed. */
export class OperatorError extends Error {}

/** The system's or PostgreSQL's code for an error, such as `ENOSPC` or `53100`. Empty when it has none. */
export function codeOf(error: unknown): string {
  return error instanceof Error && 'code' in error && typeof error.code === 'string' ? error.code : '';
}

export function isDiskFull(error: unknown): boolean {
  // PostgreSQL has no code of its own for a limit on a file's size.
  if (codeOf(error) === 'XX000') return /File too large/.test(String(error));
  return ['ENOSPC', 'EDQUOT', 'EFBIG', '53100'].includes(codeOf(error));
}

/**
 * One line that is safe to log. Messages of parsers, databases and mail servers quote their input,
 * which may be health data, so only the operating system's and our own are kept.
 */
export function describeFailure(error: unknown): string {
  if (!(error instanceof Error)) return 'unknown error';
  if ('syscall' in error || error instanceof OperatorError) return error.message;
  const origin = error.stack?.replace(error.message, '').match(/^\s+(at .*)$/m)?.[1];
  return [error.name, codeOf(error), origin].filter(Boolean).join(' ');
}
