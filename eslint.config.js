const { readdirSync } = require('node:fs');
const { join } = require('node:path');

const expo = require('eslint-config-expo/flat');
const { defineConfig, globalIgnores } = require('eslint/config');
const typescript = require('typescript-eslint');

const TESTS = ['**/*.test.{ts,tsx}', '*/test/**', '*/bench/**'];

const NO_DEV = { regex: '(^|/)(dev|test)(/|$)', message: 'What ships imports no stand-in.' };
const NO_ICON_ROOT = {
  regex: '^lucide-react-native$',
  allowTypeImports: true,
  message: 'The root adds 2.6 MB. Import lucide-react-native/icons/<name>.',
};
const NO_DEVICE = {
  regex:
    '^(expo$|expo-(?!status-bar)|@rnmapbox/|@react-native-async-storage/|react-native-(webview|permissions))',
  message: 'Only phone/ talks to the device.',
};
const NO_FRAMEWORK = {
  regex: '^(node:|react|zustand|ky$|@tanstack/)',
  message: 'This code is pure.',
};

function noFolders(...folders) {
  return {
    regex: `^(\\.\\./)+(${folders.join('|')})/`,
    message: 'Imports run one way: screens, sync, state, model, core.',
  };
}

function limitImports(folder, ...patterns) {
  return {
    files: [`${folder}/**`],
    ignores: TESTS,
    rules: {
      'no-restricted-imports': ['error', { patterns: [NO_DEV, NO_ICON_ROOT, ...patterns] }],
    },
  };
}

const screens = readdirSync(join(__dirname, 'app/src/screens'));
const OUTER = ['phone', 'backend', 'screens', 'navigation'];

module.exports = defineConfig(
  globalIgnores(['**/dist/', '**/.expo/', 'app/ios/', 'app/android/', '**/test-results/']),
  expo,
  {
    // The compiler checks these, and knows each package's exports.
    rules: {
      'import/namespace': 'off',
      'import/no-unresolved': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
    },
  },
  { files: ['**/*.js'], languageOptions: { globals: { __dirname: 'readonly' } } },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: TESTS,
    extends: [typescript.configs.recommendedTypeChecked],
    languageOptions: { parserOptions: { projectService: true, tsconfigRootDir: __dirname } },
    rules: {
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/no-deprecated': 'error',
      '@typescript-eslint/switch-exhaustiveness-check': [
        'error',
        { considerDefaultExhaustiveForUnions: true },
      ],
    },
  },
  limitImports('core/src', NO_FRAMEWORK),
  limitImports('server/src'),
  limitImports('app/src', NO_DEVICE, noFolders('phone', 'backend')),
  limitImports('app/src/phone', noFolders('screens', 'navigation', 'sync', 'state')),
  limitImports('app/src/backend', NO_DEVICE, noFolders(...OUTER, 'sync', 'state', 'ui')),
  limitImports('app/src/sync', NO_DEVICE, noFolders(...OUTER, 'ui')),
  limitImports('app/src/state', NO_DEVICE, noFolders(...OUTER, 'sync', 'ui')),
  limitImports('app/src/ui', NO_DEVICE, noFolders(...OUTER, 'sync', 'state')),
  limitImports(
    'app/src/model',
    NO_DEVICE,
    NO_FRAMEWORK,
    noFolders(...OUTER, 'sync', 'state', 'ui'),
  ),
  screens.map((screen) =>
    limitImports(
      `app/src/screens/${screen}`,
      NO_DEVICE,
      noFolders('phone', 'backend', ...screens.filter((other) => other !== screen)),
    ),
  ),
);
