import { resolve } from 'node:path';

export const PROJECT_DIRECTORY = resolve(__dirname, '..');

export function resolveProjectPath(path: string): string {
  return resolve(PROJECT_DIRECTORY, path);
}

/** npm runs a script in the project root, and records the caller's directory in INIT_CWD. */
export function resolveArgumentPath(path: string): string {
  return resolve(process.env.INIT_CWD ?? '.', path);
}
