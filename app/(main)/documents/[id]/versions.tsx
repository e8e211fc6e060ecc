import { useLocalSearchParams } from "expo-router";
import type { ReactElement } from "react";

import { VersionsScreen } from "~/components/documents/versions-screen";
import { RoleGate } from "~/components/shell/role-gate";

export default function DocumentVersionsRoute(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  return (
    <RoleGate roles={["admin"]}>
      <VersionsScreen documentId={id} />
    </RoleGate>
  );
}
