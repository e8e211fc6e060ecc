import { useLocalSearchParams } from "expo-router";
import type { ReactElement } from "react";

import { CompanyScreen } from "~/components/companies/company-screen";
import { RoleGate } from "~/components/shell/role-gate";
import { MANAGER_ROLES } from "~/lib/roles";

export default function CompanyRoute(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  return (
    <RoleGate roles={MANAGER_ROLES}>
      <CompanyScreen id={id} />
    </RoleGate>
  );
}
