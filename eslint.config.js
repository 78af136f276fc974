import js from '@eslint/js';
import boundaries from 'eslint-plugin-boundaries';
import { importX } from 'eslint-plugin-import-x';
import reactHooks from 'eslint-plugin-react-hooks';
import { defineConfig, globalIgnores } from 'eslint/config';
import globals from 'globals';
import tseslint from 'typescript-eslint';
import { noFeatureCycle } from './scripts/no-feature-cycle.js';

const APP = ['apps/mobile/{app,src}/**/*.{ts,tsx}'];
const DOMAIN = ['packages/domain/src/**/*.ts'];
const SOURCE = [...APP, ...DOMAIN, 'apps/server/src/**/*.ts', '{bench,scripts}/**/*.ts'];

/** Each layer, its folder, and what it may import. */
const LAYERS = {
  routes: ['apps/mobile/app', ['features']],
  features: ['apps/mobile/src/features', ['stores', 'services', 'components', 'core', 'domain']],
  stores: ['apps/mobile/src/stores', ['services', 'core', 'domain']],
  services: ['apps/mobile/src/services', ['core', 'domain']],
  components: ['apps/mobile/src/components', ['core']],
  core: ['apps/mobile/src/core', ['domain']],
  server: ['apps/server/src', ['domain']],
  domain: ['packages/domain/src', []],
};

const NO_CLOCK = [
  'NewExpression[callee.name="Date"][arguments.length=0]',
  'MemberExpression[object.name="Date"][property.name="now"]',
].map((selector) => ({ selector, message: 'Take the time as an argument, or from core/clock.' }));

const NO_DATE_PARSE = {
  object: 'Date',
  property: 'parse',
  message: 'Hermes takes the months 00 and 13. Use instantOf or utcMidnight.',
};

const NO_COLOUR = {
  selector: 'Literal[value=/^(#[0-9a-f]{3,8}$|rgba?\\()/i]',
  message: 'Colours come from the theme.',
};

/** A call in the body of a component or hook itself, and not in a handler or an effect. */
const NO_STALE_RENDER = {
  selector: [
    'FunctionDeclaration[id.name=/^([A-Z]|use[A-Z])/] CallExpression',
    ':matches([callee.name=/^(current[A-Z]|whoOf$|allOf$)/],',
    '[callee.property.name=/^(getState|getValues|getFieldState|watch)$/])',
    ':not(:function :function *)',
  ].join(''),
  message: 'React Compiler would keep this result for ever. Read it with a hook.',
};

export default defineConfig(
  globalIgnores(['**/dist/', '**/.expo/', '**/expo-env.d.ts', 'apps/mobile/{ios,android}/']),
  js.configs.recommended,
  tseslint.configs.recommended,
  { files: ['**/metro.config.js'], rules: { '@typescript-eslint/no-require-imports': 'off' } },
  {
    languageOptions: { globals: globals.node },
    rules: {
      eqeqeq: 'error',
      '@typescript-eslint/no-unused-vars': [
        'error',
        { argsIgnorePattern: '^_', ignoreRestSiblings: true },
      ],
    },
  },
  {
    files: SOURCE,
    extends: [tseslint.configs.recommendedTypeCheckedOnly],
    languageOptions: { parserOptions: { projectService: true } },
    plugins: { boundaries, 'import-x': importX },
    settings: {
      'boundaries/elements': Object.entries(LAYERS).map(([type, [pattern]]) => ({ type, pattern })),
      'import/resolver': { typescript: { project: 'apps/mobile/tsconfig.json' } },
      'import-x/resolver': { typescript: { project: 'apps/mobile/tsconfig.json' } },
      'import-x/extensions': ['.ts', '.tsx'],
      'import-x/parsers': { '@typescript-eslint/parser': ['.ts', '.tsx'] },
    },
    rules: {
      '@typescript-eslint/explicit-module-boundary-types': 'error',
      'import-x/no-cycle': ['error', { ignoreExternal: true }],
      'boundaries/dependencies': [
        'error',
        {
          default: 'disallow',
          policies: Object.entries(LAYERS).map(([type, [, allowed]]) => ({
            from: { element: { type } },
            allow: [type, ...allowed].map((target) => ({ to: { element: { type: target } } })),
          })),
        },
      ],
    },
  },
  {
    files: APP,
    extends: [reactHooks.configs.flat.recommended],
    // React Compiler passes over what it cannot compile, and these rules make it say so.
    rules: { 'react-hooks/todo': 'error', 'react-hooks/invariant': 'error' },
  },
  {
    files: ['apps/mobile/src/features/**/*.{ts,tsx}'],
    plugins: { local: { rules: { 'no-feature-cycle': noFeatureCycle } } },
    rules: { 'local/no-feature-cycle': 'error' },
  },
  {
    files: [...APP, ...DOMAIN],
    rules: {
      'no-restricted-syntax': ['error', ...NO_CLOCK, NO_COLOUR, NO_STALE_RENDER],
      'no-restricted-properties': ['error', NO_DATE_PARSE],
    },
  },
  {
    files: ['apps/mobile/src/core/{clock,theme/palette}.ts'],
    rules: { 'no-restricted-syntax': 'off' },
  },
);
