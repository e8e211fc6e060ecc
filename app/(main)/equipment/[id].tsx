import { useLocalSearchParams } from "expo-router";
import type { ReactElement } from "react";

import { ItemScreen } from "~/components/equipment/item-screen";
import { RoleGate } from "~/components/shell/role-gate";
import { STAFF_ROLES } from "~/lib/roles";

export default function EquipmentItemRoute(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  return (
    <RoleGate roles={STAFF_ROLES}>
      <ItemScreen key={id} id={id} />
    </RoleGate>
  );
}
