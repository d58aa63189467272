import { type Href, router } from 'expo-router';

/** A screen opened by a link or an alert has nothing behind it, so it leads to `fallback`. */
export function goBack(fallback: Href = '/'): void {
  if (router.canGoBack()) router.back();
  else router.replace(fallback);
}
