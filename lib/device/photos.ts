import type { CameraView } from "expo-camera";
import {
  ImageManipulator,
  SaveFormat,
  type ImageResult,
  type SaveOptions,
} from "expo-image-manipulator";
import { Platform } from "react-native";

const MAX_EDGE_PIXELS = 2048;
const JPEG_QUALITY = 0.75;
const INLINE_JPEG_QUALITY = 0.9;
const FIRST_FRAME_POLL_MS = 100;
const EXPOSURE_SETTLE_MS = 300;
const MAX_CAPTURE_ATTEMPTS = 50;

/** Decoding applies the EXIF orientation, and encoding writes no EXIF data. */
async function encodeImage(sourceUri: string, options: SaveOptions): Promise<ImageResult> {
  const context = ImageManipulator.manipulate(sourceUri);
  let image = await context.renderAsync();
  if (Math.max(image.width, image.height) > MAX_EDGE_PIXELS) {
    const longEdge = image.width > image.height ? "width" : "height";
    image = await context.resize({ [longEdge]: MAX_EDGE_PIXELS }).renderAsync();
  }
  const result = await image.saveAsync(options);
  image.release();
  context.release();
  return result;
}

/** Returns the URI of a temporary JPEG that is upright, bounded in size and without EXIF data. */
export async function preparePhoto(sourceUri: string): Promise<string> {
  return (await encodeImage(sourceUri, { format: SaveFormat.JPEG, compress: JPEG_QUALITY })).uri;
}

/** Returns the URI of a temporary PNG. `sourceUri` may be a data URI. */
export async function prepareSignature(sourceUri: string): Promise<string> {
  return (await encodeImage(sourceUri, { format: SaveFormat.PNG })).uri;
}

export interface InlinePhoto {
  dataUri: string;
  width: number;
  height: number;
}

/** A browser rasterises an SVG's image only when the image is a data URI. */
export async function loadInlinePhoto(sourceUri: string): Promise<InlinePhoto> {
  const options = { format: SaveFormat.JPEG, compress: INLINE_JPEG_QUALITY, base64: true };
  const { base64, width, height } = await encodeImage(sourceUri, options);
  return { dataUri: `data:image/jpeg;base64,${base64}`, width, height };
}

export function waitMilliseconds(delayMs: number): Promise<void> {
  return new Promise((resolve) => setTimeout(resolve, delayMs));
}

const usedCameras = new WeakSet<CameraView>();

/** In a browser, `onCameraReady` fires before the first frame, so an early capture is retried. */
export async function capturePhoto(camera: CameraView, attempt = 1): Promise<string> {
  try {
    const { uri } = await camera.takePictureAsync();
    // A retry, or a browser's first capture, can get the stream's first frame, which is black.
    const mayBeFirstFrame = attempt > 1 || (Platform.OS === "web" && !usedCameras.has(camera));
    usedCameras.add(camera);
    if (!mayBeFirstFrame) return await preparePhoto(uri);
    await waitMilliseconds(EXPOSURE_SETTLE_MS);
    return await preparePhoto((await camera.takePictureAsync()).uri);
  } catch (error) {
    const isStarting = (error as { code?: string }).code === "ERR_CAMERA_NOT_READY";
    if (!isStarting || attempt === MAX_CAPTURE_ATTEMPTS) throw error;
    await waitMilliseconds(FIRST_FRAME_POLL_MS);
    return capturePhoto(camera, attempt + 1);
  }
}
