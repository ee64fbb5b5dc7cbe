import expoConfig from 'eslint-config-expo/flat.js';
import { defineConfig, globalIgnores } from 'eslint/config';
import typescriptEslint from 'typescript-eslint';

const TEST_FILES = ['**/*.{test,spec,shots}.{ts,tsx}', '{app,functions,ingest}/test/**'];

const restrict = (regex, message, options) => ({ regex, message, ...options });
const NO_DEV = restrict(
  String.raw`^@dangol/dev|\.\./(dev|e2e|bench)/`,
  'Production code never imports dev tooling.',
);
const NO_OTHER_WORKSPACE = restrict(
  String.raw`^@dangol/(app|functions|ingest)(?!/signing$)|\.\./(app|functions|domain)/|\.\./ingest/src/`,
  'Workspaces share code only through @dangol/domain and @dangol/functions/signing.',
);
const NO_FIREBASE = restrict('^@?firebase(/|$)', 'Only app/src/services imports firebase.');
const NO_ALERT = restrict('^react-native$', 'Use the common dialog.', { importNames: ['Alert'] });
const restrictLayers = (layers, message) =>
  restrict(String.raw`\.\./(${layers.join('|')})(/|$)`, message, { allowTypeImports: true });

function restrictImports(files, patterns) {
  return {
    files,
    ignores: TEST_FILES,
    rules: {
      '@typescript-eslint/no-restricted-imports': [
        'error',
        { patterns: [NO_DEV, NO_OTHER_WORKSPACE, ...patterns] },
      ],
    },
  };
}

export default defineConfig(
  globalIgnores([
    '**/dist/',
    'functions/dist-dev/',
    '**/.expo/',
    '**/.cache/',
    'functions/src/storefront/public/',
    'screenshots/',
    'test-results/',
  ]),
  {
    files: ['app/**/*.{ts,tsx}', 'dev/app/**/*.{ts,tsx}'],
    extends: [expoConfig],
    // TypeScript already checks these, and they parse every imported package again.
    rules: {
      'import/namespace': 'off',
      'import/no-unresolved': 'off',
      'import/export': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
    },
  },
  {
    files: ['**/*.{ts,tsx,mts}'],
    extends: [typescriptEslint.configs.recommended],
    linterOptions: { noInlineConfig: true },
    rules: {
      eqeqeq: 'error',
      // A feature's part of a central type table may be empty.
      '@typescript-eslint/no-empty-object-type': ['error', { allowInterfaces: 'always' }],
      'no-warning-comments': 'error',
      '@typescript-eslint/no-unused-vars': ['error', { argsIgnorePattern: '^_', ignoreRestSiblings: true }],
      '@typescript-eslint/no-require-imports': ['error', { allow: [String.raw`\.(png|ttf)$`] }],
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    rules: {
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/no-non-null-assertion': 'error',
    },
  },
  // Jest's mock factories run before imports, so they have to use require.
  { files: TEST_FILES, rules: { '@typescript-eslint/no-require-imports': 'off' } },

  // Import directions: screen -> hook -> state or service -> domain.
  restrictImports(['{functions,ingest}/src/**/*.{ts,tsx}', 'app/index.ts'], []),
  restrictImports(['domain/src/**/*.ts'], [restrict('^[^.]', 'The domain has no dependencies.')]),
  restrictImports(['app/src/**/*.{ts,tsx}'], [NO_FIREBASE, NO_ALERT]),
  restrictImports(
    ['app/src/{screens,components}/**/*.{ts,tsx}'],
    [
      NO_FIREBASE,
      NO_ALERT,
      restrictLayers(['services', 'state'], 'Screens and components reach services and state through hooks.'),
    ],
  ),
  restrictImports(
    ['app/src/hooks/**/*.{ts,tsx}'],
    [NO_FIREBASE, NO_ALERT, restrictLayers(['screens'], 'Hooks never import screens.')],
  ),
  restrictImports(
    ['app/src/{state,lib}/**/*.{ts,tsx}'],
    [
      NO_FIREBASE,
      NO_ALERT,
      restrictLayers(['screens', 'components', 'hooks'], 'State and lib never import the interface.'),
    ],
  ),
  restrictImports(
    ['app/src/services/**/*.{ts,tsx}'],
    [NO_ALERT, restrictLayers(['screens', 'hooks', 'state'], 'Services never import their callers.')],
  ),
  {
    files: ['{app,domain,functions}/src/**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    rules: {
      'no-restricted-syntax': [
        'error',
        ...[
          "Identifier[name='__DEV__']",
          "BinaryExpression[left.property.name='OS'][right.value='web']",
          'Identifier[name=/EMULATOR/]',
        ].map((selector) => ({
          selector,
          message: 'Production code has no development branch. Pass a stand-in from dev/ instead.',
        })),
      ],
    },
  },
);
