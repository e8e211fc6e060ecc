import type { DemoOrganisation } from "./organisation";

export async function loadStarterForms(_demo: DemoOrganisation): Promise<void> {
  // SCAFFOLD
}
