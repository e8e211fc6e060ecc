import { useLocalSearchParams } from "expo-router";
import type { ReactElement } from "react";

import { DocumentScreen } from "~/components/documents/document-screen";

export default function DocumentRoute(): ReactElement {
  return <DocumentScreen documentId={useLocalSearchParams<{ id: string }>().id} />;
}
