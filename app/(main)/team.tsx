import type { ReactElement } from "react";

import { RoleGate } from "~/components/shell/role-gate";
import { TeamScreen } from "~/components/team/team-screen";

export default function TeamRoute(): ReactElement {
  return (
    <RoleGate roles={["admin"]}>
      <TeamScreen />
    </RoleGate>
  );
}
