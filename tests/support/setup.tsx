/** Replaces native modules, which Jest cannot load. */
import AsyncStorage from "@react-native-async-storage/async-storage";

import { resetCamera } from "./fake-camera";
import { resetLocation } from "./fake-location";

jest.mock("@react-native-async-storage/async-storage", () =>
  jest.requireActual("@react-native-async-storage/async-storage/jest/async-storage-mock"),
);
jest.mock("@react-native-community/netinfo", () =>
  jest.requireActual("@react-native-community/netinfo/jest/netinfo-mock"),
);
jest.mock("react-native-keyboard-controller", () =>
  jest.requireActual("react-native-keyboard-controller/jest"),
);
jest.mock("react-native-worklets", () => jest.requireActual("react-native-worklets/src/mock"));
jest.mock("@shopify/flash-list", () => ({
  FlashList: jest.requireActual("react-native").FlatList,
}));
jest.mock("expo-crypto", () => ({ randomUUID: jest.requireActual("node:crypto").randomUUID }));
jest.mock("expo-camera", () => jest.requireActual("./fake-camera"));
jest.mock("expo-image-manipulator", () => jest.requireActual("./fake-image-manipulator"));
jest.mock("expo-location", () => jest.requireActual("./fake-location"));
jest.mock("expo-video", () => ({ useVideoPlayer: () => ({}), VideoView: "VideoView" }));
jest.mock("react-native-pdf", () => "Pdf");

beforeEach(() => {
  resetCamera();
  resetLocation();
  return AsyncStorage.clear();
});
