/**
 * `npm run screenshots` writes .cache/screenshots/<state>/<display>/<user>-<screen>.png.
 * `-- --grep "filled admin"` selects states and users, DISPLAYS=390,dark-390 selects displays, and
 * SCREENS=home,sync selects screens.
 */
import type { Display, ScreenBrowser } from "./screen-browser";

const OUTPUT_DIRECTORY = ".cache/screenshots";
const HIDE_DEV_OVERLAY = ".__expo_fast_refresh { display: none !important }";
const MAX_PHONE_WIDTH = 390;

export const PHONE_DISPLAY: Display = { width: 390, height: 844, colorScheme: "light" };
export const WIDE_DISPLAY: Display = { width: 1440, height: 900, colorScheme: "light" };

const DISPLAYS: Record<string, Display> = {
  "390": PHONE_DISPLAY,
  "320": { ...PHONE_DISPLAY, width: 320, height: 640 },
  "tall-390": { ...PHONE_DISPLAY, height: 2000 },
  "dark-390": { ...PHONE_DISPLAY, colorScheme: "dark" },
  "large-text-390": { ...PHONE_DISPLAY, fontScale: 2 },
  "1440": WIDE_DISPLAY,
  "dark-1440": { ...WIDE_DISPLAY, colorScheme: "dark" },
};

function isListed(name: string, commaSeparatedNames: string | undefined) {
  return commaSeparatedNames?.split(",").includes(name) ?? true;
}

export function isScreenSelected({ name }: { name: string }) {
  return isListed(name, process.env.SCREENS);
}

interface CaptureOptions {
  stateName: string;
  fileName: string;
  isPhoneOnly?: boolean;
  /** Runs after each change of display. */
  beforeCapture?: (browser: ScreenBrowser) => Promise<unknown>;
}

/** Writes one picture of the current view for each selected display. */
export async function captureDisplays(
  browser: ScreenBrowser,
  { stateName, fileName, isPhoneOnly, beforeCapture }: CaptureOptions,
) {
  // Phones come first, because the change to the wide layout can close a sheet.
  const displays = Object.entries(DISPLAYS).sort(([, a], [, b]) => a.width - b.width);
  for (const [name, display] of displays) {
    if (!isListed(name, process.env.DISPLAYS)) continue;
    if (isPhoneOnly && display.width > MAX_PHONE_WIDTH) continue;
    await browser.setDisplay(display);
    await beforeCapture?.(browser);
    await browser.page.screenshot({
      path: `${OUTPUT_DIRECTORY}/${stateName}/${name}/${fileName}.png`,
      style: HIDE_DEV_OVERLAY,
    });
  }
}
