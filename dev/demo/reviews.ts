/** Four weeks of the starter forms, with their reviews, comments and sign-offs. */
import { addMonths, format, isWeekend, min, set, subDays, subMinutes } from "date-fns";

import {
  approveSubmission,
  createComment,
  listEmployeeOptions,
  listSubmissions,
  markAllNotificationsRead,
  rejectSubmission,
  signOffSubmission,
  type SubmissionSummary,
} from "~/lib/api/generated";
import { fetchAllPages } from "~/lib/api/pagination";

import { uploadBytes } from "../api-records";
import type { ApiUser } from "../api-users";
import { createCertificatePdf } from "./certificate-pdf";
import { FormFiller } from "./form-filler";
import type { DemoOrganisation } from "./organisation";
import { drawSignature } from "./pictures";

const DAY_COUNT = 28;
const TASKS = [
  { task: "Fixing rebar for the level 5 slab", area: "Level 5, east" },
  { task: "Striking formwork and stacking it for the crane", area: "Level 4" },
  { task: "Unloading blocks and moving them to the hoist", area: "Loading bay" },
  { task: "Installing window frames from the scaffold", area: "North elevation" },
];
const TALKS = [
  { topic: "Working at height", keyPoints: "Clip on before the gate opens. Report loose boards." },
  { topic: "Plant and pedestrians", keyPoints: "Keep to the walkways and make eye contact first." },
  { topic: "Manual handling", keyPoints: "Two people for lintels. Use the trolley for blocks." },
  { topic: "Dust and fumes", keyPoints: "Cut with water suppression and wear a fitted mask." },
];

function getWorkTime(daysAgo: number, hours: number): Date {
  const time = set(subDays(new Date(), daysAgo), { hours, minutes: (daysAgo * 13 + 41) % 60 });
  return min([time, subMinutes(new Date(), 60 - hours)]);
}

async function addComment({ client }: ApiUser, id: string, body: string): Promise<void> {
  await createComment({ client, path: { id }, body: { body } });
}

function submitAssessment(filler: FormFiller, daysAgo: number, answers = {}): Promise<string> {
  return filler.submitForm("Daily hazard assessment", getWorkTime(daysAgo, 7), {
    ...TASKS[daysAgo % TASKS.length],
    weather: daysAgo % 3 === 0 ? "Wet" : "Dry",
    access: daysAgo % 9 === 4 ? "Fail" : "Pass",
    hazards: [{ hazard: "Crane lifts overhead", control: "Exclusion zone", risk: "Low" }],
    ppe: ["Hard hat", "Hi-vis", "Safety boots", "Gloves"],
    safeToStart: "Yes",
    ...answers,
  });
}

async function submitWeeklyForms(sam: FormFiller, dana: FormFiller, week: number): Promise<void> {
  const daysAgo = 3 + 7 * week;
  await sam.submitForm("Scaffold inspection", getWorkTime(daysAgo, 9), {
    ...{ scaffold: "North elevation, tag 114", reason: "Weekly", duty: "General" },
    safeToUse: "Yes",
    photos: await sam.uploadPhotos("scaffold"),
  });
  await sam.submitForm("Hot work permit", getWorkTime(daysAgo + 1, 10), {
    ...{ workType: ["Welding", "Grinding"], area: `Stair core, level ${5 - week}` },
    workDate: format(getWorkTime(daysAgo + 1, 10), "yyyy-MM-dd"),
    ...{ startTime: "11:00", endTime: "14:30", confinedSpace: "No" },
    ...{ fireWatch: "Dana Reyes", watchMinutes: 60 },
    photos: await sam.uploadPhotos("workArea"),
  });
  const { items } = (await listEmployeeOptions({ client: sam.member.client })).data;
  const crew = items.slice(0, 3).map(async ({ id, name }) => ({
    crewMember: id,
    crewSignature: await dana.uploadSignature(name),
  }));
  if (crew.length === 0) return;
  await dana.submitForm("Toolbox talk", getWorkTime(daysAgo + 2, 8), {
    ...TALKS[week],
    ...{ duration: 15, concernsRaised: "No" },
    crew: await Promise.all(crew),
  });
}

