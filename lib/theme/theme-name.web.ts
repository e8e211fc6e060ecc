import { create } from "zustand";

// Chromium drops a pending change event when `matches` is read, as `useColorScheme` does on every
// render. This query is read once, and followed through its events.
const darkQuery = matchMedia("(prefers-color-scheme: dark)");
const useIsDark = create(() => darkQuery.matches);
darkQuery.addEventListener("change", ({ matches }) => useIsDark.setState(matches));

export function useThemeName(): "light" | "dark" {
  return useIsDark() ? "dark" : "light";
}
