import { addDays, format } from "date-fns";
import { randomUUID } from "node:crypto";

import {
  closeAction,
  createAction,
  type ActionInput,
  type ActionPriority,
} from "~/lib/api/generated";

import type { DemoOrganisation } from "./organisation";
import { getWorkTime } from "./timeline";

type Assignee = "supervisor" | "employee" | "secondEmployee";

export interface DemoAction {
  description: string;
  assignee: Assignee;
  priority: ActionPriority;
  /** In workdays before today. */
  raisedWorkday: number;
  dueInDays: number;
  /** An action with a note is closed two workdays after it was raised. */
  closingNote?: string;
}

const STANDALONE_ACTIONS: DemoAction[] = [
  {
    description: "Book the annual service for the fire extinguishers",
    assignee: "supervisor",
    raisedWorkday: 4,
    dueInDays: 12,
    priority: "low",
  },
  {
    description: "Move the gas bottles into the locked cage",
    assignee: "supervisor",
    raisedWorkday: 1,
    dueInDays: 0,
    priority: "high",
  },
  {
    description: "Repaint the walkway lines by the loading bay",
    assignee: "secondEmployee",
    raisedWorkday: 3,
    dueInDays: 6,
    priority: "medium",
  },
  {
    description: "Restock the spill kit at the fuel store",
    assignee: "secondEmployee",
    raisedWorkday: 9,
    dueInDays: -4,
    priority: "medium",
  },
  {
    description: "Replace the two failed lights in stairwell B",
    assignee: "employee",
    raisedWorkday: 2,
    dueInDays: 4,
    priority: "medium",
  },
  {
    description: "Put up the new muster point sign",
    assignee: "employee",
    raisedWorkday: 12,
    dueInDays: -9,
    priority: "low",
    closingNote: "Sign is on the gate post and visible from the cabins.",
  },
  {
    description: "Fill the pothole at the yard entrance",
    assignee: "secondEmployee",
    raisedWorkday: 17,
    dueInDays: -15,
    priority: "medium",
    closingNote: "Filled and compacted. Cones removed.",
  },
];

export function planAction(
  demo: DemoOrganisation,
  { description, priority, raisedWorkday, dueInDays, closingNote, ...action }: DemoAction,
  source: Pick<ActionInput, "submissionId" | "answerPath"> = {},
): void {
  const assignee = demo[action.assignee];
  const creator = assignee === demo.supervisor ? demo.admin : demo.supervisor;
  const body = {
    ...{ id: randomUUID(), description, priority, ...source },
    siteId: assignee === demo.secondEmployee ? demo.siteIds.harbour : demo.siteIds.riverside,
    assigneeId: assignee.user.id,
    dueOn: format(addDays(new Date(), dueInDays), "yyyy-MM-dd"),
  };
  demo.timeline.addEvent(getWorkTime(raisedWorkday, 14), () =>
    createAction({ client: creator.client, body }),
  );
  if (!closingNote) return;
  demo.timeline.addEvent(getWorkTime(raisedWorkday - 2, 11), () =>
    closeAction({ client: assignee.client, path: { id: body.id }, body: { note: closingNote } }),
  );
}

export function planActions(demo: DemoOrganisation): void {
  for (const action of STANDALONE_ACTIONS) planAction(demo, action);
}
