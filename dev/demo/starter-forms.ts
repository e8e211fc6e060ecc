import { listStarterForms } from "~/lib/api/generated";

import { createPublishedForm } from "../api-records";
import type { DemoOrganisation } from "./organisation";
import { loadSchedules } from "./schedules";

export async function loadStarterForms(demo: DemoOrganisation): Promise<void> {
  const { items } = (await listStarterForms({ client: demo.admin.client })).data;
  const forms = await Promise.all(
    items.map(
      async (starter) => [starter.id, await createPublishedForm(demo.admin, starter)] as const,
    ),
  );
  await loadSchedules(demo, new Map(forms));
}
