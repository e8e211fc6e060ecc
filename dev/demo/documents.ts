import type { DemoOrganisation } from "./organisation";

export async function loadDocuments(_demo: DemoOrganisation): Promise<void> {
  // SCAFFOLD
}
