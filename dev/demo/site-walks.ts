import { format, subHours } from "date-fns";

import { approveSubmission, rejectSubmission, type FormField } from "~/lib/api/generated";

import { createPublishedForm, submitAnswers } from "../api-records";
import type { DemoOrganisation } from "./organisation";

const SUBMISSION_COUNT = 12;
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

export async function loadSiteWalks(demo: DemoOrganisation): Promise<void> {
  const body = { title: "Site walk", fields: FIELDS, approverRole: "supervisor" } as const;
  const form = await createPublishedForm(demo.admin, body);
  const { client } = demo.supervisor;
  for (let index = 0; index < SUBMISSION_COUNT; index += 1) {
    const isRiverside = index % 2 === 0;
    const filledAt = subHours(new Date(), 1 + index * 11);
    const { id } = await submitAnswers(isRiverside ? demo.employee : demo.secondEmployee, form, {
      siteId: isRiverside ? demo.siteIds.riverside : demo.siteIds.harbour,
      submittedAt: filledAt.toISOString(),
      answers: {
        area: isRiverside ? `Level ${2 + (index % 5)}` : "Loading bay",
        date: format(filledAt, "yyyy-MM-dd"),
        crewSize: 14 + (index % 4),
        access: "Pass",
        edges: index % 4 === 0 ? "Fail" : "Pass",
        briefed: true,
      },
    });
    const path = { id };
    if (index === 4) {
      await rejectSubmission({
        client,
        path,
        body: { revision: 1, reason: "Add a photo of the edge" },
      });
    } else if (index > 2) {
      await approveSubmission({ client, path, body: { revision: 1 } });
    }
  }
}
