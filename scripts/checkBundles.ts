// Builds the iOS and Android release bundles, and fails when either holds development code.
import { execFileSync } from 'node:child_process';
import { readFileSync, statSync } from 'node:fs';
import { join } from 'node:path';

const OUTPUT_DIRECTORY = 'dist';
const ENTRY_SOURCE = '/src/device/deviceServices.ts';
const DEVELOPMENT_SOURCE_PATTERN =
  /^\/(dev|test|bench|scripts)\/|\.test\.tsx?$|\/node_modules\/(canvaskit-wasm|react-native-web|sql\.js)\//;

interface ExportMetadata {
  fileMetadata: Record<string, { bundle: string; assets: { path: string }[] }>;
}

function readJson<Value>(path: string): Value {
  return JSON.parse(readFileSync(join(OUTPUT_DIRECTORY, path), 'utf8'));
}

function formatTotalSize(paths: string[]): string {
  const byteCounts = [...new Set(paths)].map((path) => statSync(join(OUTPUT_DIRECTORY, path)).size);
  return `${(byteCounts.reduce((sum, byteCount) => sum + byteCount, 0) / 1e6).toFixed(1)} MB`;
}

function checkSources(bundlePath: string): void {
  const { sources } = readJson<{ sources: string[] }>(`${bundlePath}.map`);
  // If the form of the paths changed, the pattern would match nothing and the check would pass.
  if (!sources.includes(ENTRY_SOURCE)) throw new Error(`${bundlePath} lacks ${ENTRY_SOURCE}`);
  const developmentSources = sources.filter((source) => DEVELOPMENT_SOURCE_PATTERN.test(source));
  if (developmentSources.length > 0) {
    throw new Error(`${bundlePath} holds development code: ${developmentSources.join(', ')}`);
  }
}

// The Hermes compiler has no build for Linux on Arm.
const bytecodeOptions =
  process.platform === 'linux' && process.arch === 'arm64' ? ['--no-bytecode'] : [];

execFileSync(
  'expo',
  ['export', ...bytecodeOptions, '--source-maps', '--output-dir', OUTPUT_DIRECTORY],
  {
    env: { ...process.env, EXPO_OFFLINE: '1' },
    stdio: ['ignore', 'ignore', 'inherit'],
  },
);

const { fileMetadata } = readJson<ExportMetadata>('metadata.json');
for (const platform of ['ios', 'android']) {
  const files = fileMetadata[platform];
  if (!files) throw new Error(`the export has no ${platform} bundle`);
  checkSources(files.bundle);
  const assetSize = formatTotalSize(files.assets.map(({ path }) => path));
  console.log(`${platform}: ${formatTotalSize([files.bundle])} of code, ${assetSize} of assets`);
}
