/** Sends a file that another app handed over to Home. The router would treat it as a route. */
export function redirectSystemPath({ path }: { path: string }): string {
  return /^(file|content):/i.test(path) ? `/?fileUri=${encodeURIComponent(path)}` : path;
}
