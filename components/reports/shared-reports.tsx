import type { ReactElement } from "react";

export function SharedReports(): ReactElement | null {
  return null; // SCAFFOLD
}
