import type { ReactElement } from "react";

export function CompanyDocuments(_props: { companyId: string }): ReactElement | null {
  return null; // SCAFFOLD
}
