/** The submissions that complete these schedules are in submissions.ts. */
import { format } from "date-fns";

import {
  createSchedule,
  type Recurrence,
  type ScheduleInput,
  type StarterForm,
} from "~/lib/api/generated";

import type { DemoOrganisation } from "./organisation";
import { FIRST_WORKDAY, getWorkTime } from "./timeline";

export async function loadSchedules(
  demo: DemoOrganisation,
  forms: Map<StarterForm["id"], { id: string }>,
): Promise<void> {
  const { riverside, harbour } = demo.siteIds;
  const startsOn = format(getWorkTime(FIRST_WORKDAY - 1, 7), "yyyy-MM-dd");

  async function addSchedule(
    starterId: StarterForm["id"],
    assignment: Omit<ScheduleInput, "formId" | "recurrence">,
    recurrence: Omit<Recurrence, "startsOn">,
  ): Promise<void> {
    const formId = forms.get(starterId)?.id ?? "";
    const body = {
      formId,
      siteIds: [riverside],
      ...assignment,
      recurrence: { startsOn, ...recurrence },
    };
    await createSchedule({ client: demo.supervisor.client, body });
  }

  await Promise.all([
    addSchedule(
      "hazardAssessment",
      {
        siteIds: [riverside, harbour],
        userIds: [demo.employee.user.id, demo.secondEmployee.user.id],
      },
      { frequency: "weekdays", weekdays: [0, 1, 2, 3, 4], dueTime: "10:00" },
    ),
    addSchedule(
      "scaffoldInspection",
      { role: "employee", completion: "onePerSite" },
      { frequency: "weekly", weekdays: [4], dueTime: "16:00" },
    ),
    addSchedule(
      "toolboxTalk",
      { siteIds: [riverside, harbour], role: "supervisor", completion: "onePerSite" },
      { frequency: "weekly", weekdays: [2], dueTime: "12:00" },
    ),
    addSchedule(
      "insuranceDeclaration",
      { companyId: demo.vendor.user.companyId, completion: "onePerSite" },
      { frequency: "monthly", monthDay: 28, dueTime: "17:00" },
    ),
  ]);
}
