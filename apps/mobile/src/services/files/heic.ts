import { Platform } from 'react-native';

/** Android 10 is the first that every phone can decode HEIC on. */
const FIRST_ANDROID_API = 29;

/** A URI of the local HEIC photo that this device can draw, or null if it needs the server's JPEG. */
export async function drawableHeicUri(uri: string): Promise<string | null> {
  return Platform.OS === 'android' && Platform.Version < FIRST_ANDROID_API ? null : uri;
}
