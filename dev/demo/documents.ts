import { addDays, format } from "date-fns";
import { readFile } from "node:fs/promises";
import { join } from "node:path";

import {
  acknowledgeDocument,
  createDocument,
  publishDocumentVersion,
  type DocumentSettings,
} from "~/lib/api/generated";

import { uploadBytes } from "../api-records";
import type { ApiUser } from "../api-users";
import { createProcedurePdf } from "../procedure-pdf";
import type { DemoOrganisation } from "./organisation";

interface Procedure extends DocumentSettings {
  steps: string[];
  /** Each version's effective date in days from today, and its note. */
  versions: [dayOffset: number, changeNote?: string][];
  /** Who has acknowledged the current version. */
  readers?: ApiUser[];
}

function listProcedures(demo: DemoOrganisation): Procedure[] {
  const { admin, supervisor, employee, secondEmployee, client, vendor, siteIds } = demo;
  const staff = [admin, supervisor, employee, secondEmployee];
  return [
    {
      title: "Working at height",
      folder: "Safety procedures",
      requiresAck: true,
      steps: [
        "Work from the ground whenever the job allows it.",
        "Check the scaffold tag before you climb.",
        "Inspect your harness and lanyard before each use.",
        "Clip on to a marked anchor point above 1.8 m.",
        "Tether your tools and keep the area below clear.",
        "Stop work when gusts pass 23 mph.",
      ],
      versions: [[-190], [-3, "Tools must now be tethered. The wind limit drops to 23 mph."]],
      readers: [admin, secondEmployee],
    },
    {
      title: "Manual handling",
      folder: "Safety procedures",
      steps: ["Use a trolley or hoist if you can.", "Share any load over 25 kg."],
      versions: [[-240]],
    },
    {
      title: "Hot work permits",
      folder: "Safety procedures/Permits",
      requiresAck: true,
      steps: ["Get a signed permit before you start.", "Keep a fire watch for 60 minutes after."],
      versions: [[-75], [14, "The fire watch now includes a thermal camera check."]],
      readers: staff,
    },
    {
      title: "Health and safety policy",
      folder: "Company policies",
      requiresAck: true,
      steps: ["Anyone may stop work that looks unsafe.", "Report every injury and near miss."],
      versions: [[-400], [-220, "Annual review."], [-40, "Adds mental health first aiders."]],
      readers: staff,
    },
    {
      title: "Quayside traffic plan",
      folder: "Site plans",
      requiresAck: true,
      audienceSiteIds: [siteIds.harbour],
      steps: ["Follow the one-way route from the north gate.", "Reverse only with a banksman."],
      versions: [[-12]],
      readers: [supervisor],
    },
    {
      title: "Site rules for contractors",
      requiresAck: true,
      audienceCompanyIds: [client, vendor].flatMap(({ user }) => user.companyId ?? []),
      steps: ["Sign in at the site office.", "Wear a hard hat, boots and hi-vis at all times."],
      versions: [[-60]],
      readers: [...staff, client],
    },
    {
      title: "Emergency contacts",
      steps: ["Call 999 first.", "Then radio the site office on channel 1."],
      versions: [[-30]],
    },
  ];
}

function formatDayOffset(dayOffset: number): string {
  return format(addDays(new Date(), dayOffset), "yyyy-MM-dd");
}

async function publishProcedure(admin: ApiUser, procedure: Procedure): Promise<void> {
  const { steps, versions, readers = [], ...settings } = procedure;
  const { client } = admin;
  let current: { id: string; version: number } | undefined;
  for (const [index, [dayOffset, changeNote]] of versions.entries()) {
    const content = createProcedurePdf(settings.title, index + 1, steps);
    const mediaId = await uploadBytes(admin, "document", content);
    const body = { mediaId, changeNote, effectiveOn: formatDayOffset(dayOffset) };
    const response = current
      ? await publishDocumentVersion({ client, path: { id: current.id }, body })
      : await createDocument({ client, body: { ...settings, ...body } });
    current = response.data;
  }
  if (!current) return;
  const body = { documentId: current.id, documentVersion: current.version };
  await Promise.all(readers.map((reader) => acknowledgeDocument({ client: reader.client, body })));
}

export async function loadDocuments(demo: DemoOrganisation): Promise<void> {
  const { admin, siteIds } = demo;
  await Promise.all(listProcedures(demo).map((procedure) => publishProcedure(admin, procedure)));
  const layout = await readFile(join(__dirname, "site-layout.png"));
  const body = {
    title: "Riverside Tower layout",
    folder: "Site plans",
    audienceSiteIds: [siteIds.riverside],
    mediaId: await uploadBytes(admin, "document", layout),
    effectiveOn: formatDayOffset(-21),
  };
  await createDocument({ client: admin.client, body });
}
