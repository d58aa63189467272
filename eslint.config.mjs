import expo from 'eslint-config-expo/flat.js';
import { defineConfig, globalIgnores } from 'eslint/config';
import tseslint from 'typescript-eslint';

const TESTS = ['**/*.test.{ts,tsx}', '**/test/**', 'e2e/**', 'apps/mobile/checks/**', 'apps/mobile/jest*'];
const SOURCE = [
  '{apps,packages}/*/src/**/*.{ts,tsx}',
  'apps/mobile/{adapters,dev}/**/*.ts',
  '{bench,dev,scripts}/**/*.ts',
];

const LEFT_TO_OXLINT = expo
  .flatMap(({ rules = {} }) => Object.keys(rules))
  .filter((rule) => rule.startsWith('react-hooks/') || rule === 'import/no-duplicates');

/** Layers from the top. Each imports only from its own row and those below. */
const APP_LAYERS = [
  ['app'],
  ['features'],
  ['components', 'hooks'],
  ['state'],
  ['services'],
  ['data'],
  ['core'],
];
const SERVER_LAYERS = [['cli'], ['features'], ['platform']];

const NOT_ON_THE_SERVER = { regex: '^@steadwell/mobile', message: 'The server does not import the app.' };
const NOT_ON_THE_PHONE = {
  regex: '^@steadwell/(lab-reader|interpretation|server)',
  message: 'The phone imports only the importer, the catalogue and the domain.',
};
const NOT_IN_A_RELEASE = {
  regex: '^(\\.\\./)+(adapters|bench|dev|e2e|scripts|test)(/|$)',
  message: 'Source reaches these only through an alias that the settings choose.',
};
const ONLY_BY_NAME = {
  regex: '^(\\.\\./)+(apps|packages)/',
  message: 'Import another workspace by its name.',
};

function forbidImports(files, ...patterns) {
  return {
    files,
    ignores: TESTS,
    rules: {
      'no-restricted-imports': ['error', { patterns: [...patterns, NOT_IN_A_RELEASE, ONLY_BY_NAME] }],
    },
  };
}

function layers(root, rows, ...patterns) {
  return rows.map((folders, row) => {
    const upwards = rows
      .slice(0, row)
      .flat()
      .map((folder) => ({
        regex: `^(@/|(\\.\\./)+)${folder}(/|$)`,
        message: 'A layer imports only from the layers below it.',
      }));
    return forbidImports(
      folders.map((folder) => `${root}/${folder}/**/*.{ts,tsx}`),
      ...patterns,
      ...upwards,
    );
  });
}

export default defineConfig(
  globalIgnores([
    '**/dist',
    '**/.expo',
    '.cache',
    '.dev',
    'data',
    'test-results',
    'apps/mobile/{android,ios,public}',
  ]),
  {
    files: ['apps/mobile/**/*.{js,ts,tsx}'],
    extends: [expo],
    rules: {
      // The compiler checks these, and knows the aliases.
      'import/no-unresolved': 'off',
      'import/namespace': 'off',
      'import/default': 'off',
      'import/export': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
      ...Object.fromEntries(LEFT_TO_OXLINT.map((rule) => [rule, 'off'])),
    },
  },
  {
    extends: [tseslint.configs.recommended],
    rules: {
      eqeqeq: ['error', 'always', { null: 'ignore' }],
      'no-nested-ternary': 'error',
      '@typescript-eslint/no-unused-vars': ['error', { argsIgnorePattern: '^_', ignoreRestSiblings: true }],
    },
  },
  {
    files: SOURCE,
    ignores: TESTS,
    rules: {
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/no-non-null-assertion': 'error',
    },
  },
  {
    // Metro, Babel and Jest's mock factories load CommonJS.
    files: [
      'apps/mobile/**/*.{js,cjs}',
      'apps/mobile/**/*.test.{ts,tsx}',
      'apps/mobile/{test/**/*,jest*}.{ts,tsx}',
    ],
    rules: { '@typescript-eslint/no-require-imports': 'off' },
  },
  {
    files: ['apps/mobile/src/**/*.{ts,tsx}'],
    ignores: TESTS,
    rules: {
      // A device's log is no place for health data.
      'no-console': 'error',
      'no-restricted-syntax': [
        'error',
        {
          selector:
            'JSXOpeningElement[name.name="Pressable"]:not(:has(JSXSpreadAttribute, JSXAttribute[name.name=/^(role|accessibilityRole|aria-hidden|accessible)$/]))',
          message: 'Give this a role, so that screen readers can tell what it is.',
        },
      ],
    },
  },
  ...layers('apps/mobile/src', APP_LAYERS, NOT_ON_THE_PHONE),
  forbidImports(['packages/domain/src/**/*.ts'], {
    regex: '^(@steadwell/|node:|react|expo)',
    message: 'The domain depends on no platform and no other workspace.',
  }),
  forbidImports(['packages/catalogue/src/**/*.ts'], {
    regex: '^(@steadwell/(?!domain/)|node:|react|expo)',
    message: 'The catalogue depends on no platform, and of the workspaces only on the domain.',
  }),
  forbidImports(['packages/importer/src/**/*.ts'], {
    regex: '^(@steadwell/(?!domain/|catalogue/)|node:|react|expo)',
    message: 'The importer depends on no platform, and imports only the catalogue and the domain.',
  }),
  forbidImports(['packages/{lab-reader,interpretation}/src/**/*.ts'], {
    regex: '^@steadwell/(?!domain/|catalogue/)',
    message: 'The reader and the interpretation import only the catalogue and the domain.',
  }),
  forbidImports(['apps/server/src/**/*.ts'], NOT_ON_THE_SERVER),
  ...layers('apps/server/src', SERVER_LAYERS, NOT_ON_THE_SERVER),
);
