jest.mock("react-native-worklets", () => require("react-native-worklets/lib/module/mock"));
jest.mock("react-native-keyboard-controller", () =>
  require("react-native-keyboard-controller/jest"),
);
jest.mock(
  "react-native-safe-area-context",
  () => require("react-native-safe-area-context/jest/mock").default,
);
jest.mock("@react-native-community/datetimepicker", () => ({
  __esModule: true,
  default: "DateTimePicker",
  DateTimePickerAndroid: { open: jest.fn() },
}));
jest.mock("expo-crypto", () => require("node:crypto"));
jest.mock("expo-network", () => ({ addNetworkStateListener: () => ({ remove() {} }) }));
jest.mock("expo-localization", () => ({
  useLocales: () => [{ languageTag: "en-US", digitGroupingSeparator: ",", decimalSeparator: "." }],
  useCalendars: () => [{ uses24hourClock: true }],
}));
jest.mock("expo-haptics", () => ({
  ...jest.requireActual("expo-haptics"),
  notificationAsync: jest.fn(async () => {}),
}));
jest.mock("expo-linking", () => ({
  ...jest.requireActual("expo-linking"),
  ...require("./system-links").linkingMock,
}));

// require.context exists only under Metro.
jest.mock("@potright/mobile/route-context", () => {
  const path = require("node:path");
  const routesDirectory = path.resolve(__dirname, "../../../apps/mobile/app");
  const keys = require("node:fs")
    .readdirSync(routesDirectory, { recursive: true })
    .filter((fileName) => /\.tsx?$/.test(fileName))
    .map((fileName) => `./${fileName}`);
  return {
    routeContext: Object.assign((key) => require(path.join(routesDirectory, key)), {
      keys: () => keys,
    }),
  };
});

// React Native's mock of TextInput lacks this method.
require("react-native").TextInput.prototype.setSelection = jest.fn();

beforeEach(() => {
  jest.clearAllMocks();
  jest.useFakeTimers({ now: new Date(2027, 0, 8, 20, 0) });
});
