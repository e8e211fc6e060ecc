import type { ReactElement } from "react";

import type { SubmissionDetail } from "~/lib/api/generated";

/** A submission's corrective actions, with a button to raise one. Nothing for a client. */
export function SubmissionActions(_props: { submission: SubmissionDetail }): ReactElement | null {
  return null; // SCAFFOLD
}
