import { signIn } from "~/lib/api/generated";

import { loadActions } from "./actions";
import { loadDocuments } from "./documents";
import { loadEquipment } from "./equipment";
import { DEMO_PASSWORD, DEMO_USERS } from "./logins";
import { loadNews } from "./news";
import { createDemoOrganisation } from "./organisation";
import { loadPeople } from "./people";
import { loadReports } from "./reports";
import { loadReviews } from "./reviews";
import { loadSiteWalks } from "./site-walks";
import { loadStarterForms } from "./starter-forms";

/** Loads the demo organisation through the API, unless it is already there. */
export async function loadDemo(apiUrl: string): Promise<void> {
  const body = { email: DEMO_USERS.admin.email, password: DEMO_PASSWORD };
  const { status } = await signIn({ baseURL: apiUrl, body, throwOnError: false });
  if (status === 200) return;
  const demo = await createDemoOrganisation(apiUrl);
  await loadSiteWalks(demo);
  await loadPeople(demo);
  await loadStarterForms(demo);
  await loadEquipment(demo);
  await loadReviews(demo);
  await loadActions(demo);
  await loadDocuments(demo);
  await loadNews(demo);
  await loadReports(demo);
}
