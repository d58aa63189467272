import { authenticateAsync, getEnrolledLevelAsync, SecurityLevel } from 'expo-local-authentication';
import * as ScreenCapture from 'expo-screen-capture';
import { Platform } from 'react-native';

export const HAS_PHONE_LOCK: boolean = true;

/** Asks for whatever unlocks the phone: a face or finger, with its passcode to fall back on. */
export async function askForOwner(promptMessage: string): Promise<'confirmed' | 'refused' | 'noScreenLock'> {
  if ((await getEnrolledLevelAsync()) === SecurityLevel.NONE) return 'noScreenLock';
  return (await authenticateAsync({ promptMessage })).success ? 'confirmed' : 'refused';
}

/** Android can blank an app in the switcher only by refusing screenshots of it too. */
export function hideInSwitcher(isHidden: boolean): Promise<void> {
  if (Platform.OS === 'android') {
    return isHidden ? ScreenCapture.preventScreenCaptureAsync() : ScreenCapture.allowScreenCaptureAsync();
  }
  return isHidden
    ? ScreenCapture.enableAppSwitcherProtectionAsync(1)
    : ScreenCapture.disableAppSwitcherProtectionAsync();
}
