import type { ReactElement } from "react";

import { RequirementsScreen } from "~/components/roster/requirements-screen";
import { RoleGate } from "~/components/shell/role-gate";

export default function RequirementsRoute(): ReactElement {
  return (
    <RoleGate roles={["admin"]}>
      <RequirementsScreen />
    </RoleGate>
  );
}
