import type { ReactElement } from "react";

import { BuilderScreen } from "~/components/builder/builder-screen";
import { RoleGate } from "~/components/shell/role-gate";

export default function BuilderRoute(): ReactElement {
  return (
    <RoleGate roles={["admin"]}>
      <BuilderScreen />
    </RoleGate>
  );
}
