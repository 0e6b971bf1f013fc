import { existsSync, readdirSync, readFileSync } from 'node:fs';
import { createRequire } from 'node:module';
import { join } from 'node:path';

const LICENSE_FILE_PATTERN = /^(licen[cs]e|copying|notice)([.-]|$)/i;

/** Dependencies of Expo and React Native that run on the build machine or in a browser only. */
const UNBUNDLED_PACKAGE_PATTERN = new RegExp(
  [
    '^@types/',
    '^@babel/(?!runtime)',
    '^@expo/(cli|config|env|fingerprint|image-utils|local-build|metro$|metro-config|prebuild|schema)',
    '^@expo-google-fonts/',
    '^@radix-ui/',
    '^@react-native/(codegen|community-cli|gradle)',
    '^@testing-library/',
    '^(babel-|metro-(?!runtime)|hermes-compiler|expo-dev-|expo-modules-autolinking|expo-server)',
    '^(commander|tinyglobby|vaul|ws|yargs|react-devtools-core)$',
  ].join('|'),
);

/** For each license, a package that ships its standard text. */
const STANDARD_TEXT_PACKAGES: Record<string, string> = { MIT: 'react', ISC: 'semver' };

interface Manifest {
  name: string;
  license?: string;
  author?: string | { name: string };
  dependencies?: Record<string, string>;
}

export interface License {
  name: string;
  summary: string;
  text: string;
}

/** Returns the licenses of the project's runtime dependencies, direct and transitive, by name. */
export function collectLibraryLicenses(projectDirectory: string): License[] {
  const directoriesByName = new Map<string, string>();

  function visitDependencies(directory: string): void {
    for (const name of Object.keys(readManifest(directory).dependencies ?? {})) {
      if (directoriesByName.has(name) || UNBUNDLED_PACKAGE_PATTERN.test(name)) continue;
      const dependencyDirectory = findPackageDirectory(name, directory);
      directoriesByName.set(name, dependencyDirectory);
      visitDependencies(dependencyDirectory);
    }
  }

  visitDependencies(projectDirectory);
  return [...directoriesByName.values()]
    .map(readPackageLicense)
    .sort((first, second) => first.name.localeCompare(second.name, 'en'));
}

export function findPackageDirectory(name: string, dependentDirectory: string): string {
  const searchPaths = createRequire(join(dependentDirectory, 'package.json')).resolve.paths(
    `${name}/`,
  );
  const directory = searchPaths?.map((path) => join(path, name)).find(existsSync);
  if (!directory) throw new Error(`package ${name} is not installed for ${dependentDirectory}`);
  return directory;
}

function readManifest(directory: string): Manifest {
  return JSON.parse(readFileSync(join(directory, 'package.json'), 'utf8'));
}

function readPackageLicense(directory: string): License {
  const manifest = readManifest(directory);
  const texts = readdirSync(directory)
    .filter((fileName) => LICENSE_FILE_PATTERN.test(fileName))
    .map((fileName) => readFileSync(join(directory, fileName), 'utf8'));
  return {
    name: manifest.name,
    summary: manifest.license ?? 'See the license text',
    text: texts.length > 0 ? texts.join('\n\n') : createStandardText(manifest),
  };
}

/** Some packages name their license and ship no copy of it. */
function createStandardText({ name, license = '', author }: Manifest): string {
  const sourceName = STANDARD_TEXT_PACKAGES[license];
  if (!sourceName) throw new Error(`package ${name} has license ${license} and no license file`);
  const { text } = readPackageLicense(findPackageDirectory(sourceName, __dirname));
  const authorName = typeof author === 'string' ? author.replace(/\s*[<(].*/, '') : author?.name;
  return text.replace(/^Copyright .*$/m, `Copyright (c) ${authorName ?? `the ${name} authors`}`);
}
