import { type DeviceClaim, MAX_DEVICE_NAME_LENGTH } from '@steadwell/domain/api';
import * as SecureStore from 'expo-secure-store';
import { Platform } from 'react-native';

import { newId } from '@/core/ids';

const KEY = 'device-secret';
/** Left out of backups, so that a restored phone counts as a new device. */
const OPTIONS = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

function deviceName(): string {
  if (Platform.OS === 'android') return `${Platform.constants.Model}, Android ${Platform.constants.Release}`;
  return `${Platform.OS === 'ios' && Platform.isPad ? 'iPad' : 'iPhone'}, iOS ${Platform.Version}`;
}

/** How the server tells this device from a new one, and what Devices calls it. */
export async function deviceClaim(): Promise<DeviceClaim> {
  const secret = (await SecureStore.getItemAsync(KEY, OPTIONS)) ?? newId();
  await SecureStore.setItemAsync(KEY, secret, OPTIONS);
  return { secret, name: deviceName().slice(0, MAX_DEVICE_NAME_LENGTH) };
}
