import type { DemoOrganisation } from "./organisation";

export async function loadActions(_demo: DemoOrganisation): Promise<void> {
  // SCAFFOLD
}
