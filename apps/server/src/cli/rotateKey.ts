import { KeyRotation } from '../features/operator/keyRotation.service';
import { findHolder } from '../platform/database/embedded/holder';
import { WRONG_KEY } from '../platform/encryption/keys';
import { OperatorError } from '../platform/failures';
import { readNewSecretKey, readSettings, type Environment } from '../platform/settings/readSettings';
import { withData } from './openData';

const DONE =
  'The data now opens with NEW_SECRET_KEY alone. Set SECRET_KEY to it, start the servers and make a backup.\n' +
  'Earlier backups still need the old key.\n';

/** Can be run again after a kill, with the same two keys. Resolves with what the operator is to do next. */
export async function rotateKey(env: Environment, skipLostFiles = false): Promise<string> {
  const settings = readSettings(env);
  const newSecretKey = readNewSecretKey(env);
  if (newSecretKey.equals(settings.secretKey)) {
    throw new OperatorError('NEW_SECRET_KEY is the same as SECRET_KEY. Set it to a new key.');
  }
  if (await findHolder(settings.dataDir)) throw new OperatorError('The server is running. Stop it first.');
  try {
    await withData(settings, (app) => app.get(KeyRotation).rotate(newSecretKey, skipLostFiles));
  } catch (error) {
    if (!(error instanceof OperatorError && error.message === WRONG_KEY)) throw error;
    // An earlier run may have got past its commit. Opening the data proves that, and finishes its clean-up.
    await withData({ ...settings, secretKey: newSecretKey }, () => Promise.resolve());
  }
  return DONE;
}
