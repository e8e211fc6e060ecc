import "./web-document.css";

import { useFocusEffect } from "expo-router";
import { useCallback, useEffect, useState } from "react";
import { useTranslation } from "react-i18next";

/** A browser fetches a declared font on first use, which fails once the connection is lost. */
export function preloadFonts(): void {
  document.fonts.forEach((font) => void font.load().catch(() => undefined));
}

/** Names the browser's tab and history entry while the calling screen is focused. */
export function useDocumentTitle(title: string): void {
  const appName = useTranslation().t("common.appName");
  useFocusEffect(
    useCallback(() => {
      document.title = title && title !== appName ? `${title} · ${appName}` : appName;
    }, [title, appName]),
  );
}

/** Refocuses the opener on unmount. `Modal` records it too late when a child has `autoFocus`. */
export function useFocusRestoration(): void {
  const [opener] = useState(() => document.activeElement as HTMLElement | null);
  useEffect(
    () => () => {
      // Waits for the modal's focus trap to be removed.
      requestAnimationFrame(() => {
        if (document.activeElement === document.body) opener?.focus({ preventScroll: true });
      });
    },
    [opener],
  );
}
