import { PixelRatio, Platform, type ViewStyle } from "react-native";
import type Svg from "react-native-svg";

import { waitMilliseconds } from "~/lib/device/photos";

const MAX_ATTEMPT_COUNT = 5;
const IMAGE_DECODE_WAIT_MS = 300;

export interface Size {
  width: number;
  height: number;
}

/** iOS takes an export's size in points; Android and browsers take it in pixels. */
function getExportSize({ width, height }: Size): Size {
  const pixelRatio = Platform.OS === "ios" ? PixelRatio.get() : 1;
  return { width: Math.floor(width / pixelRatio), height: Math.floor(height / pixelRatio) };
}

/**
 * The layout of an SVG that appears at `shownSize` and that `rasteriseSvg` exports at `size`.
 *
 * iOS draws an export at the view's own size, and crops or pads it to the requested one. So there
 * the view has the export's size, and a transform fits it to the screen.
 */
export function getSvgLayout(size: Size, shownSize: Size): Size & ViewStyle {
  if (Platform.OS !== "ios") return shownSize;
  const exportSize = getExportSize(size);
  const scale = shownSize.width / exportSize.width;
  return { ...exportSize, transformOrigin: "left top", transform: [{ scale }] };
}

/** Resolves to a PNG data URI of `size` pixels. `svg` must be laid out by `getSvgLayout`. */
export function rasteriseSvg(svg: Svg | null, size: Size): Promise<string> {
  const options = getExportSize(size);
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
