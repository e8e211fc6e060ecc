import type { ReactElement } from "react";

export function DueSection(): ReactElement | null {
  return null; // SCAFFOLD
}
