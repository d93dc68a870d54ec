/* global jest */
jest.mock("react-native-worklets", () => require("react-native-worklets/src/mock"));
// Reanimated's own mock still runs the native start-up, which throws without a device.
jest.mock("react-native-reanimated/src/initializers", () => ({ initializeReanimatedModule() {} }));
jest.mock("react-native-reanimated", () => require("react-native-reanimated/mock"));
jest.mock("react-native-keyboard-controller", () =>
  require("react-native-keyboard-controller/jest"),
);
jest.mock("@react-native-async-storage/async-storage", () =>
  require("@react-native-async-storage/async-storage/jest/async-storage-mock"),
);
jest.mock("expo-audio", () => ({ setAudioModeAsync: jest.fn(async () => {}) }));
jest.mock("@gorhom/bottom-sheet", () => ({
  __esModule: true,
  ...require("@gorhom/bottom-sheet/mock"),
}));
jest.mock("expo-crypto", () => ({
  ...jest.requireActual("expo-crypto"),
  getRandomValues: (array) => require("node:crypto").randomFillSync(array),
}));
