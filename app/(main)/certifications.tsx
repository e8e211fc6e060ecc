import type { ReactElement } from "react";

import { CertificationsScreen } from "~/components/roster/certifications-screen";
import { RoleGate } from "~/components/shell/role-gate";

export default function CertificationsRoute(): ReactElement {
  return (
    <RoleGate roles={["employee", "vendor"]}>
      <CertificationsScreen />
    </RoleGate>
  );
}
