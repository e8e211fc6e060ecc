import type { ReactElement } from "react";

import { ArchivesScreen } from "~/components/reports/archives-screen";
import { RoleGate } from "~/components/shell/role-gate";
import { MANAGER_ROLES } from "~/lib/roles";

export default function ArchivesRoute(): ReactElement {
  return (
    <RoleGate roles={MANAGER_ROLES}>
      <ArchivesScreen />
    </RoleGate>
  );
}
