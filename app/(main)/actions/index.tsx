import type { ReactElement } from "react";

import { ActionsScreen } from "~/components/actions/actions-screen";
import { RoleGate } from "~/components/shell/role-gate";
import { STAFF_ROLES } from "~/lib/roles";

export default function ActionsRoute(): ReactElement {
  return (
    <RoleGate roles={STAFF_ROLES}>
      <ActionsScreen />
    </RoleGate>
  );
}
