/** Four weeks of the starter forms, with a rejection, a stopped job and their comments. */
import { addMonths, format, isThursday, isTuesday, isWednesday, subHours } from "date-fns";

import { createComment, listEmployeeOptions, rejectSubmission } from "~/lib/api/generated";

import { uploadBytes } from "../api-records";
import type { ApiUser } from "../api-users";
import { createCertificatePdf } from "./certificate-pdf";
import { FormFiller } from "./form-filler";
import type { DemoOrganisation } from "./organisation";
import { getWorkTime, listWorkdays } from "./timeline";

const MISSED_WORKDAYS = [6, 13];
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

async function addComment({ client }: ApiUser, id: string, body: string): Promise<void> {
  await createComment({ client, path: { id }, body: { body } });
}

function submitAssessment(filler: FormFiller, time: Date, answers = {}): Promise<string> {
  const day = time.getDate();
  return filler.submitForm("Daily hazard assessment", time, {
    ...TASKS[day % TASKS.length],
    weather: day % 3 === 0 ? "Wet" : "Dry",
    access: day % 9 === 4 ? "Fail" : "Pass",
    hazards: [{ hazard: "Crane lifts overhead", control: "Exclusion zone", risk: "Low" }],
    ppe: ["Hard hat", "Hi-vis", "Safety boots", "Gloves"],
    safeToStart: "Yes",
    ...answers,
  });
}

async function submitToolboxTalk(dana: FormFiller, time: Date, week: number): Promise<void> {
  const { items } = (await listEmployeeOptions({ client: dana.member.client })).data;
  const crew = items.slice(0, 3).map(async ({ id, name }) => ({
    crewMember: id,
    crewSignature: await dana.uploadSignature(name),
  }));
  await dana.submitForm("Toolbox talk", time, {
    ...TALKS[week],
    ...{ duration: 15, concernsRaised: "No" },
    crew: await Promise.all(crew),
  });
}

async function submitHotWorkPermit(sam: FormFiller, time: Date, week: number): Promise<void> {
  await sam.submitForm("Hot work permit", time, {
    ...{ workType: ["Welding", "Grinding"], area: `Stair core, level ${5 - week}` },
    workDate: format(time, "yyyy-MM-dd"),
    ...{ startTime: "11:00", endTime: "14:30", confinedSpace: "No" },
    ...{ fireWatch: "Dana Reyes", watchMinutes: 60 },
    photos: await sam.uploadPhotos("workArea"),
  });
}

async function submitScaffoldInspection(sam: FormFiller, time: Date): Promise<void> {
  await sam.submitForm("Scaffold inspection", time, {
    ...{ scaffold: "North elevation, tag 114", reason: "Weekly", duty: "General" },
    safeToUse: "Yes",
    photos: await sam.uploadPhotos("scaffold"),
  });
}

async function submitResentInspection(
  demo: DemoOrganisation,
  sam: FormFiller,
  time: Date,
): Promise<void> {
  const answers = {
    ...{ scaffold: "East loading bay, tag 121", reason: "After alteration", duty: "Light" },
    location: sam.createFix(time),
    safeToUse: "Yes",
  };
  const id = await sam.submitForm("Scaffold inspection", time, answers);
  const body = {
    revision: 1,
    reason: "The tag says heavy duty. Check the load class and add a photo.",
  };
  demo.timeline.addEvent(getWorkTime(1, 12), () =>
    rejectSubmission({ client: demo.supervisor.client, path: { id }, body }),
  );
  demo.timeline.addEvent(getWorkTime(1, 14), async (resentAt) => {
    const corrected = { ...answers, duty: "Heavy", photos: await sam.uploadPhotos("scaffold") };
    await sam.submitForm("Scaffold inspection", resentAt, corrected, { id, revision: 2 });
  });
}

