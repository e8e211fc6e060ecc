import type { PropsWithChildren, ReactNode } from "react";

import { UnavailableState } from "~/components/ui/query-state";
import type { Role } from "~/lib/api/generated";
import { useHasRole } from "~/providers/account";

import { Screen } from "./screen";

/** Shows the not-permitted state to a role that opened the route by its link. */
export function RoleGate({ roles, children }: PropsWithChildren<{ roles: Role[] }>): ReactNode {
  if (useHasRole(roles)) return children;
  return (
    <Screen title="" layout="list">
      <UnavailableState reason="forbidden" />
    </Screen>
  );
}
