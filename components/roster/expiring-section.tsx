import type { ReactElement } from "react";

export function ExpiringSection(): ReactElement | null {
  return null; // SCAFFOLD
}
