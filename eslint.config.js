const expo = require('eslint-config-expo/flat');
const { defineConfig } = require('eslint/config');
const globals = require('globals');

/** Top to bottom. Each folder may import only from those below it. */
const FLOORS = ['app', 'components', 'hooks', 'stores', 'services', 'localization', 'constants', 'types'];
const TESTS = ['**/*.test.{ts,tsx}', 'tests/**', 'e2e/**', 'bench/**', 'playwright.config.ts'];
const SERVER_ACCESS = [
  '@/stores/servers/clients',
  '@/stores/servers/queries',
  '@/services/headscale/client',
  '@tanstack/*',
  'axios',
];

/** Node and browsers have these, so no test would notice that a phone's Hermes does not. */
const NOT_IN_HERMES = [
  // `v.union` is the schema library's.
  'CallExpression[callee.object.name!="v"][callee.property.name=/^(toSorted|union|intersection|difference|symmetricDifference|isSubsetOf|isSupersetOf|isDisjointFrom|isWellFormed|toWellFormed)$/]',
  'MemberExpression[object.name=/^(Object|Map)$/][property.name="groupBy"]',
  'MemberExpression[object.name=/^(Array|Promise|RegExp|Math)$/][property.name=/^(fromAsync|try|escape|sumPrecise)$/]',
  'MemberExpression[object.name="Intl"][property.name!=/^(Collator|DateTimeFormat|NumberFormat)$/]',
  'MemberExpression[object.name="Iterator"]',
  'MemberExpression[object.callee.property.name=/^(keys|values|entries|matchAll)$/][object.callee.object.name!="Object"][property.name!="next"]',
  'Literal[regex.flags=/v/]',
].map((selector) => ({ selector, message: 'Hermes, which runs the app on a phone, lacks this.' }));

const floorRules = FLOORS.map((floor, index) => {
  const above = [...FLOORS.slice(0, index), 'tests', 'e2e'].map((folder) => `@/${folder}/*`);
  const patterns = [
    { group: above, message: `${floor}/ may import only from the folders below it.` },
    { group: ['../*'], message: 'Import from other folders through @/.' },
  ];
  if (floor === 'app' || floor === 'components')
    patterns.push({ group: SERVER_ACCESS, message: 'Screens reach a server through hooks and commands.' });
  if (index >= FLOORS.indexOf('services'))
    patterns.push({ group: ['react', 'react-native'], message: 'No React below stores/.' });
  return {
    files: [`${floor}/**`],
    ignores: TESTS,
    rules: { 'no-restricted-imports': ['error', { patterns }] },
  };
});

module.exports = defineConfig([
  { ignores: ['dist', 'build', 'test-results', '.expo', 'ios', 'android', 'expo-env.d.ts'] },
  expo,
  ...floorRules,
  // The root hands the query cache to the hooks.
  { files: ['app/_layout.tsx'], rules: { 'no-restricted-imports': 'off' } },
  {
    files: FLOORS.map((floor) => `${floor}/**/*.{ts,tsx}`),
    ignores: TESTS,
    rules: {
      // Nothing is logged, so no key can be.
      'no-console': 'error',
      'no-restricted-syntax': ['error', ...NOT_IN_HERMES],
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
    },
  },
  { files: ['localization/**'], rules: { '@typescript-eslint/explicit-function-return-type': 'off' } },
  { files: ['**/*.{js,mjs}'], languageOptions: { globals: globals.node } },
  // Playwright's fixtures have a `use` of their own.
  { files: ['e2e/**', 'bench/**'], rules: { 'react-hooks/rules-of-hooks': 'off' } },
]);
