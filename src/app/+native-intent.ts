/** Sends a file that another app handed over to Home. The router would treat it as a route. */
export function redirectSystemPath({ path }: { path: string }): string {
  if (!/^(file|content):/i.test(path)) return path;
  // The router decodes a parameter when it parses the URL, and again in `useLocalSearchParams`.
  return `/?fileUri=${encodeURIComponent(encodeURIComponent(path))}`;
}
