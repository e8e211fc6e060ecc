import { PixelRatio, Platform } from "react-native";
import type Svg from "react-native-svg";

import { waitMilliseconds } from "~/lib/device/photos";

const MAX_ATTEMPT_COUNT = 5;
const IMAGE_DECODE_WAIT_MS = 300;

export interface Size {
  width: number;
  height: number;
}

/** Resolves to a PNG data URI of `size` pixels. */
export function rasteriseSvg(svg: Svg | null, size: Size): Promise<string> {
  // iOS takes the size in points; Android and browsers take it in pixels.
  const scale = Platform.OS === "ios" ? PixelRatio.get() : 1;
  const options = {
    width: Math.floor(size.width / scale),
    height: Math.floor(size.height / scale),
  };
  return new Promise((resolve, reject) => {
    if (!svg) return reject(new Error("svg is not mounted"));
    svg.toDataURL((base64) => {
      if (base64) resolve(`data:image/png;base64,${base64}`);
      else reject(new Error("toDataURL returned no data"));
    }, options);
  });
}

/**
 * Like `rasteriseSvg`, but never resolves to a result that lacks the SVG's image.
 *
 * On Android an image that is not in the bitmap cache is skipped and starts to load. `onLoad` cannot
 * guard against that: it does not fire for a cached image, and the cache may evict one at any time.
 * So the result is compared with that of `svgWithoutImage`, which is otherwise identical.
 */
export async function rasteriseSvgWithImage(
  svg: Svg | null,
  svgWithoutImage: Svg | null,
  size: Size,
): Promise<string> {
  for (let attempt = 0; attempt < MAX_ATTEMPT_COUNT; attempt++) {
    if (attempt > 0) await waitMilliseconds(IMAGE_DECODE_WAIT_MS);
    const [result, resultWithoutImage] = await Promise.all([
      rasteriseSvg(svg, size),
      rasteriseSvg(svgWithoutImage, size),
    ]);
    if (result !== resultWithoutImage) return result;
  }
  throw new Error(`the image was not drawn in ${MAX_ATTEMPT_COUNT} attempts`);
}
