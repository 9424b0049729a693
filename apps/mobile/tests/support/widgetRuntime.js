const { readFileSync } = require('node:fs');
const { dirname, join } = require('node:path');
const { runInNewContext } = require('node:vm');

const LIBRARY = dirname(require.resolve('expo-widgets/package.json'));
const STUBS = {
  expo: 'expo-stub',
  'expo-modules-core': 'expo-modules-core-stub',
  react: 'react-stub',
  'react/jsx-runtime': 'jsx-runtime-stub',
  'react/jsx-dev-runtime': 'jsx-runtime-stub',
  'react-native': 'react-native-stub',
};

const renderer = readFileSync(join(LIBRARY, 'ios/Widgets/ViewRenderer.swift'), 'utf8');
/** The views that the extension's Swift can draw. */
const DRAWABLE_VIEWS = [...renderer.matchAll(/case "([\w.]+)":/g)].map((match) => match[1]);

/**
 * The JavaScript side of the widget extension: expo-widgets' own runtime, with the stubs that its Metro
 * config puts in. A layout runs in a context of its own, where it can reach nothing of the app.
 */
function loadWidgetRuntime() {
  const before = Object.getOwnPropertyDescriptors(globalThis);
  const added = {};
  jest.isolateModules(() => {
    for (const [name, stub] of Object.entries(STUBS)) {
      jest.doMock(name, () => require(join(LIBRARY, 'bundle', stub)));
    }
    for (const name of ['react-native-worklets', 'react-native-reanimated']) jest.doMock(name, () => ({}));
    require(join(LIBRARY, 'bundle/index.ts'));
  });
  for (const name of Object.keys(STUBS)) jest.dontMock(name);
  for (const [name, { value }] of Object.entries(Object.getOwnPropertyDescriptors(globalThis))) {
    if (!Object.is(value, before[name]?.value) || name === 'React') added[name] = value;
  }

  return (layout, props, environment) => {
    globalThis.__expoWidgetLayout = runInNewContext(`(${layout})`, { ...added });
    return globalThis.__expoWidgetRender(props, environment);
  };
}

module.exports = { DRAWABLE_VIEWS, loadWidgetRuntime };
