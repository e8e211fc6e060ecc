export const SaveFormat = { JPEG: "jpeg", PNG: "png" };

export const ImageManipulator = {
  manipulate: (uri) => ({
    release() {},
    renderAsync: async () => ({
      width: 640,
      height: 480,
      release() {},
      saveAsync: async () => ({ uri, width: 640, height: 480 }),
    }),
  }),
};
