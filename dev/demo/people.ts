import type { DemoOrganisation } from "./organisation";

export async function loadPeople(_demo: DemoOrganisation): Promise<void> {
  // SCAFFOLD
}
