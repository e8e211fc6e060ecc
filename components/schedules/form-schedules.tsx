import type { ReactElement } from "react";

export function FormSchedules(_props: { formId: string }): ReactElement | null {
  return null; // SCAFFOLD
}
