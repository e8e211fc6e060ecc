import { useLocalSearchParams } from "expo-router";
import type { ReactElement } from "react";

import { ActionScreen } from "~/components/actions/action-screen";
import { RoleGate } from "~/components/shell/role-gate";
import { STAFF_ROLES } from "~/lib/roles";

export default function ActionRoute(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  return (
    <RoleGate roles={STAFF_ROLES}>
      <ActionScreen id={id} />
    </RoleGate>
  );
}
