import { addDays, format, subYears } from "date-fns";

import {
  createCompany,
  createEmployee,
  createInvite,
  createTrainingRecord,
  getCompany,
  setJobRequirements,
  updateCompany,
  type TrainingRecordInput,
} from "~/lib/api/generated";

import { uploadBytes } from "../api-records";
import type { ApiUser } from "../api-users";
import { createCertificatePdf } from "./certificate-pdf";
import type { DemoOrganisation } from "./organisation";
import { getWorkTime } from "./timeline";

const REQUIRED_COURSES = {
  Carpenter: ["Site induction", "Working at height", "Manual handling"],
  "Crane operator": ["Site induction", "Crane licence", "Working at height"],
  Electrician: ["Site induction", "Electrical safety", "First aid"],
  "Forklift operator": ["Site induction", "Forklift licence", "Manual handling"],
  Labourer: ["Site induction", "Manual handling", "First aid"],
  Scaffolder: ["Site induction", "Working at height", "Manual handling"],
  "Site engineer": ["Site induction", "First aid"],
  "Site supervisor": ["Site induction", "First aid", "Working at height"],
  Welder: ["Site induction", "Hot work", "Manual handling"],
};

/** Days until expiry for the courses that are not comfortably valid; null means missing. */
type Exceptions = Record<string, number | null>;
type Person = [string, keyof typeof REQUIRED_COURSES, "riverside" | "harbour", Exceptions?];

const PEOPLE: Person[] = [
  ["Lee Tran", "Forklift operator", "harbour", { "Forklift licence": -7 }],
  ["Mira Baptiste", "Scaffolder", "riverside", { "Working at height": -19 }],
  ["Sam Okafor", "Labourer", "riverside", { "First aid": 6 }],
  ["Jonas Nyberg", "Electrician", "riverside", { "Electrical safety": 17 }],
  ["Priya Kaur", "Crane operator", "riverside", { "Crane licence": 26 }],
  ["Dana Reyes", "Site supervisor", "riverside"],
  ["Ana Costa", "Carpenter", "riverside"],
  ["Ben Walsh", "Welder", "harbour"],
  ["Cora Hale", "Site engineer", "riverside"],
  ["Darius Novak", "Forklift operator", "riverside"],
  ["Elif Demir", "Electrician", "harbour", { "First aid": null }],
  ["Femi Adeyemi", "Scaffolder", "riverside"],
  ["Grace Lindqvist", "Site engineer", "harbour"],
  ["Hugo Marchetti", "Carpenter", "riverside", { "Working at height": null }],
  ["Imran Sheikh", "Forklift operator", "harbour"],
  ["José Álvarez", "Welder", "riverside"],
  ["Kasia Wójcik", "Labourer", "harbour"],
  ["Liam Doyle", "Labourer", "riverside", { "Manual handling": null, "First aid": null }],
  ["Mei Chen", "Crane operator", "harbour"],
  ["Noah Fischer", "Scaffolder", "harbour"],
  ["Olga Petrenko", "Carpenter", "harbour"],
  ["Ravi Menon", "Electrician", "riverside"],
  ["Tariq Haddad", "Labourer", "harbour"],
  ["Yusuf Bello", "Site supervisor", "harbour"],
];

const formatIsoDate = (date: Date): string => format(date, "yyyy-MM-dd");

function buildDates(
  dayCount: number,
  yearCount: number,
): { completedOn: string; expiresOn: string } {
  const expiry = addDays(new Date(), dayCount);
  return {
    completedOn: formatIsoDate(subYears(expiry, yearCount)),
    expiresOn: formatIsoDate(expiry),
  };
}

async function addCertificate(
  author: ApiUser,
  holderName: string,
  body: TrainingRecordInput,
): Promise<void> {
  const lines = [`Issued to ${holderName}`, `Valid from ${body.completedOn} to ${body.expiresOn}`];
  const pdf = createCertificatePdf(body.courseName, lines);
  const certificateMediaId = await uploadBytes(author, "document", pdf);
  await createTrainingRecord({ client: author.client, body: { ...body, certificateMediaId } });
}

async function addPerson(demo: DemoOrganisation, person: Person, index: number): Promise<void> {
  const [name, jobTitle, site, exceptions = {}] = person;
  const { client } = demo.admin;
  const login = [demo.supervisor, demo.employee, demo.secondEmployee].find(
    ({ user }) => user.name === name,
  );
  const hiredOn = formatIsoDate(addDays(new Date(), -2400 + index * 53));
  const siteId = demo.siteIds[site];
  const badgeTag = `NG-${1040 + index}`;
  const body = { name, jobTitle, siteId, hiredOn, badgeTag, userId: login?.user.id };
  const employeeId = (await createEmployee({ client, body })).data.id;
  for (const [courseIndex, courseName] of REQUIRED_COURSES[jobTitle].entries()) {
    const dayCount = exceptions[courseName];
    if (dayCount === null) continue;
    const validDayCount = 75 + ((index * 97 + courseIndex * 211) % 600);
    const dates = courseIndex === 0 ? { completedOn: hiredOn } : buildDates(validDayCount, 2);
    const record = { employeeId, courseName, ...dates };
    if (dayCount === undefined) {
      await createTrainingRecord({ client, body: record });
      continue;
    }
    await createTrainingRecord({ client, body: { ...record, ...buildDates(dayCount - 1090, 3) } });
    await addCertificate(demo.admin, name, { ...record, ...buildDates(dayCount, 3) });
  }
  if (name !== "Ana Costa") return;
  const invite = { name, employeeId, email: "ana@northgate.example", siteIds: [siteId] };
  demo.timeline.addEvent(getWorkTime(2, 9), () =>
    createInvite({ client, body: { ...invite, role: "employee" } }),
  );
}

async function addContact({ client }: ApiUser, { user }: ApiUser, jobTitle: string): Promise<void> {
  const path = { id: user.companyId ?? "" };
  const contacts = [{ name: user.name, email: user.email, jobTitle, phone: "0161 496 0142" }];
  const { data } = await getCompany({ client, path });
  await updateCompany({ client, path, body: { ...data, contacts } });
}

async function loadCompanies({ admin, client, vendor, siteIds }: DemoOrganisation): Promise<void> {
  await addContact(admin, client, "Project director");
  await addContact(admin, vendor, "Contracts manager");
  const certificates = {
    "Public liability insurance": 12,
    "Scaffold inspection accreditation": -3,
    "Employers' liability insurance": 240,
  };
  for (const [courseName, dayCount] of Object.entries(certificates)) {
    const record = { companyId: vendor.user.companyId, courseName, ...buildDates(dayCount, 1) };
    await addCertificate(vendor, "Apex Scaffolding", record);
  }
  const { data: hireCompany } = await createCompany({
    client: admin.client,
    body: {
      kind: "vendor",
      name: "Kestrel Plant Hire",
      contactEmail: "hire@kestrel.example",
      siteIds: Object.values(siteIds),
      contacts: [{ name: "Nina Brandt", jobTitle: "Hire desk", phone: "0151 496 0877" }],
    },
  });
  await addCertificate(admin, hireCompany.name, {
    companyId: hireCompany.id,
    courseName: "Public liability insurance",
    ...buildDates(190, 1),
  });
}

export async function loadPeople(demo: DemoOrganisation): Promise<void> {
  for (const [jobTitle, courseNames] of Object.entries(REQUIRED_COURSES)) {
    await setJobRequirements({ client: demo.admin.client, body: { jobTitle, courseNames } });
  }
  await Promise.all(PEOPLE.map((person, index) => addPerson(demo, person, index)));
  await loadCompanies(demo);
}
