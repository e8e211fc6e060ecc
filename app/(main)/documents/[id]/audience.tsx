import { useLocalSearchParams } from "expo-router";
import type { ReactElement } from "react";

import { AudienceScreen } from "~/components/documents/audience-screen";
import { RoleGate } from "~/components/shell/role-gate";
import { MANAGER_ROLES } from "~/lib/roles";

export default function DocumentAudienceRoute(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  return (
    <RoleGate roles={MANAGER_ROLES}>
      <AudienceScreen documentId={id} />
    </RoleGate>
  );
}
