import { format, subDays } from "date-fns";

import {
  createArchive,
  createReport,
  getReportSource,
  listReportSources,
  type SavedReportInput,
} from "~/lib/api/generated";

import type { DemoOrganisation } from "./organisation";
import { getWorkTime } from "./timeline";

const ARCHIVE_DAY_COUNT = 7;

async function buildForkliftReports({
  admin: { client },
}: DemoOrganisation): Promise<SavedReportInput[]> {
  const sources = (await listReportSources({ client })).data.items;
  const form = sources.find(({ title }) => title?.startsWith("Forklift"));
  if (!form) return [];
  const { columns } = (await getReportSource({ client, path: { id: form.id } })).data;
  const answerKeys = ["text", "choice", "number"].flatMap(
    (type) => columns.find((column) => column.label && column.type === type)?.key ?? [],
  );
  return [
    {
      name: "Forklift checks",
      source: form.id,
      datePreset: "last30Days",
      columns: ["submittedAt", "submittedBy", ...answerKeys, "score", "status"],
      chart: { type: "bar", groupBy: "submittedAt" },
      sharedWithSupervisors: true,
    },
  ];
}

async function saveReports(demo: DemoOrganisation): Promise<void> {
  const { client } = demo.admin;
  const reports: SavedReportInput[] = [
    ...(await buildForkliftReports(demo)),
    {
      name: "Weekly inspection scores",
      source: "submissions",
      datePreset: "last30Days",
      columns: ["form", "submittedAt", "site", "score", "flaggedAnswers", "status"],
      chart: {
        type: "line",
        measure: "average",
        column: "score",
        groupBy: "submittedAt",
        interval: "week",
      },
      sharedWithSupervisors: true,
      sharedClientIds: [demo.client.user.companyId ?? []].flat(),
    },
    {
      name: "Training to renew",
      source: "training",
      filters: [{ column: "status", operator: "in", value: ["expiring", "expired"] }],
      columns: ["holder", "course", "expiresOn", "status", "site"],
      chart: { type: "bar", groupBy: "site" },
      sharedWithSupervisors: true,
    },
    {
      name: "Policies still to acknowledge",
      source: "acknowledgements",
      filters: [{ column: "status", operator: "in", value: ["outstanding"] }],
      columns: ["person", "document", "documentVersion", "sites"],
    },
  ];
  await Promise.all(reports.map((body) => createReport({ client, body })));
}

async function requestArchive({ admin: { client }, siteIds }: DemoOrganisation): Promise<void> {
  const body = {
    siteId: siteIds.harbour,
    dateFrom: format(subDays(new Date(), ARCHIVE_DAY_COUNT), "yyyy-MM-dd"),
    dateTo: format(new Date(), "yyyy-MM-dd"),
  };
  await createArchive({ client, body });
}

export function planReports(demo: DemoOrganisation): void {
  demo.timeline.addEvent(getWorkTime(10, 15), () => saveReports(demo));
  demo.timeline.addEvent(new Date(), () => requestArchive(demo));
}
