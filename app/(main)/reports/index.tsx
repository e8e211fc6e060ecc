import type { ReactElement } from "react";

import { ReportsScreen } from "~/components/reports/reports-screen";
import { RoleGate } from "~/components/shell/role-gate";
import { REPORT_ROLES } from "~/services/reports";

export default function ReportsRoute(): ReactElement {
  return (
    <RoleGate roles={REPORT_ROLES}>
      <ReportsScreen />
    </RoleGate>
  );
}
