import { backUp } from '../features/backup/backup';
import { restore } from '../features/backup/restore';
import { readStorageSettings } from '../platform/settings/readSettings';
import { SCHEMA } from '../schema';
import { explainFileFailure } from './fileFailure';

export async function backupCommand(file: string): Promise<void> {
  try {
    const { accounts, fileKeys, missingFiles } = await backUp(
      readStorageSettings(process.env),
      SCHEMA,
      file,
      new Date(),
    );
    process.stdout.write(
      `Wrote ${file} (accounts: ${accounts}, files: ${fileKeys.length - missingFiles}).\n`,
    );
    if (missingFiles > 0) {
      process.stderr.write(
        `Files that the store lacked: ${missingFiles}. Check the store, unless an account was just deleted.\n`,
      );
      process.exitCode = 2;
    }
  } catch (error) {
    throw explainFileFailure(error, file);
  }
}

export async function restoreCommand(file: string): Promise<void> {
  try {
    const { createdAt } = await restore(readStorageSettings(process.env), SCHEMA, file);
    process.stdout.write(
      `Restored the backup of ${createdAt}. Everyone must sign in again; phones then send their later records.\n` +
        'Before you start the server, repeat later deletions with "accounts erase --from", and check "accounts list" and "reviewers list".\n',
    );
  } catch (error) {
    throw explainFileFailure(error, file);
  }
}
