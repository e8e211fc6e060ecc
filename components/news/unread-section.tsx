import type { ReactElement } from "react";

export function UnreadNewsSection(): ReactElement | null {
  return null; // SCAFFOLD
}
