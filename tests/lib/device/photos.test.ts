import { ImageManipulator } from "expo-image-manipulator";
import { Platform } from "react-native";

import { capturePhoto, preparePhoto } from "~/lib/device/photos";

afterEach(() => jest.restoreAllMocks());

it.each([
  [4032, 3024, [[{ width: 2048 }]]],
  [3024, 4032, [[{ height: 2048 }]]],
  [2048, 1536, []],
])("bounds the long edge of a %p by %p photo", async (width, height, expectedCalls) => {
  const image = { width, height, release() {}, saveAsync: async () => ({ uri: "" }) };
  const context = { release() {}, renderAsync: async () => image, resize: jest.fn(() => context) };
  jest.spyOn(ImageManipulator, "manipulate").mockReturnValue(context);

  await preparePhoto("file:///cache/a.jpg");

  expect(context.resize.mock.calls).toEqual(expectedCalls);
});

it("stores the decoder's upright copy of a photo with EXIF orientation 6 or 8", async () => {
  // The file is 640 by 480 pixels, and small enough to need no resizing.
  const camera = {
    takePictureAsync: async () => ({ uri: "rotated.jpg", width: 640, height: 480 }),
  };
  const saveAsync = async () => ({ uri: "upright.jpg" });
  const image = { width: 480, height: 640, release() {}, saveAsync };
  const context = { release() {}, renderAsync: async () => image };
  jest.spyOn(ImageManipulator, "manipulate").mockReturnValue(context);

  expect(await capturePhoto(camera)).toBe("upright.jpg");
});

it("discards the first frame of a camera that was not ready", async () => {
  const takePictureAsync = jest
    .fn()
    .mockRejectedValueOnce({ code: "ERR_CAMERA_NOT_READY" })
    .mockResolvedValueOnce({ uri: "black.jpg" })
    .mockResolvedValueOnce({ uri: "exposed.jpg" });
  jest.useFakeTimers();

  const capture = capturePhoto({ takePictureAsync });
  await jest.runAllTimersAsync();

  expect(await capture).toBe("exposed.jpg");
});

it("discards a browser's first frame even when the camera was ready", async () => {
  jest.replaceProperty(Platform, "OS", "web");
  const takePictureAsync = jest
    .fn()
    .mockResolvedValueOnce({ uri: "black.jpg" })
    .mockResolvedValueOnce({ uri: "exposed.jpg" });
  jest.useFakeTimers();

  const capture = capturePhoto({ takePictureAsync });
  await jest.runAllTimersAsync();

  expect(await capture).toBe("exposed.jpg");
});
