import type { ReactElement } from "react";

import { FormLibraryScreen } from "~/components/builder/form-library-screen";
import { RoleGate } from "~/components/shell/role-gate";

export default function FormLibraryRoute(): ReactElement {
  return (
    <RoleGate roles={["admin"]}>
      <FormLibraryScreen />
    </RoleGate>
  );
}
