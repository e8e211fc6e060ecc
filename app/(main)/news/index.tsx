import type { ReactElement } from "react";

import { NewsScreen } from "~/components/news/news-screen";
import { RoleGate } from "~/components/shell/role-gate";
import { STAFF_ROLES } from "~/lib/roles";

export default function NewsRoute(): ReactElement {
  return (
    <RoleGate roles={STAFF_ROLES}>
      <NewsScreen />
    </RoleGate>
  );
}
