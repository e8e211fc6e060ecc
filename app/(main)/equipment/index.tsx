import type { ReactElement } from "react";

import { EquipmentScreen } from "~/components/equipment/equipment-screen";
import { RoleGate } from "~/components/shell/role-gate";
import { STAFF_ROLES } from "~/lib/roles";

export default function EquipmentRoute(): ReactElement {
  return (
    <RoleGate roles={STAFF_ROLES}>
      <EquipmentScreen />
    </RoleGate>
  );
}
