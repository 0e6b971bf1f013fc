const expoConfig = require('eslint-config-expo/flat');
const { defineConfig, globalIgnores } = require('eslint/config');
const globals = require('globals');

// A module of src/ imports only from the rows below its own.
const MODULE_ROWS = [
  ['app', 'device'],
  ['screens'],
  ['ui'],
  ['editor'],
  ['storage', 'merge'],
  ['export'],
  ['render', 'catalog', 'trace'],
  ['text', 'images'],
  ['document', 'services'],
  ['geometry'],
];
const REACT_FREE_MODULES = MODULE_ROWS.slice(3).flat();
const TEST_FILES = ['**/*.test.{ts,tsx}'];

const NODE_IMPORTS = { regex: '^node:', message: 'Phones have no Node built-in modules.' };
const SERVICE_IMPORTS = {
  regex:
    '^(expo-(asset|crypto|document-picker|file-system|haptics|image-manipulator|image-picker|media-library|print|sqlite)|react-native-(share|image-crop-picker)|@react-native-async-storage|uuid)(/|$)',
  message: 'Only src/device/ imports native service modules. Use the Services interface.',
};
const ICON_ROOT_IMPORT = {
  regex: '^(lucide-react-native|@expo-google-fonts/[^/]+)$',
  allowTypeImports: true,
  message: 'The root module bundles the whole package. Import a single file.',
};
const REACT_IMPORTS = {
  regex: '^(@?react|@?expo|mobx-react|lucide-react|@gorhom|@shopify/[^/]+$)',
  message: 'Modules below src/ui/ run in plain Node, without React or React Native.',
};

const WORKLET_DEFAULT_PARAMETER = {
  selector:
    ':function[body.body.0.directive="worklet"] > .params:matches(AssignmentPattern, :has(AssignmentPattern))',
  message: 'On the UI thread, captured values do not exist yet when a default is evaluated.',
};

function restrictImports(...patterns) {
  return { 'no-restricted-imports': ['error', { patterns }] };
}

const moduleZones = MODULE_ROWS.flatMap((row, rowIndex) =>
  row.map((moduleName) => ({
    target: `src/${moduleName}`,
    from: MODULE_ROWS.slice(0, rowIndex + 1)
      .flat()
      .filter((otherName) => otherName !== moduleName)
      .map((otherName) => `src/${otherName}`),
    message: 'A module imports only from the rows below its own.',
  })),
);

// These rules check code for React Compiler, which the app does not use.
const reactCompilerRules = expoConfig
  .flatMap(({ rules = {} }) => Object.keys(rules))
  .filter((name) => /^react-hooks\/(?!rules-of-hooks|exhaustive-deps)/.test(name));

// These rules parse every imported package, and the type check covers them.
const slowImportRules = [
  'import/export',
  'import/named',
  'import/namespace',
  'import/no-named-as-default',
  'import/no-named-as-default-member',
  'import/no-unresolved',
];

module.exports = defineConfig([
  globalIgnores(['**/dist/', '**/.expo/', 'android/', 'ios/', 'coverage/', 'test-results/']),
  expoConfig,
  {
    settings: { 'import/resolver': { typescript: false } },
    rules: {
      ...Object.fromEntries(
        [...reactCompilerRules, ...slowImportRules].map((name) => [name, 'off']),
      ),
      'max-lines': ['error', 350],
      'no-empty': 'error',
      'no-nested-ternary': 'error',
      'prefer-const': 'error',
    },
  },
  {
    files: ['**/*.js'],
    languageOptions: { globals: { ...globals.node, ...globals.jest } },
  },
  {
    files: ['**/*.{ts,tsx}'],
    rules: {
      '@typescript-eslint/ban-ts-comment': 'error',
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/no-non-null-assertion': 'error',
      // Metro references a bundled asset with `require`.
      '@typescript-eslint/no-require-imports': 'off',
    },
  },
  {
    files: ['src/**', 'index.ts'],
    ignores: TEST_FILES,
    rules: {
      ...restrictImports(NODE_IMPORTS, SERVICE_IMPORTS, ICON_ROOT_IMPORT),
      'import/no-cycle': ['error', { ignoreExternal: true }],
      'import/no-restricted-paths': [
        'error',
        {
          basePath: __dirname,
          zones: [
            ...moduleZones,
            { target: ['src', 'index.ts'], from: ['dev', 'test', 'bench', 'scripts'] },
          ],
        },
      ],
      // Hermes lacks these globals, and the app makes no network request.
      'no-restricted-globals': [
        'error',
        ...['window', 'document', 'localStorage', 'Buffer', 'WebAssembly', 'crypto'],
        ...['fetch', 'XMLHttpRequest', 'WebSocket'],
      ],
      'no-restricted-properties': [
        'error',
        ...[
          'DisplayNames',
          'ListFormat',
          'Locale',
          'PluralRules',
          'RelativeTimeFormat',
          'Segmenter',
        ].map((property) => ({ object: 'Intl', property, message: 'Hermes lacks it.' })),
        { property: 'toSorted', message: 'Hermes lacks it.' },
        { property: 'throwIfAborted', message: "React Native's AbortSignal lacks it." },
      ],
      'no-restricted-syntax': ['error', WORKLET_DEFAULT_PARAMETER],
    },
  },
  {
    files: ['src/device/**'],
    ignores: TEST_FILES,
    rules: restrictImports(NODE_IMPORTS, ICON_ROOT_IMPORT),
  },
  {
    files: REACT_FREE_MODULES.map((moduleName) => `src/${moduleName}/**`),
    ignores: TEST_FILES,
    rules: restrictImports(NODE_IMPORTS, SERVICE_IMPORTS, REACT_IMPORTS),
  },
  {
    files: ['src/screens/**'],
    ignores: TEST_FILES,
    rules: {
      'no-restricted-syntax': [
        'error',
        WORKLET_DEFAULT_PARAMETER,
        {
          selector: 'Literal[value=/^(#[0-9a-f]{3,8}$|(rgb|hsl)a?\\()/i]',
          message: 'Screens use theme tokens, not color literals.',
        },
      ],
    },
  },
]);
