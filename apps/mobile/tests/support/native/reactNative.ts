import type { Host, Presence, StandIns } from './device';

const FRAME_MS = 1000 / 60;

const doNothing = (...methods: string[]): object =>
  Object.fromEntries(methods.map((method) => [method, () => undefined]));
const constants = (values: object): object => ({ ...values, getConstants: () => values });
const answers = (value: unknown, ...methods: string[]): object =>
  Object.fromEntries(methods.map((method) => [method, (reply: (value: unknown) => void) => reply(value)]));
const EVENTS = doNothing('addListener', 'removeListeners');

/** Native-driven animations take their time and then end. The values in between are not drawn. */
function animations(host: Host): object {
  type End = (result: { finished: boolean; value?: number }) => void;
  const running = new Map<number, End>();
  const end = (id: number, finished: boolean, value?: number): void => {
    running.get(id)?.({ finished, value });
    running.delete(id);
  };
  return {
    ...EVENTS,
    ...doNothing(
      ...['startOperationBatch', 'finishOperationBatch', 'createAnimatedNode', 'updateAnimatedNodeConfig'],
      ...[
        'connectAnimatedNodes',
        'disconnectAnimatedNodes',
        'dropAnimatedNode',
        'restoreDefaultValues',
        'getValue',
      ],
      ...[
        'connectAnimatedNodeToView',
        'disconnectAnimatedNodeFromView',
        'connectAnimatedNodeToShadowNodeFamily',
      ],
      ...[
        'setAnimatedNodeValue',
        'setAnimatedNodeOffset',
        'flattenAnimatedNodeOffset',
        'extractAnimatedNodeOffset',
      ],
      ...['addAnimatedEventToView', 'removeAnimatedEventFromView'],
      ...['startListeningToAnimatedNodeValue', 'stopListeningToAnimatedNodeValue'],
    ),
    startAnimatingNode(
      id: number,
      _node: number,
      config: { frames?: number[]; iterations?: number; toValue?: number },
      onEnd: End,
    ) {
      running.set(id, onEnd);
      if (config.iterations === -1) return;
      host.after((config.frames?.length ?? 30) * FRAME_MS, () => end(id, true, config.toValue));
    },
    stopAnimation: (id: number) => end(id, false),
  };
}

/** React Native's own modules, and those of the libraries that only draw. */
export function reactNative(host: Host, url: string | null, presence: () => Presence): StandIns {
  const { platform, screen, fontScale } = host.device;
  const { width, height, top, bottom } = screen;
  const window = { width, height, scale: 3, fontScale };
  const linking = { ...EVENTS, getInitialURL: async () => url, async openSettings() {}, async openURL() {} };
  const reactNativeVersion = { major: 0, minor: 88, patch: 1 };

  const shared = {
    AppState: {
      ...EVENTS,
      ...constants({ initialAppState: 'active' }),
      getCurrentAppState: (reply: (state: object) => void) => reply({ app_state: presence() }),
    },
    Appearance: { ...EVENTS, ...doNothing('setColorScheme'), getColorScheme: () => 'light' },
    BlobModule: constants({ BLOB_URI_SCHEME: 'blob', BLOB_URI_HOST: null }),
    DeviceInfo: constants({ Dimensions: { window, screen: window }, isEdgeToEdge: true }),
    ExceptionsManager: {},
    I18nManager: constants({ isRTL: false, doLeftAndRightSwapInRTL: true }),
    ImageLoader: {},
    NativeAnimatedModule: animations(host),
    NativeAnimatedTurboModule: animations(host),
    Networking: EVENTS,
    SourceCode: constants({ scriptURL: 'file:///app/main.jsbundle' }),
    StatusBarManager: {
      ...EVENTS,
      ...constants({ HEIGHT: top }),
      ...doNothing(
        'setStyle',
        'setHidden',
        'setColor',
        'setTranslucent',
        'setNetworkActivityIndicatorVisible',
      ),
    },
    KeyboardController: {
      ...EVENTS,
      ...constants({ keyboardBorderRadius: 0 }),
      ...doNothing('setInputMode', 'setDefaultMode', 'preload', 'setTranslucent', 'dismiss', 'setFocusTo'),
    },
    RNCSafeAreaContext: constants({
      initialWindowMetrics: {
        insets: { top, bottom, left: 0, right: 0 },
        frame: { x: 0, y: 0, width, height },
      },
    }),
    RNSModule: {},
  };

  if (platform === 'ios') {
    return {
      ...shared,
      AccessibilityManager: {
        ...answers(false, 'getCurrentReduceMotionState', 'getCurrentVoiceOverState'),
        ...doNothing(
          'announceForAccessibility',
          'announceForAccessibilityWithOptions',
          'setAccessibilityFocus',
        ),
      },
      KeyboardObserver: EVENTS,
      LinkingManager: linking,
      PlatformConstants: constants({
        reactNativeVersion,
        osVersion: '26.0',
        systemName: 'iOS',
        interfaceIdiom: 'phone',
      }),
      SettingsManager: constants({ settings: {} }),
    };
  }
  return {
    ...shared,
    AccessibilityInfo: {
      ...answers(false, 'isReduceMotionEnabled', 'isTouchExplorationEnabled'),
      ...doNothing('announceForAccessibility', 'setAccessibilityFocus'),
    },
    DeviceEventManager: doNothing('invokeDefaultBackPressHandler'),
    IntentAndroid: linking,
    PlatformConstants: constants({ reactNativeVersion, Version: 36, Release: '16', uiMode: 'normal' }),
    SoundManager: doNothing('playTouchSound'),
    StatusBarManagerCompat: {
      ...constants({}),
      ...doNothing('setHidden', 'setColor', 'setTranslucent', 'setStyle'),
    },
  };
}
