import { EnvelopeError } from '../platform/encryption/envelope';
import { codeOf, isDiskFull, OperatorError } from '../platform/failures';

const FILE_PROBLEMS: Readonly<Record<string, string>> = {
  ENOENT: 'there is no such file or folder',
  EACCES: 'permission is denied',
  EISDIR: 'it is a folder',
  EEXIST: 'it exists already',
  ECONNRESET: 'a connection broke off',
};

/** Turns a failure with a file that the operator named into one line. */
export function explainFileFailure(error: unknown, file: string): unknown {
  if (error instanceof EnvelopeError) return new OperatorError(`${file} ${error.message}.`);
  const problem = isDiskFull(error) ? 'the disk is full' : FILE_PROBLEMS[codeOf(error)];
  return problem ? new OperatorError(`${file} can't be used: ${problem}.`) : error;
}
