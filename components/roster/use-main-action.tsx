import type { ReactElement } from "react";

import { Button, type ButtonAction } from "~/components/ui/button";
import { useIsWide } from "~/lib/hooks/use-is-wide";

/** `Screen` props that put a record's main action in the bottom bar, or in a wide header. */
export function useMainAction(action: ButtonAction | undefined): {
  actions?: ReactElement;
  footer?: ReactElement;
} {
  const isWide = useIsWide();
  if (!action) return {};
  if (isWide) return { actions: <Button size="compact" {...action} /> };
  return { footer: <Button {...action} className="flex-1" /> };
}
