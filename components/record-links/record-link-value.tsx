import type { PropsWithChildren, ReactElement, ReactNode } from "react";

import type { RowField } from "~/lib/api/generated";
import type { AnswerEntry } from "~/lib/forms/evaluation";

/** Below it, links show the names and warnings stored with the submission, not today's. */
export function SubmissionLinksProvider({
  children,
}: PropsWithChildren<{ submissionId: string }>): ReactNode {
  return children; // SCAFFOLD
}

/** A linked record's name with its qualification warnings, read-only. */
export function RecordLinkValue(_props: {
  field: RowField;
  path: string;
  recordId: string;
}): ReactElement | null {
  return null; // SCAFFOLD
}

/** The number of qualification warnings among `entries`. */
export function useWarningCount(_entries: AnswerEntry[]): number {
  return 0; // SCAFFOLD
}
