require('react-native-gesture-handler/jestSetup');

jest.mock('react-native-worklets', () => require('react-native-worklets/src/mock'));
// Reanimated's own mock throws on load, so the real library runs without its native start-up.
jest.mock('react-native-reanimated/src/initializers', () => ({ initializeReanimatedModule() {} }));
jest.mock('react-native-keyboard-controller', () => require('react-native-keyboard-controller/jest'));

// FlashList draws nothing until it has a size.
jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => {
  const sized = (height) => () => ({ x: 0, y: 0, width: 390, height });
  return {
    ...jest.requireActual('@shopify/flash-list/dist/recyclerview/utils/measureLayout'),
    measureParentSize: sized(844),
    measureFirstChildLayout: sized(844),
    measureItemLayout: sized(80),
  };
});

// The preset answers for native modules with empty mocks. Ours take their place, and this is not Expo Go.
jest.unmock('expo-file-system/legacy');
const expoModules = require('expo-modules-core');
const { NativeModules, TurboModuleRegistry } = require('react-native');

const { nativeModules } = require('./jestDevice');

NativeModules.AndroidWidget = nativeModules.AndroidWidget;
for (const [registry, finders] of [
  [expoModules, ['requireNativeModule', 'requireOptionalNativeModule']],
  [TurboModuleRegistry, ['get', 'getEnforcing']],
]) {
  for (const finder of finders) {
    const find = registry[finder];
    registry[finder] = (name) => (name === 'ExpoGo' ? null : (nativeModules[name] ?? find(name)));
  }
}
