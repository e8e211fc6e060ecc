import type { ReactElement } from "react";

import { CompaniesScreen } from "~/components/companies/companies-screen";
import { RoleGate } from "~/components/shell/role-gate";
import { MANAGER_ROLES } from "~/lib/roles";

export default function CompaniesRoute(): ReactElement {
  return (
    <RoleGate roles={MANAGER_ROLES}>
      <CompaniesScreen />
    </RoleGate>
  );
}
