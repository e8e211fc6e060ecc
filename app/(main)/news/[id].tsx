import { useLocalSearchParams } from "expo-router";
import type { ReactElement } from "react";

import { PostScreen } from "~/components/news/post-screen";
import { RoleGate } from "~/components/shell/role-gate";
import { STAFF_ROLES } from "~/lib/roles";

export default function NewsPostRoute(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  return (
    <RoleGate roles={STAFF_ROLES}>
      <PostScreen postId={id} />
    </RoleGate>
  );
}
