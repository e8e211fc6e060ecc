import { ImageManipulator } from "expo-image-manipulator";

import { preparePhoto } from "~/lib/device/photos";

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
