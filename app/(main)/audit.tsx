import type { ReactElement } from "react";

import { AuditScreen } from "~/components/audit/audit-screen";
import { RoleGate } from "~/components/shell/role-gate";

export default function AuditRoute(): ReactElement {
  return (
    <RoleGate roles={["admin"]}>
      <AuditScreen />
    </RoleGate>
  );
}
