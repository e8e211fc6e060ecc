import type { ReactElement } from "react";

export function ClientSection(): ReactElement | null {
  return null; // SCAFFOLD
}
