jest.mock('react-native-keyboard-controller', () =>
  jest.requireActual('react-native-keyboard-controller/jest'),
);

// The router's test library swaps in Reanimated's thin mock, which gesture-handler cannot use.
jest.mock('react-native-reanimated/mock', () => jest.requireActual('react-native-reanimated'));

jest.mock('@gorhom/bottom-sheet', () => ({
  __esModule: true,
  ...jest.requireActual('@gorhom/bottom-sheet/mock'),
}));

jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => ({
  ...jest.requireActual('@shopify/flash-list/dist/recyclerview/utils/measureLayout'),
  measureParentSize: () => ({ x: 0, y: 0, width: 400, height: 900 }),
  measureFirstChildLayout: () => ({ x: 0, y: 0, width: 400, height: 900 }),
  measureItemLayout: () => ({ x: 0, y: 0, width: 400, height: 60 }),
}));

// The preset's mock lacks the commands that Android's ripple sends.
jest.requireMock('react-native/Libraries/Components/View/ViewNativeComponent').Commands = {
  hotspotUpdate: () => {},
  setPressed: () => {},
};

jest.mock('expo-local-authentication', () => ({
  SecurityLevel: { NONE: 0, SECRET: 1 },
  getEnrolledLevelAsync: jest.fn(async () => 1),
  authenticateAsync: jest.fn(async () => ({ success: true })),
}));

jest.mock('expo-screen-capture', () => ({
  preventScreenCaptureAsync: jest.fn(async () => {}),
  allowScreenCaptureAsync: jest.fn(async () => {}),
}));

// A test presses at once what a person would first have read. The guard has tests of its own.
jest.mock('@/hooks/ui/useIsSteady', () => ({ useIsSteady: () => true }));

jest.mock('expo/src/dom/base', () => ({ getBaseURL: () => 'www.bundle' }));

// `injected` holds the scripts that the app has sent to the page.
jest.mock('@expo/dom-webview', () => {
  const { useImperativeHandle } = jest.requireActual('react');
  const { View } = jest.requireActual('react-native');
  const injected = [];
  function WebView({ ref, ...props }) {
    useImperativeHandle(ref, () => ({ injectJavaScript: (script) => injected.push(script) }));
    return <View testID="web-view" {...props} />;
  }
  return { WebView, injected };
});
