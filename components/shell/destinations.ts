import type { IconName } from "~/components/ui/icon";
import type { Role } from "~/lib/api/generated";
import { ALL_ROLES } from "~/lib/roles";
import { useCurrentUser } from "~/providers/account";

const DESTINATIONS = [
  { name: "home", href: "/", icon: "home-outline", roles: ALL_ROLES },
  { name: "forms", href: "/forms", icon: "clipboard-text-outline", roles: ALL_ROLES },
  { name: "builder", href: "/builder", icon: "form-select", roles: ["admin"] },
  { name: "sites", href: "/sites", icon: "map-marker-outline", roles: ["admin"] },
  { name: "team", href: "/team", icon: "account-multiple-outline", roles: ["admin"] },
  { name: "sync", href: "/sync", icon: "sync", roles: ALL_ROLES },
  { name: "settings", href: "/settings", icon: "cog-outline", roles: ALL_ROLES },
] as const satisfies { name: string; href: string; icon: IconName; roles: Role[] }[];

export type Destination = (typeof DESTINATIONS)[number];

/** The modules that the user's role can use, in menu order. */
export function useDestinations(): Destination[] {
  const { role } = useCurrentUser();
  return DESTINATIONS.filter(({ roles }) => (roles as Role[]).includes(role));
}
