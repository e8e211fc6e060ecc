import { signIn } from "~/lib/api/generated";

import { planActions } from "./actions";
import { planDeviceEvents } from "./device-events";
import { planDocuments } from "./documents";
import { planEquipment } from "./equipment";
import { DEMO_PASSWORD, DEMO_USERS } from "./logins";
import { planNews } from "./news";
import { createDemoOrganisation } from "./organisation";
import { loadPeople } from "./people";
import { planReports } from "./reports";
import { planRoutines } from "./routines";
import { planSiteWalks } from "./site-walks";
import { loadStarterForms } from "./starter-forms";
import { planSubmissions } from "./submissions";
import { FIRST_WORKDAY, getWorkTime, Timeline } from "./timeline";

/** Replays four weeks of a demo organisation through demo_api.py, unless it is already there. */
export async function loadDemo(apiUrl: string): Promise<void> {
  const body = { email: DEMO_USERS.admin.email, password: DEMO_PASSWORD };
  const { status } = await signIn({ baseURL: apiUrl, body, throwOnError: false });
  if (status === 200) return;
  console.log("Loading the demo organisation");
  const timeline = new Timeline(apiUrl);
  await timeline.setClock(getWorkTime(FIRST_WORKDAY, 7));
  const demo = await createDemoOrganisation(apiUrl, timeline);
  await loadPeople(demo);
  await loadStarterForms(demo);
  await planSiteWalks(demo);
  await planEquipment(demo);
  await planDeviceEvents(demo);
  await planSubmissions(demo);
  planActions(demo);
  planDocuments(demo);
  planNews(demo);
  planReports(demo);
  planRoutines(demo);
  await timeline.replayEvents();
}
