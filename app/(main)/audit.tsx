import type { ReactElement } from "react";

import { RoleGate } from "~/components/shell/role-gate";
import { AuditScreen } from "~/components/audit/audit-screen";

export default function AuditRoute(): ReactElement {
  return (
    <RoleGate roles={["admin"]}>
      <AuditScreen />
    </RoleGate>
  );
}
