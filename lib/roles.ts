import type { Role } from "~/lib/api/generated";

export const MANAGER_ROLES: Role[] = ["admin", "supervisor"];
export const STAFF_ROLES: Role[] = [...MANAGER_ROLES, "employee"];
export const ALL_ROLES: Role[] = [...STAFF_ROLES, "client", "vendor"];
