// Stand-ins for the native modules that every screen needs.
const { configure } = require("@testing-library/react-native");

// A wait may include transforming a module that loads on first use.
configure({ asyncUtilTimeout: 60_000 });

// Seeing Node's Buffer, which no phone has, @exodus/bytes takes Expo's
// UTF-8-only TextDecoder for Node's own.
globalThis.TextDecoder = require("node:util").TextDecoder;

jest.mock("@react-native-async-storage/async-storage", () =>
  require("@react-native-async-storage/async-storage/jest/async-storage-mock"),
);
jest.mock("react-native-worklets", () =>
  require("react-native-worklets/lib/module/mock"),
);
jest.mock("react-native-reanimated", () => ({
  ...require("react-native-reanimated/mock"),
  useReducedMotion: () => true,
}));
jest.mock(
  "react-native-safe-area-context",
  () => require("react-native-safe-area-context/jest/mock").default,
);
jest.mock("react-native-keyboard-controller", () =>
  require("react-native-keyboard-controller/jest"),
);
jest.mock("@gorhom/bottom-sheet", () => ({
  __esModule: true,
  ...require("@gorhom/bottom-sheet/mock"),
}));
jest.mock("@shopify/flash-list/dist/recyclerview/utils/measureLayout", () => {
  const box = height => () => ({ x: 0, y: 0, width: 390, height });
  return {
    ...jest.requireActual(
      "@shopify/flash-list/dist/recyclerview/utils/measureLayout",
    ),
    measureParentSize: box(844),
    measureFirstChildLayout: box(844),
    measureItemLayout: box(56),
  };
});
jest.mock("expo-crypto", () => ({
  ...jest.requireActual("expo-crypto"),
  digestStringAsync: async (_, text) =>
    require("node:crypto").createHash("sha256").update(text).digest("hex"),
  getRandomValues: bytes => require("node:crypto").randomFillSync(bytes),
}));
jest.mock("expo-font", () => ({ useFonts: () => [true, null] }));
jest.mock("react-native-maps", () => {
  const { Component, createElement } = require("react");
  const { View } = require("react-native");
  class MapView extends Component {
    animateToRegion() {}
    render() {
      return createElement(View, { testID: "native-map", ...this.props });
    }
  }
  const Marker = props => createElement(View, { accessible: true, ...props });
  return { __esModule: true, default: MapView, Marker, Polyline: View };
});
jest.mock("react-native-webview", () => {
  const { createElement } = require("react");
  const { View } = require("react-native");
  return {
    WebView: props => createElement(View, { testID: "web-view", ...props }),
  };
});
jest.mock("expo-constants", () => ({
  __esModule: true,
  default: {
    expoConfig: {
      version: "1.0.0",
      scheme: "savedplaces",
      extra: { hasAndroidMapKey: true },
    },
  },
}));
jest.mock("expo-location", () => ({
  getForegroundPermissionsAsync: async () => ({ granted: false }),
  requestForegroundPermissionsAsync: async () => ({ granted: false }),
}));

jest.mock("expo-network", () => ({
  addNetworkStateListener: jest.fn(() => ({ remove() {} })),
}));
jest.mock("expo-sharing", () => ({
  shareAsync: jest.fn(),
  getSharedPayloads: jest.fn(() => []),
  clearSharedPayloads: jest.fn(),
}));
jest.mock("expo-linking", () => ({
  getInitialURL: jest.fn(async () => null),
  addEventListener: jest.fn(() => ({ remove() {} })),
  canOpenURL: jest.fn(async () => true),
  openURL: jest.fn(async () => true),
}));
// No test may reach a real address.
jest.mock("expo/fetch", () => ({
  fetch: jest.fn(() => Promise.reject(new Error("Offline"))),
}));
for (const name of [
  "DatePicker",
  "TimePicker",
  "MaterialDatePicker",
  "MaterialTimePicker",
])
  jest.doMock(
    `@react-native-community/datetimepicker/src/specs/NativeModule${name}`,
    () => ({ __esModule: true, default: { open: jest.fn() } }),
  );
