// Jest starts a new sandbox for each test file, and loads React Native, Skia and the app into it
// again. That takes longer than most tests do, so a full run loads many files into one sandbox.
const { readdirSync } = require('node:fs');
const { basename, join, relative } = require('node:path');

const PROJECT_ROOT = join(__dirname, '../..');

/** The `.tsx` tests in src/ each mock different native modules, so they keep their own sandbox. */
const MEMBERS_BY_COMBINED_FILE = {
  'allUnits.test.ts': { directory: 'src', suffix: '.test.ts' },
  'allHeadless.test.ts': { directory: 'test', suffix: '.test.ts' },
  'allFlows.test.tsx': { directory: 'test', suffix: '.test.tsx' },
};

function isCombinedFile(testPath) {
  return testPath.startsWith(__dirname);
}

function listMemberPaths(combinedPath) {
  const { directory, suffix } = MEMBERS_BY_COMBINED_FILE[basename(combinedPath)];
  return readdirSync(join(PROJECT_ROOT, directory), { recursive: true })
    .map((path) => join(PROJECT_ROOT, directory, path))
    .filter((path) => path.endsWith(suffix) && !isCombinedFile(path))
    .sort();
}

/** Declares each member file as a `describe` block, which scopes its hooks. */
function loadMemberFiles(combinedPath) {
  for (const path of listMemberPaths(combinedPath)) {
    describe(relative(PROJECT_ROOT, path), () => void require(path));
  }
}

module.exports = { isCombinedFile, listMemberPaths, loadMemberFiles };
