import type { ReactElement } from "react";

import { RoleGate } from "~/components/shell/role-gate";
import { SitesScreen } from "~/components/sites/sites-screen";

export default function SitesRoute(): ReactElement {
  return (
    <RoleGate roles={["admin"]}>
      <SitesScreen />
    </RoleGate>
  );
}
