import { useLocalSearchParams } from "expo-router";
import type { ReactElement } from "react";

import { SubmissionScreen } from "~/components/submissions/submission-screen";

export default function SubmissionRoute(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <SubmissionScreen key={id} id={id} />;
}
