import type { DemoOrganisation } from "./organisation";

export async function loadEquipment(_demo: DemoOrganisation): Promise<void> {
  // SCAFFOLD
}
