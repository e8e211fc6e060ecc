import { router } from "expo-router";

import type { ExpiringCertification } from "~/lib/api/generated";

export function openHolder({ employeeId, companyId }: ExpiringCertification): void {
  router.push(employeeId ? `/roster/${employeeId}` : `/companies/${companyId}`);
}
