import type { ReactElement } from "react";

import type { FieldProps } from "~/components/ui/field-frame";
import type { LocalFile } from "~/lib/device/types";

interface SignatureInputProps extends FieldProps {
  id: string | null;
  onChange: (id: string | null) => void;
  /** Called before `onChange` for each new file, which the owner uploads or deletes. */
  onAddFile: (file: LocalFile) => void;
}

export function SignatureInput(_props: SignatureInputProps): ReactElement | null {
  return null; // SCAFFOLD
}

export function SignatureImage(_props: { id: string }): ReactElement | null {
  return null; // SCAFFOLD
}
