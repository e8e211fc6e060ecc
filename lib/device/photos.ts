import type { CameraView } from "expo-camera";
import { ImageManipulator, SaveFormat } from "expo-image-manipulator";

const MAX_EDGE_PIXELS = 2048;
const JPEG_QUALITY = 0.75;
const FIRST_FRAME_POLL_MS = 100;
const MAX_CAPTURE_ATTEMPTS = 50;

/** Returns the URI of a temporary JPEG that is upright, bounded in size and without EXIF data. */
export async function preparePhoto(sourceUri: string): Promise<string> {
  const context = ImageManipulator.manipulate(sourceUri);
  let image = await context.renderAsync();
  if (Math.max(image.width, image.height) > MAX_EDGE_PIXELS) {
    const longEdge = image.width > image.height ? "width" : "height";
    image = await context.resize({ [longEdge]: MAX_EDGE_PIXELS }).renderAsync();
  }
  const { uri } = await image.saveAsync({ format: SaveFormat.JPEG, compress: JPEG_QUALITY });
  image.release();
  context.release();
  return uri;
}

/** In a browser, `onCameraReady` fires before the first frame, so an early capture is retried. */
export async function capturePhoto(camera: CameraView, attempt = 1): Promise<string> {
  try {
    return await preparePhoto((await camera.takePictureAsync()).uri);
  } catch (error) {
    const isStarting = (error as { code?: string }).code === "ERR_CAMERA_NOT_READY";
    if (!isStarting || attempt === MAX_CAPTURE_ATTEMPTS) throw error;
    await new Promise((resolve) => setTimeout(resolve, FIRST_FRAME_POLL_MS));
    return capturePhoto(camera, attempt + 1);
  }
}
