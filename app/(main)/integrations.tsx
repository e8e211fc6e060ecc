import type { ReactElement } from "react";

import { IntegrationsScreen } from "~/components/integrations/integrations-screen";
import { RoleGate } from "~/components/shell/role-gate";

export default function IntegrationsRoute(): ReactElement {
  return (
    <RoleGate roles={["admin"]}>
      <IntegrationsScreen />
    </RoleGate>
  );
}
