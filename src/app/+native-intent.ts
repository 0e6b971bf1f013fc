import { router } from 'expo-router';

/** Sends a file that another app handed over to Home. The router would treat it as a route. */
export function redirectSystemPath({ path }: { path: string }): string | null {
  if (!/^(file|content):/i.test(path)) return path;
  // The router decodes a parameter when it parses the URL, and again in `useLocalSearchParams`.
  const homePath = `/?fileUri=${encodeURIComponent(encodeURIComponent(path))}`;
  if (!router.canDismiss()) return homePath;
  // A redirect would push a second Home over the editor, which would then never ask to save.
  router.dismissTo(homePath);
  return null;
}
