const { defineConfig } = require('eslint/config');
const expo = require('eslint-config-expo/flat');
const globals = require('globals');
const typescript = require('typescript-eslint');

const SOURCE = ['packages/*/src/**/*.ts', 'apps/mobile/{app,src,modules}/**/*.{ts,tsx}'];
const HERMES = 'Hermes does not have this.';

const ban = (message, ...group) => ({ group, message });
const FRAMEWORKS = ban(
  'Packages are plain TypeScript.',
  'react',
  'react-*',
  'expo',
  'expo-*',
  '@expo/*',
  '@/*',
);
const TESTING = ban('Test helpers stay out of the product.', '@journal/*/testing');
const ICON_BARREL = { name: '@expo/vector-icons', message: 'The barrel bundles every icon font.' };
const TOOLKIT_BARREL = {
  regex: '^es-toolkit(/[a-z]+)?$',
  message: 'Metro bundles a whole barrel. Import one function, as in es-toolkit/array/chunk.',
};
const NAVIGATION = {
  name: 'expo-router',
  importNames: ['router', 'useRouter', 'Link', 'Redirect'],
  message: 'Only routes and screens navigate.',
};

const layer = (files, patterns, paths = []) => ({
  files,
  rules: {
    '@typescript-eslint/no-restricted-imports': [
      'error',
      { patterns: [TOOLKIT_BARREL, ...patterns], paths: [ICON_BARREL, ...paths] },
    ],
  },
});
const app = (folder) => [`apps/mobile/${folder}/**/*.{ts,tsx}`];

// A folder imports only from those after it.
const LAYERS = ['screens', 'components', 'hooks', 'stores', 'lib', 'widgets', 'i18n', 'theme'];
const FOLDERS = ['apps/mobile/app', ...LAYERS.map((name) => `apps/mobile/src/${name}`)];
const UPWARD_IMPORTS = FOLDERS.slice(1).map((target, place) => ({
  target,
  from: FOLDERS.slice(0, place + 1),
  message: `Imports run one way: routes, ${LAYERS.join(', ')}.`,
}));

// On a phone only React Native's own components take classes, though in a browser others seem to.
const TAKES_NO_CLASSES = 'Svg|Image|FlashList|List|Appear|FormScroll|GestureHandlerRootView|Calendar';

module.exports = defineConfig([
  {
    ignores: [
      '**/{dist,dist-*,.expo,.turbo,.tools,test-results}/',
      'apps/mobile/{ios,android}/',
      '**/*.generated.*',
    ],
  },
  expo,
  {
    settings: { 'import/ignore': ['node_modules'] },
    rules: {
      // The type check and the bundler resolve imports; these rules only repeat them, slowly.
      'import/no-unresolved': 'off',
      'import/namespace': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
      'import/order': [
        'error',
        {
          'newlines-between': 'always',
          alphabetize: { order: 'asc', caseInsensitive: true },
          groups: ['builtin', 'external', 'internal', ['parent', 'sibling', 'index']],
          pathGroups: [
            { pattern: '@/**', group: 'internal' },
            { pattern: '@journal/**', group: 'external' },
          ],
        },
      ],
    },
  },
  {
    ignores: SOURCE,
    languageOptions: { globals: { ...globals.node, ...globals.jest } },
    rules: {
      // A Jest mock's factory cannot import.
      '@typescript-eslint/no-require-imports': 'off',
      'no-restricted-syntax': [
        'error',
        {
          selector:
            "ExpressionStatement > CallExpression[callee.object.name='fc'][callee.property.name='assert']",
          message: 'Await it, or a failure crashes Jest and names no test.',
        },
      ],
    },
  },
  {
    files: SOURCE,
    languageOptions: {
      parser: typescript.parser,
      parserOptions: { projectService: true, tsconfigRootDir: __dirname },
    },
    settings: { 'import/resolver': { typescript: { project: 'apps/mobile/tsconfig.json' } } },
    rules: {
      '@typescript-eslint/no-floating-promises': 'error',
      '@typescript-eslint/no-misused-promises': 'error',
      '@typescript-eslint/await-thenable': 'error',
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      'import/no-restricted-paths': ['error', { basePath: __dirname, zones: UPWARD_IMPORTS }],
      'import/no-cycle': ['error', { ignoreExternal: true }],
      // A log could carry a sealed letter off the device.
      'no-console': 'error',
      'no-restricted-properties': [
        'error',
        { property: 'toSorted', message: HERMES },
        { object: 'Array', property: 'fromAsync', message: HERMES },
        ...['Segmenter', 'PluralRules', 'RelativeTimeFormat'].map((property) => ({
          object: 'Intl',
          property,
          message: HERMES,
        })),
      ],
      'no-restricted-syntax': [
        'error',
        {
          selector: `JSXOpeningElement:matches([name.name=/^(${TAKES_NO_CLASSES})$/], [name.type='JSXMemberExpression']) > JSXAttribute[name.name='className']`,
          message: 'On a phone this component ignores classes. Use style, or a View around it.',
        },
        {
          selector: "ImportDeclaration[source.value='react-native'] > ImportSpecifier[imported.name='Modal']",
          message: 'Use Sheet or Overlay. On iOS, a Modal that is unmounted under another freezes the app.',
        },
      ],
    },
  },
  layer(['packages/*/src/**/*.ts'], [FRAMEWORKS]),
  layer(['packages/core/src/**/*.ts'], [FRAMEWORKS, ban('Core depends on no other package.', '@journal/*')]),
  layer([...app('app'), ...app('src/screens')], [TESTING]),
  layer(
    app('src/components'),
    [
      TESTING,
      { ...ban('Components draw from props.', '**/stores/**', '**/lib/services'), allowTypeImports: true },
    ],
    [NAVIGATION],
  ),
  layer(app('src/hooks'), [TESTING], [NAVIGATION]),
  layer(app('src/stores'), [
    TESTING,
    ban('Stores reach the device through lib/services.', 'react-native', 'react-native-*', 'expo', 'expo-*'),
  ]),
  layer(app('src/{lib,theme,i18n,widgets}'), [TESTING]),
]);
