import type { DemoOrganisation } from "./organisation";

export async function loadReports(_demo: DemoOrganisation): Promise<void> {
  // SCAFFOLD
}
