import type { ReactElement } from "react";

import { RosterScreen } from "~/components/roster/roster-screen";
import { RoleGate } from "~/components/shell/role-gate";
import { MANAGER_ROLES } from "~/lib/roles";

export default function RosterRoute(): ReactElement {
  return (
    <RoleGate roles={MANAGER_ROLES}>
      <RosterScreen />
    </RoleGate>
  );
}
