import type { DemoOrganisation } from "./organisation";

export async function loadReviews(_demo: DemoOrganisation): Promise<void> {
  // SCAFFOLD
}
