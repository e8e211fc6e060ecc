/** What happens every day: background jobs, reviews, sign-offs and reading notifications. */
import { addMinutes } from "date-fns";

import {
  approveSubmission,
  createComment,
  listSubmissions,
  markAllNotificationsRead,
  signOffSubmission,
  type SubmissionSummary,
} from "~/lib/api/generated";
import { fetchAllPages } from "~/lib/api/pagination";

import { uploadBytes } from "../api-records";
import type { ApiUser } from "../api-users";
import type { DemoOrganisation } from "./organisation";
import { drawSignature } from "./pictures";
import { getWorkTime, listWorkdays } from "./timeline";

/** The routines stop here, so that work is waiting for whoever signs in. */
const LAST_REVIEW_WORKDAY = 2;
const SIGN_OFF_WORKDAYS = [15, 10, 5];
const MINUTES_PER_REVIEW = 3;

function listBacklog({ client }: ApiUser): Promise<SubmissionSummary[]> {
  return fetchAllPages(({ query }) =>
    listSubmissions({ client, query: { ...query, awaitingMe: true } }),
  );
}

async function approveBacklog(
  demo: DemoOrganisation,
  reviewer: ApiUser,
  time: Date,
): Promise<void> {
  for (const [index, { id, revision }] of (await listBacklog(reviewer)).entries()) {
    demo.timeline.addEvent(addMinutes(time, index * MINUTES_PER_REVIEW), () =>
      approveSubmission({ client: reviewer.client, path: { id }, body: { revision } }),
    );
  }
}

async function signOffBacklog(signer: ApiUser): Promise<void> {
  const { client, user } = signer;
  const signatureMediaId = await uploadBytes(signer, "signature", drawSignature(user.name));
  for (const [index, { id, revision }] of (await listBacklog(signer)).entries()) {
    const path = { id };
    await signOffSubmission({ client, path, body: { revision, signatureMediaId } });
    if (index === 0) await createComment({ client, path, body: { body: "Walked it with Dana." } });
  }
}

export function planRoutines(demo: DemoOrganisation): void {
  const { timeline, admin, supervisor, employee, secondEmployee, client, vendor } = demo;
  const members = [admin, supervisor, employee, secondEmployee, client, vendor];
  for (const workday of listWorkdays(0)) {
    for (const hours of [6, 12])
      timeline.addEvent(getWorkTime(workday, hours), () => timeline.runCronJobs());
  }
  for (const workday of listWorkdays(LAST_REVIEW_WORKDAY)) {
    timeline.addEvent(getWorkTime(workday, 16), (time) => approveBacklog(demo, supervisor, time));
    timeline.addEvent(getWorkTime(workday, 18), (time) => approveBacklog(demo, admin, time));
    timeline.addEvent(getWorkTime(workday, 20), () =>
      Promise.all(members.map((member) => markAllNotificationsRead({ client: member.client }))),
    );
  }
  for (const workday of SIGN_OFF_WORKDAYS)
    timeline.addEvent(getWorkTime(workday, 13), () => signOffBacklog(client));
}
