import type { ReactElement } from "react";

import type { InputProps } from "~/components/fill/fields/input-props";

export function RecordLinkAnswer(_props: InputProps<string>): ReactElement | null {
  return null; // SCAFFOLD
}
