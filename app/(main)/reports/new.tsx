import type { ReactElement } from "react";

import { NewReportScreen } from "~/components/reports/report-screen";
import { RoleGate } from "~/components/shell/role-gate";
import { REPORT_ROLES } from "~/services/reports";

export default function NewReportRoute(): ReactElement {
  return (
    <RoleGate roles={REPORT_ROLES}>
      <NewReportScreen />
    </RoleGate>
  );
}
