import type { ReactElement } from "react";

import { MatrixScreen } from "~/components/roster/matrix-screen";
import { RoleGate } from "~/components/shell/role-gate";
import { MANAGER_ROLES } from "~/lib/roles";

export default function MatrixRoute(): ReactElement {
  return (
    <RoleGate roles={MANAGER_ROLES}>
      <MatrixScreen />
    </RoleGate>
  );
}
