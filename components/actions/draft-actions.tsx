import type { PropsWithChildren, ReactElement, ReactNode } from "react";

import type { RowField } from "~/lib/api/generated";
import type { DraftEditor } from "~/lib/sync/draft-editor";

export function DraftActionsProvider({
  children,
}: PropsWithChildren<{ editor: DraftEditor }>): ReactNode {
  return children; // SCAFFOLD
}

/** The actions raised from a flagged answer, and "Add an action". Nothing without the provider. */
export function FlaggedAnswerActions(_props: {
  field: RowField;
  path: string;
}): ReactElement | null {
  return null; // SCAFFOLD
}
