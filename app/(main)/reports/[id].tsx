import { useLocalSearchParams } from "expo-router";
import type { ReactElement } from "react";

import { SavedReportScreen } from "~/components/reports/report-screen";
import { RoleGate } from "~/components/shell/role-gate";
import { REPORT_ROLES } from "~/services/reports";

export default function SavedReportRoute(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  return (
    <RoleGate roles={REPORT_ROLES}>
      <SavedReportScreen id={id} />
    </RoleGate>
  );
}
