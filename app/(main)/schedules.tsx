import type { ReactElement } from "react";

import { SchedulesScreen } from "~/components/schedules/schedules-screen";
import { RoleGate } from "~/components/shell/role-gate";
import { MANAGER_ROLES } from "~/lib/roles";

export default function SchedulesRoute(): ReactElement {
  return (
    <RoleGate roles={MANAGER_ROLES}>
      <SchedulesScreen />
    </RoleGate>
  );
}
