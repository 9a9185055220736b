import expo from 'eslint-config-expo/flat.js';
import { defineConfig } from 'eslint/config';
import typescript from 'typescript-eslint';

const TESTS = ['**/*.test.{ts,tsx}', '**/testing/**', 'e2e/**'];

/** Forbids imports in one layer, so that they keep going one way. */
function layer(files, group, message, paths = []) {
  return {
    files,
    ignores: TESTS,
    rules: { 'no-restricted-imports': ['error', { paths, patterns: [{ group, message }] }] },
  };
}

const BARE_INPUT_DECORATORS = {
  name: 'routing-controllers',
  importNames: ['Body', 'BodyParam', 'QueryParam', 'QueryParams'],
  message: 'These validate nothing without type metadata. Use the validating decorators.',
};
const BARE_PRESSABLES = {
  name: 'react-native',
  importNames: ['Pressable', 'TouchableOpacity', 'Text', 'Alert'],
  message: 'Use Touchable, Text or ConfirmDialog from components/ui.',
};
const SERVICE_INTERNALS = ['@/services/local/*', '@/services/remote/*', '@/services/sync/*'];

export default defineConfig(
  { ignores: ['**/dist/', '**/.expo/', '.data/', 'test-results/', 'playwright-report/'] },
  { files: ['mobile/**'], extends: [expo] },
  typescript.configs.recommended,
  {
    rules: {
      eqeqeq: 'error',
      '@typescript-eslint/no-unused-vars': [
        'error',
        { argsIgnorePattern: '^_', ignoreRestSiblings: true },
      ],
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: TESTS,
    rules: {
      '@typescript-eslint/explicit-module-boundary-types': 'error',
      '@typescript-eslint/no-non-null-assertion': 'error',
    },
  },
  {
    files: ['mobile/**'],
    // tsc resolves every import already, and these rules parse React Native's Flow source to do so.
    rules: Object.fromEntries(
      [
        'no-unresolved',
        'namespace',
        'named',
        'default',
        'export',
        'no-named-as-default',
        'no-named-as-default-member',
      ].map((rule) => [`import/${rule}`, 'off']),
    ),
  },
  {
    files: ['mobile/src/**/*.tsx'],
    rules: {
      'no-restricted-syntax': [
        'error',
        {
          selector:
            ':matches(JSXFragment, JSXElement[openingElement.name.name!=/^(Text|Heading|Title)$/]) > JSXExpressionContainer > Literal[value=" "]',
          message: 'A browser ignores a space outside Text, but a phone throws.',
        },
      ],
    },
  },
  {
    files: ['mobile/*.js', 'mobile/{bundling,plugins}/**', ...TESTS],
    rules: { '@typescript-eslint/no-require-imports': 'off' },
  },
  layer(
    ['core/src/**'],
    ['react*', 'expo*', 'node:*', '@companion/*'],
    'core is plain TypeScript.',
  ),
  layer(
    ['mobile/src/app/**', 'mobile/src/components/**'],
    ['@/app/*', '@/services/index', ...SERVICE_INTERNALS],
    'Screens reach services through hooks.',
    [BARE_PRESSABLES, { name: '@/services', message: 'Screens reach services through hooks.' }],
  ),
  layer(
    ['mobile/src/hooks/**', 'mobile/src/context/**'],
    ['@/app/*', '@/components/*', ...SERVICE_INTERNALS],
    'Hooks use the contracts, as picked by services/index.ts.',
  ),
  layer(
    ['mobile/src/services/**'],
    ['@/app/*', '@/components/*', '@/hooks/*', '@/context/*', 'react'],
    'Services know nothing of React.',
  ),
  layer(['server/src/**/*.controller.ts'], ['**/*.repository'], 'Go through a service.', [
    BARE_INPUT_DECORATORS,
  ]),
  layer(['server/src/**/*.service.ts'], ['**/*.controller'], 'Imports go one way.'),
  layer(
    ['server/src/**/*.repository.ts'],
    ['**/*.controller', '**/*.service'],
    'Imports go one way.',
  ),
);
