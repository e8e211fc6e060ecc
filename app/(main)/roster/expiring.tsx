import type { ReactElement } from "react";

import { ExpiringScreen } from "~/components/roster/expiring-screen";
import { RoleGate } from "~/components/shell/role-gate";
import { MANAGER_ROLES } from "~/lib/roles";

export default function ExpiringRoute(): ReactElement {
  return (
    <RoleGate roles={MANAGER_ROLES}>
      <ExpiringScreen />
    </RoleGate>
  );
}
