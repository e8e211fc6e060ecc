import type { IconName } from "~/components/ui/icon";
import type { Role } from "~/lib/api/generated";
import { ALL_ROLES, MANAGER_ROLES, STAFF_ROLES } from "~/lib/roles";
import { useCurrentUser } from "~/providers/account";

const DESTINATION_GROUPS = {
  work: [
    { name: "home", href: "/", icon: "home-outline", roles: ALL_ROLES },
    { name: "forms", href: "/forms", icon: "clipboard-text-outline", roles: ALL_ROLES },
    {
      name: "actions",
      href: "/actions",
      icon: "checkbox-marked-circle-outline",
      roles: STAFF_ROLES,
    },
    { name: "schedules", href: "/schedules", icon: "calendar-check-outline", roles: MANAGER_ROLES },
    { name: "documents", href: "/documents", icon: "folder-outline", roles: ALL_ROLES },
    { name: "news", href: "/news", icon: "newspaper-variant-outline", roles: STAFF_ROLES },
    { name: "reports", href: "/reports", icon: "chart-bar", roles: [...MANAGER_ROLES, "client"] },
  ],
  records: [
    { name: "roster", href: "/roster", icon: "account-hard-hat-outline", roles: MANAGER_ROLES },
    {
      name: "certifications",
      href: "/certifications",
      icon: "certificate-outline",
      roles: ["employee", "vendor"],
    },
    { name: "equipment", href: "/equipment", icon: "forklift", roles: STAFF_ROLES },
    { name: "companies", href: "/companies", icon: "domain", roles: MANAGER_ROLES },
  ],
  administration: [
    { name: "builder", href: "/builder", icon: "form-select", roles: ["admin"] },
    { name: "sites", href: "/sites", icon: "map-marker-outline", roles: ["admin"] },
    { name: "team", href: "/team", icon: "account-multiple-outline", roles: ["admin"] },
    { name: "integrations", href: "/integrations", icon: "connection", roles: ["admin"] },
    { name: "audit", href: "/audit", icon: "history", roles: ["admin"] },
  ],
  account: [
    { name: "sync", href: "/sync", icon: "sync", roles: ALL_ROLES },
    { name: "settings", href: "/settings", icon: "cog-outline", roles: ALL_ROLES },
  ],
} as const satisfies Record<
  string,
  { name: string; href: string; icon: IconName; roles: Role[] }[]
>;

export type DestinationGroup = keyof typeof DESTINATION_GROUPS;
export type Destination<Group extends DestinationGroup = DestinationGroup> =
  (typeof DESTINATION_GROUPS)[Group][number];

/** The modules of `groups` that the user's role can use, in menu order. */
export function useDestinations<Group extends DestinationGroup>(
  ...groups: Group[]
): Destination<Group>[] {
  const { role } = useCurrentUser();
  return groups
    .flatMap((group): readonly Destination<Group>[] => DESTINATION_GROUPS[group])
    .filter(({ roles }) => (roles as Role[]).includes(role));
}
