import { format, subBusinessDays } from "date-fns";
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
import { FIRST_WORKDAY, getWorkTime, LOAD_TIME } from "./timeline";

interface Procedure extends DocumentSettings {
  steps: string[];
  /** Each version's effective date in workdays before today, and its note. */
  versions: [workday: number, changeNote?: string][];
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
      versions: [[135], [2, "Tools must now be tethered. The wind limit drops to 23 mph."]],
      readers: [admin, secondEmployee],
    },
    {
      title: "Manual handling",
      folder: "Safety procedures",
      steps: ["Use a trolley or hoist if you can.", "Share any load over 25 kg."],
      versions: [[170]],
    },
    {
      title: "Hot work permits",
      folder: "Safety procedures/Permits",
      requiresAck: true,
      steps: ["Get a signed permit before you start.", "Keep a fire watch for 60 minutes after."],
      versions: [[55], [-10, "The fire watch now includes a thermal camera check."]],
      readers: staff,
    },
    {
      title: "Health and safety policy",
      folder: "Company policies",
      requiresAck: true,
      steps: ["Anyone may stop work that looks unsafe.", "Report every injury and near miss."],
      versions: [[285], [155, "Annual review."], [12, "Adds mental health first aiders."]],
      readers: staff,
    },
    {
      title: "Quayside traffic plan",
      folder: "Site plans",
      requiresAck: true,
      audienceSiteIds: [siteIds.harbour],
      steps: ["Follow the one-way route from the north gate.", "Reverse only with a banksman."],
      versions: [[8]],
      readers: [supervisor],
    },
    {
      title: "Site rules for contractors",
      requiresAck: true,
      audienceCompanyIds: [client, vendor].flatMap(({ user }) => user.companyId ?? []),
      steps: ["Sign in at the site office.", "Wear a hard hat, boots and hi-vis at all times."],
      versions: [[42]],
      readers: [...staff, client],
    },
    {
      title: "Emergency contacts",
      steps: ["Call 999 first.", "Then radio the site office on channel 1."],
      versions: [[22]],
    },
  ];
}

function formatWorkday(workday: number): string {
  return format(subBusinessDays(LOAD_TIME, workday), "yyyy-MM-dd");
}

/** A version is published when it takes effect, unless that is before set-up or still to come. */
function getPublicationWorkday(effectiveWorkday: number): number {
  return effectiveWorkday < 0 ? 1 : Math.min(effectiveWorkday, FIRST_WORKDAY);
}

function planProcedure({ admin, timeline }: DemoOrganisation, procedure: Procedure): void {
  const { steps, versions, readers = [], ...settings } = procedure;
  const { client } = admin;
  let current: { id: string; version: number };
  for (const [index, [workday, changeNote]] of versions.entries()) {
    timeline.addEvent(getWorkTime(getPublicationWorkday(workday), 9), async () => {
      const content = createProcedurePdf(settings.title, index + 1, steps);
      const mediaId = await uploadBytes(admin, "document", content);
      const body = { mediaId, changeNote, effectiveOn: formatWorkday(workday) };
      const response =
        index === 0
          ? await createDocument({ client, body: { ...settings, ...body } })
          : await publishDocumentVersion({ client, path: { id: current.id }, body });
      current = response.data;
    });
  }
  const currentWorkday = Math.min(
    ...versions.map(([workday]) => workday).filter((day) => day >= 0),
  );
  for (const [index, reader] of readers.entries()) {
    const workday = getPublicationWorkday(currentWorkday) - (index % 2);
    timeline.addEvent(getWorkTime(workday, 10 + index), () => {
      const body = { documentId: current.id, documentVersion: current.version };
      return acknowledgeDocument({ client: reader.client, body });
    });
  }
}

async function publishSiteLayout({ admin, siteIds }: DemoOrganisation, time: Date): Promise<void> {
  const layout = await readFile(join(__dirname, "site-layout.png"));
  const body = {
    title: "Riverside Tower layout",
    folder: "Site plans",
    audienceSiteIds: [siteIds.riverside],
    mediaId: await uploadBytes(admin, "document", layout),
    effectiveOn: format(time, "yyyy-MM-dd"),
  };
  await createDocument({ client: admin.client, body });
}

export function planDocuments(demo: DemoOrganisation): void {
  for (const procedure of listProcedures(demo)) planProcedure(demo, procedure);
  demo.timeline.addEvent(getWorkTime(15, 11), (time) => publishSiteLayout(demo, time));
}
