import { listStarterForms } from "~/lib/api/generated";

import { createPublishedForm } from "../api-records";
import type { DemoOrganisation } from "./organisation";

export async function loadStarterForms({ admin }: DemoOrganisation): Promise<void> {
  const { items } = (await listStarterForms({ client: admin.client })).data;
  await Promise.all(items.map((starter) => createPublishedForm(admin, starter)));
}
