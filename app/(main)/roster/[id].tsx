import { useLocalSearchParams } from "expo-router";
import type { ReactElement } from "react";

import { EmployeeScreen } from "~/components/roster/employee-screen";
import { RoleGate } from "~/components/shell/role-gate";
import { MANAGER_ROLES } from "~/lib/roles";

export default function EmployeeRoute(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  return (
    <RoleGate roles={MANAGER_ROLES}>
      <EmployeeScreen id={id} />
    </RoleGate>
  );
}
