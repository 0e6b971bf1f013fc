import { spawnSync } from 'node:child_process';
import { parseArgs } from 'node:util';

import { type CaptureOptions, DEVICES, THEMES } from '../test/screenshots/support/options';
import { resolveArgumentPath } from './paths';

const USAGE = `usage: npm run screenshots -- OUTPUT_DIRECTORY [OPTION]...
  --state PATTERN  only the states whose name matches the regular expression, such as ^editor-
  --size SIZE      only this size (repeatable): ${Object.keys(DEVICES).join(', ')}
  --theme THEME    only this theme: ${THEMES.join(', ')}
  --scale NUMBER   image pixels per point (default 2)
  --large-text     simulate 200% system text
  --workers COUNT  browsers that run at once (default 2)
Set PREVIEW_URL to use a running preview instead of building one.`;

function assertChoices(name: string, values: string[], choices: readonly string[]): void {
  const unknownValue = values.find((value) => !choices.includes(value));
  if (unknownValue === undefined) return;
  throw new RangeError(`--${name} must be one of ${choices.join(', ')}, received ${unknownValue}`);
}

function main(): void {
  const { values, positionals } = parseArgs({
    allowPositionals: true,
    options: {
      state: { type: 'string', default: '' },
      size: { type: 'string', multiple: true, default: Object.keys(DEVICES) },
      theme: { type: 'string', multiple: true, default: [...THEMES] },
      scale: { type: 'string', default: '2' },
      'large-text': { type: 'boolean', default: false },
      workers: { type: 'string', default: '2' },
    },
  });
  const [directoryArgument] = positionals;
  if (!directoryArgument) throw new Error(USAGE);
  assertChoices('size', values.size, Object.keys(DEVICES));
  assertChoices('theme', values.theme, THEMES);

  const options: CaptureOptions = {
    outputDirectory: resolveArgumentPath(directoryArgument),
    statePattern: values.state,
    sizes: values.size,
    themes: THEMES.filter((theme) => values.theme.includes(theme)),
    scale: Number(values.scale),
    hasLargeText: values['large-text'],
  };
  const { status } = spawnSync(
    process.execPath,
    [
      require.resolve('@playwright/test/cli'),
      'test',
      '-c',
      'test/screenshots',
      '-j',
      values.workers,
    ],
    { stdio: 'inherit', env: { ...process.env, CAPTURE_OPTIONS: JSON.stringify(options) } },
  );
  process.exitCode = status ?? 1;
}

try {
  main();
} catch (error) {
  console.error(String(error));
  process.exitCode = 1;
}
