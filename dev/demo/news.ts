import type { DemoOrganisation } from "./organisation";

export async function loadNews(_demo: DemoOrganisation): Promise<void> {
  // SCAFFOLD
}
