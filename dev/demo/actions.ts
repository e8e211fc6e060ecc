import { addDays, format } from "date-fns";
import { randomUUID } from "node:crypto";

import {
  closeAction,
  createAction,
  getSubmission,
  listSubmissions,
  type ActionInput,
  type ActionPriority,
} from "~/lib/api/generated";

import type { ApiUser } from "../api-users";
import type { DemoOrganisation } from "./organisation";

type Assignee = "supervisor" | "employee" | "secondEmployee";

interface DemoAction {
  description: string;
  assignee: Assignee;
  dueInDays: number;
  priority: ActionPriority;
  closingNote?: string;
}

const EDGE_ACTIONS: DemoAction[] = [
  {
    description: "Refit the mid rail on the east slab edge",
    assignee: "employee",
    dueInDays: 1,
    priority: "high",
  },
  {
    description: "Replace the missing toe boards at the loading platform",
    assignee: "employee",
    dueInDays: -2,
    priority: "high",
  },
  {
    description: "Clip the debris netting back to the guard rail",
    assignee: "employee",
    dueInDays: -1,
    priority: "medium",
    closingNote: "Netting re-tied along the whole bay and checked with the scaffolder.",
  },
];

const STANDALONE_ACTIONS: DemoAction[] = [
  {
    description: "Book the annual service for the fire extinguishers",
    assignee: "supervisor",
    dueInDays: 12,
    priority: "low",
  },
  {
    description: "Move the gas bottles into the locked cage",
    assignee: "supervisor",
    dueInDays: 0,
    priority: "high",
  },
  {
    description: "Repaint the walkway lines by the loading bay",
    assignee: "secondEmployee",
    dueInDays: 6,
    priority: "medium",
  },
  {
    description: "Restock the spill kit at the fuel store",
    assignee: "secondEmployee",
    dueInDays: -4,
    priority: "medium",
  },
  {
    description: "Replace the two failed lights in stairwell B",
    assignee: "employee",
    dueInDays: 4,
    priority: "medium",
  },
  {
    description: "Put up the new muster point sign",
    assignee: "employee",
    dueInDays: -9,
    priority: "low",
    closingNote: "Sign is on the gate post and visible from the cabins.",
  },
  {
    description: "Fill the pothole at the yard entrance",
    assignee: "secondEmployee",
    dueInDays: -15,
    priority: "medium",
    closingNote: "Filled and compacted. Cones removed.",
  },
];

async function addAction(
  demo: DemoOrganisation,
  { description, priority, dueInDays, closingNote, ...action }: DemoAction,
  source: Partial<ActionInput> = {},
): Promise<void> {
  const assignee: ApiUser = demo[action.assignee];
  const creator = assignee === demo.supervisor ? demo.admin : demo.supervisor;
  const id = randomUUID();
  await createAction({
    client: creator.client,
    body: {
      ...{ id, description, priority },
      siteId: assignee === demo.secondEmployee ? demo.siteIds.harbour : demo.siteIds.riverside,
      assigneeId: assignee.user.id,
      dueOn: format(addDays(new Date(), dueInDays), "yyyy-MM-dd"),
      ...source,
    },
  });
  if (closingNote)
    await closeAction({ client: assignee.client, path: { id }, body: { note: closingNote } });
}

async function findFailedWalkIds({
  supervisor: { client },
  siteIds,
}: DemoOrganisation): Promise<string[]> {
  const { data } = await listSubmissions({
    client,
    query: { search: "Site walk", siteId: siteIds.riverside },
  });
  const flagged = data.items.filter(({ flagCount }) => flagCount > 0);
  const details = await Promise.all(
    flagged.map(({ id }) => getSubmission({ client, path: { id } })),
  );
  return details
    .filter((detail) => detail.data.answers.edges === "Fail")
    .map((detail) => detail.data.id);
}

export async function loadActions(demo: DemoOrganisation): Promise<void> {
  const submissionIds = await findFailedWalkIds(demo);
  for (const [index, action] of EDGE_ACTIONS.entries()) {
    const submissionId = submissionIds[index];
    await addAction(demo, action, submissionId ? { submissionId, answerPath: "edges" } : {});
  }
  for (const action of STANDALONE_ACTIONS) await addAction(demo, action);
}