/** Approves what is older than two days, and signs off what is older than a week. */
async function reviewBacklog({ admin, supervisor, client }: DemoOrganisation): Promise<void> {
  const listBacklog = (member: ApiUser, daysAgo: number): Promise<SubmissionSummary[]> => {
    const filter = { awaitingMe: true, dateTo: format(subDays(new Date(), daysAgo), "yyyy-MM-dd") };
    return fetchAllPages(({ query }) =>
      listSubmissions({ client: member.client, query: { ...query, ...filter } }),
    );
  };
  for (const reviewer of [supervisor, admin]) {
    for (const { id, revision } of await listBacklog(reviewer, 2)) {
      await approveSubmission({ client: reviewer.client, path: { id }, body: { revision } });
    }
  }
  const signatureMediaId = await uploadBytes(client, "signature", drawSignature(client.user.name));
  const unsigned = await listBacklog(client, 7);
  for (const { id, revision } of unsigned) {
    const body = { revision, signatureMediaId };
    await signOffSubmission({ client: client.client, path: { id }, body });
  }
  if (unsigned[0]) await addComment(client, unsigned[0].id, "Walked it with Dana. Thank you.");
}

async function loadResentInspection(sam: FormFiller, supervisor: ApiUser): Promise<void> {
  const answers = {
    ...{ scaffold: "East loading bay, tag 121", reason: "After alteration", duty: "Light" },
    location: sam.createFix(getWorkTime(1, 11)),
    safeToUse: "Yes",
  };
  const id = await sam.submitForm("Scaffold inspection", getWorkTime(1, 11), answers);
  const reason = "The tag says heavy duty. Check the load class and add a photo.";
  await rejectSubmission({
    client: supervisor.client,
    path: { id },
    body: { revision: 1, reason },
  });
  const corrected = { ...answers, duty: "Heavy", photos: await sam.uploadPhotos("scaffold") };
  await sam.submitForm("Scaffold inspection", getWorkTime(1, 14), corrected, { id, revision: 2 });
}

async function loadStoppedWork(sam: FormFiller, supervisor: ApiUser): Promise<void> {
  const id = await submitAssessment(sam, 0, {
    edges: "Fail",
    safeToStart: "No",
    defects: "A guard rail has come off at the east slab edge. I have taped off the bay.",
    defectPhotos: await sam.uploadPhotos("openEdge", "guardedEdge"),
  });
  await addComment(supervisor, id, "Good call. Apex will be there by ten. Keep everyone back.");
  await addComment(sam.member, id, "Will do. We've moved to the west side for now.");
}

async function loadOfficeForms(demo: DemoOrganisation, lee: FormFiller): Promise<void> {
  await lee.submitForm("Incident report", getWorkTime(1, 15), {
    kind: "Near miss",
    occurredAt: format(getWorkTime(1, 14), "yyyy-MM-dd'T'HH:mm"),
    area: "Yard entrance",
    description: "A delivery van reversed across the walkway without a banksman. Nobody was hurt.",
    witnesses: [{ witnessName: "José Núñez", witnessStatement: "The driver didn't see the sign." }],
    immediateAction: "Stopped the van, spoke to the driver and moved the barrier.",
    potential: "Serious",
  });
  const tom = await FormFiller.create(demo.vendor, demo.siteIds.riverside);
  await tom.submitForm("Vendor insurance declaration", getWorkTime(19, 16), {
    ...{ insurer: "Pennine Mutual", policyNumber: "PL-448120", coverAmount: 10_000_000 },
    expiresOn: format(addMonths(new Date(), 11), "yyyy-MM-dd"),
    certificate: await uploadBytes(
      demo.vendor,
      "document",
      createCertificatePdf("Certificate of insurance", ["Apex Scaffolding", "Policy PL-448120"]),
    ),
    ...{ hasEmployees: "No", hasClaims: "No", position: "Director" },
  });
}

export async function loadReviews(demo: DemoOrganisation): Promise<void> {
  const { riverside, harbour } = demo.siteIds;
  const sam = await FormFiller.create(demo.employee, riverside);
  const lee = await FormFiller.create(demo.secondEmployee, harbour);
  const dana = await FormFiller.create(demo.supervisor, riverside);
  const workdays = Array.from({ length: DAY_COUNT }, (_, index) => DAY_COUNT - index).filter(
    (daysAgo) => !isWeekend(subDays(new Date(), daysAgo)),
  );
  for (const daysAgo of workdays) {
    const yardTask = { task: "Loading out pallets for Riverside", area: "Yard" };
    await Promise.all([submitAssessment(sam, daysAgo), submitAssessment(lee, daysAgo, yardTask)]);
  }
  await Promise.all(TALKS.map((_, week) => submitWeeklyForms(sam, dana, week)));
  await loadOfficeForms(demo, lee);
  await reviewBacklog(demo);
  for (const { client } of [demo.supervisor, demo.employee, demo.secondEmployee]) {
    await markAllNotificationsRead({ client });
  }
  await loadResentInspection(sam, demo.supervisor);
  await loadStoppedWork(sam, demo.supervisor);
}
