import { useSyncExternalStore } from "react";

const DEFAULT_FONT_SIZE = 16;

function measureFontScale(): number {
  return parseFloat(getComputedStyle(document.documentElement).fontSize) / DEFAULT_FONT_SIZE;
}

// Cached, because measuring recalculates styles. A change of the setting has no event of its own.
let fontScale = measureFontScale();
addEventListener("resize", () => (fontScale = measureFontScale()));

function subscribeToResize(listener: () => void): () => void {
  addEventListener("resize", listener);
  return () => removeEventListener("resize", listener);
}

/** Follows the browser's font size setting. React Native for Web's `fontScale` is always 1. */
export function useFontScale(): number {
  return useSyncExternalStore(subscribeToResize, () => fontScale);
}
