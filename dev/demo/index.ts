import { signIn } from "~/lib/api/generated";

import { DEMO_PASSWORD, DEMO_USERS } from "./logins";
import { createDemoOrganisation } from "./organisation";
import { loadSiteWalks } from "./site-walks";

/** Loads the demo organisation through the API, unless it is already there. */
export async function loadDemo(apiUrl: string): Promise<void> {
  const body = { email: DEMO_USERS.admin.email, password: DEMO_PASSWORD };
  const { status } = await signIn({ baseURL: apiUrl, body, throwOnError: false });
  if (status === 200) return;
  const demo = await createDemoOrganisation(apiUrl);
  await loadSiteWalks(demo);
}
