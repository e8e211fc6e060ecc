import { format } from "date-fns";

import { rejectSubmission, type FormDetail, type FormField } from "~/lib/api/generated";

import { createPublishedForm, submitAnswers } from "../api-records";
import { planAction, type DemoAction } from "./actions";
import type { DemoOrganisation } from "./organisation";
import { getWorkTime, listWorkdays } from "./timeline";

const REJECTED_WORKDAY = 2;
/** The walk on each of these days found an open edge. */
const EDGE_ACTIONS: Omit<DemoAction, "assignee">[] = [
  {
    description: "Clip the debris netting back to the guard rail",
    ...{ raisedWorkday: 14, dueInDays: -14, priority: "medium" },
    closingNote: "Netting re-tied along the whole bay and checked with the scaffolder.",
  },
  {
    description: "Replace the missing toe boards at the loading platform",
    ...{ raisedWorkday: 6, dueInDays: -2, priority: "high" },
  },
  {
    description: "Refit the mid rail on the east slab edge",
    ...{ raisedWorkday: 0, dueInDays: 1, priority: "high" },
  },
];
const PASS_FAIL = {
  type: "choice",
  required: true,
  options: ["Pass", "Fail", "N/A"],
  flaggedOptions: ["Fail"],
  unscoredOptions: ["N/A"],
} satisfies Partial<FormField>;

const FIELDS: FormField[] = [
  { key: "details", type: "page", label: "Details" },
  { key: "area", type: "text", label: "Area walked", required: true },
  { key: "date", type: "date", label: "Date" },
  { key: "crewSize", type: "number", label: "People on site", required: true, min: 0, max: 500 },
  { key: "walk", type: "page", label: "Walk-around" },
  { key: "access", label: "Access routes clear", ...PASS_FAIL },
  { key: "edges", label: "Edge protection in place", ...PASS_FAIL },
  { key: "photos", type: "photo", label: "Photos" },
  { key: "briefed", type: "checkbox", label: "Crew briefed on today's hazards" },
];

async function submitWalk(
  demo: DemoOrganisation,
  form: FormDetail,
  workday: number,
  time: Date,
): Promise<void> {
  const isRiverside = workday % 2 === 0;
  const action = EDGE_ACTIONS.find(({ raisedWorkday }) => raisedWorkday === workday);
  const { id } = await submitAnswers(isRiverside ? demo.employee : demo.secondEmployee, form, {
    siteId: isRiverside ? demo.siteIds.riverside : demo.siteIds.harbour,
    submittedAt: time.toISOString(),
    sentAt: time.toISOString(),
    answers: {
      area: isRiverside ? `Level ${2 + (workday % 5)}` : "Loading bay",
      date: format(time, "yyyy-MM-dd"),
      crewSize: 14 + (workday % 4),
      access: "Pass",
      edges: action || workday === REJECTED_WORKDAY ? "Fail" : "Pass",
      briefed: true,
    },
  });
  if (action)
    planAction(
      demo,
      { ...action, assignee: "employee" },
      { submissionId: id, answerPath: "edges" },
    );
  if (workday !== REJECTED_WORKDAY) return;
  const body = { revision: 1, reason: "Add a photo of the edge" };
  demo.timeline.addEvent(getWorkTime(workday, 15), () =>
    rejectSubmission({ client: demo.supervisor.client, path: { id }, body }),
  );
}

export async function planSiteWalks(demo: DemoOrganisation): Promise<void> {
  const body = { title: "Site walk", fields: FIELDS, approverRole: "supervisor" } as const;
  const form = await createPublishedForm(demo.admin, body);
  for (const workday of listWorkdays(0))
    demo.timeline.addEvent(getWorkTime(workday, 8), (time) =>
      submitWalk(demo, form, workday, time),
    );
}
