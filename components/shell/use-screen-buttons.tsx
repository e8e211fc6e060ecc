import type { ReactNode } from "react";

import { Button, type ButtonAction } from "~/components/ui/button";
import { useIsWide } from "~/lib/hooks/use-is-wide";

interface ButtonSlot {
  actions?: ReactNode;
  footer?: ReactNode;
}

interface ScreenButtons {
  /** Spread on each button that shares the bottom bar's width. */
  buttonLayout: { size: "compact" } | { size: "regular"; className: string };
  /** Returns the props of `Screen` that hold `buttons`. */
  buildScreenProps: (buttons: ReactNode) => ButtonSlot;
}

/** A record's buttons are in the bottom bar on a phone, and in the header on a wide screen. */
export function useScreenButtons(): ScreenButtons {
  const isWide = useIsWide();
  return {
    buttonLayout: isWide ? { size: "compact" } : { size: "regular", className: "flex-1" },
    buildScreenProps: (buttons) => (isWide ? { actions: buttons } : { footer: buttons }),
  };
}

/** The props of `Screen` for a record with a single button, or none without `action`. */
export function useMainAction(action: ButtonAction | undefined): ButtonSlot {
  const { buttonLayout, buildScreenProps } = useScreenButtons();
  return action ? buildScreenProps(<Button {...buttonLayout} {...action} />) : {};
}
