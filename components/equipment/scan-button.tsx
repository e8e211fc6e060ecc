import type { ReactElement } from "react";

export function ScanButton(): ReactElement | null {
  return null; // SCAFFOLD
}