async function submitStoppedWork(
  { timeline, supervisor }: DemoOrganisation,
  sam: FormFiller,
  time: Date,
): Promise<void> {
  const id = await submitAssessment(sam, time, {
    edges: "Fail",
    safeToStart: "No",
    defects: "A guard rail has come off at the east slab edge. I have taped off the bay.",
    defectPhotos: await sam.uploadPhotos("openEdge", "guardedEdge"),
  });
  timeline.addEvent(getWorkTime(0, 10), () =>
    addComment(supervisor, id, "Good call. Apex are on their way. Keep everyone back."),
  );
  timeline.addEvent(getWorkTime(0, 11), () =>
    addComment(sam.member, id, "Will do. We've moved to the west side for now."),
  );
}

function submitNearMiss(lee: FormFiller, time: Date): Promise<string> {
  return lee.submitForm("Incident report", time, {
    kind: "Near miss",
    occurredAt: format(subHours(time, 1), "yyyy-MM-dd'T'HH:mm"),
    area: "Yard entrance",
    description: "A delivery van reversed across the walkway without a banksman. Nobody was hurt.",
    witnesses: [
      { witnessName: "José Álvarez", witnessStatement: "The driver didn't see the sign." },
    ],
    immediateAction: "Stopped the van, spoke to the driver and moved the barrier.",
    potential: "Serious",
  });
}

async function submitInsuranceDeclaration(tom: FormFiller, time: Date): Promise<void> {
  const lines = ["Apex Scaffolding", "Policy PL-448120"];
  const pdf = createCertificatePdf("Certificate of insurance", lines);
  await tom.submitForm("Vendor insurance declaration", time, {
    ...{ insurer: "Pennine Mutual", policyNumber: "PL-448120", coverAmount: 10_000_000 },
    expiresOn: format(addMonths(time, 11), "yyyy-MM-dd"),
    certificate: await uploadBytes(tom.member, "document", pdf),
    ...{ hasEmployees: "No", hasClaims: "No", position: "Director" },
  });
}

export async function planSubmissions(demo: DemoOrganisation): Promise<void> {
  const { riverside, harbour } = demo.siteIds;
  const sam = await FormFiller.create(demo.employee, riverside);
  const lee = await FormFiller.create(demo.secondEmployee, harbour);
  const tom = await FormFiller.create(demo.vendor, riverside);
  const danaAtRiverside = await FormFiller.create(demo.supervisor, riverside);
  const danaAtHarbour = await FormFiller.create(demo.supervisor, harbour);
  const { timeline } = demo;
  const yardTask = { task: "Loading out pallets for Riverside", area: "Yard" };

  for (const workday of listWorkdays(1)) {
    const week = Math.floor(workday / 5);
    const morning = getWorkTime(workday, 7);
    const addEvent = (hours: number, run: (time: Date) => Promise<unknown>): void =>
      timeline.addEvent(getWorkTime(workday, hours), run);
    addEvent(7, (time) => submitAssessment(sam, time));
    if (!MISSED_WORKDAYS.includes(workday))
      addEvent(8, (time) => submitAssessment(lee, time, yardTask));
    if (isTuesday(morning)) {
      addEvent(8, (time) => submitToolboxTalk(danaAtRiverside, time, week));
      addEvent(11, (time) => submitToolboxTalk(danaAtHarbour, time, week));
    }
    if (isWednesday(morning)) addEvent(10, (time) => submitHotWorkPermit(sam, time, week));
    if (isThursday(morning)) addEvent(9, (time) => submitScaffoldInspection(sam, time));
  }
  timeline.addEvent(getWorkTime(13, 15), (time) => submitInsuranceDeclaration(tom, time));
  timeline.addEvent(getWorkTime(1, 11), (time) => submitResentInspection(demo, sam, time));
  timeline.addEvent(getWorkTime(1, 15), (time) => submitNearMiss(lee, time));
  timeline.addEvent(getWorkTime(0, 9), (time) => submitStoppedWork(demo, sam, time));
}
