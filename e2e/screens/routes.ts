/** Every screen of the app, for the screenshots and the accessibility tests. */
import type { Page } from "@playwright/test";
import { randomUUID } from "node:crypto";

import type { DEMO_USERS } from "~/dev/demo/logins";
import * as api from "~/lib/api/generated";
import type { Client } from "~/lib/api/generated/client";

import { pressButton } from "../support/fixtures";

export type DemoUserName = keyof typeof DEMO_USERS;

export interface ScreenRoute {
  name: string;
  /** A function resolves the path of a demo record, through the user's API client. */
  path: string | ((client: Client) => Promise<string>);
  /** Reaches a view that has no path of its own. */
  openView?: (page: Page) => Promise<void>;
  /** The buttons that open the screen's form, if it is in a sheet, and submit it empty. */
  formButtons?: (string | RegExp)[];
  hasSearch?: boolean;
}

type ListOperation<Item> = (options: { client: Client }) => Promise<{ data: { items: Item[] } }>;

async function findItem<Item>(
  client: Client,
  listItems: ListOperation<Item>,
  isMatch: (item: Item) => boolean = () => true,
): Promise<Item> {
  const item = (await listItems({ client })).data.items.find(isMatch);
  if (!item) throw new Error(`the demo has no item that matches ${isMatch}`);
  return item;
}

/** Replaces `:id` in `pattern` with the id of the first matching item. */
function buildRecordPath<Item extends { id: string }>(
  pattern: string,
  listItems: ListOperation<Item>,
  isMatch?: (item: Item) => boolean,
) {
  return async (client: Client) =>
    pattern.replace(":id", (await findItem(client, listItems, isMatch)).id);
}

const isForklift = ({ title }: { title: string }) => title.startsWith("Forklift");
const selectTab = (name: string | RegExp) => (page: Page) =>
  page.getByRole("tab", { name }).click();

async function buildFillPath(client: Client) {
  const form = await findItem(client, api.listForms, isForklift);
  const site = await findItem(client, api.listSites);
  return `/fill/${randomUUID()}?formId=${form.id}&siteId=${site.id}`;
}

const flaggedSubmissionPath = buildRecordPath(
  "/submissions/:id",
  api.listSubmissions,
  ({ status, flagCount }) => status === "submitted" && flagCount > 0,
);
const builderPath = buildRecordPath("/builder/:id", api.listFormSummaries, isForklift);
const buildDocumentPath = (suffix: string) =>
  buildRecordPath(`/documents/:id${suffix}`, api.listDocuments, (item) => item.requiresAck);

export const SCREEN_ROUTES: Partial<Record<DemoUserName | "visitor", ScreenRoute[]>> = {
  visitor: [
    { name: "sign-in", path: "/sign-in", formButtons: ["Sign in"] },
    { name: "register", path: "/register", formButtons: [/^Create/] },
    { name: "join", path: "/join" },
    { name: "forgot-password", path: "/forgot-password" },
    { name: "reset-password", path: "/reset-password" },
    { name: "unknown-path", path: "/unknown/path" },
  ],
  employee: [
    { name: "home", path: "/" },
    { name: "forms", path: "/forms", hasSearch: true },
    {
      name: "fill",
      path: buildFillPath,
      formButtons: ["Next", "Next", "Next", "Check answers", "Submit"],
    },
    { name: "submissions", path: "/forms?tab=submissions", hasSearch: true },
    { name: "documents", path: "/documents", hasSearch: true },
    { name: "document", path: buildDocumentPath("") },
    { name: "certifications", path: "/certifications" },
    { name: "news", path: "/news" },
    { name: "news-post", path: buildRecordPath("/news/:id", api.listNews) },
    { name: "notifications", path: "/notifications" },
    { name: "sync", path: "/sync" },
    { name: "admin-route", path: "/team" },
  ],
  supervisor: [
    { name: "home", path: "/" },
    { name: "review-queue", path: "/forms?tab=review" },
    { name: "submission", path: flaggedSubmissionPath, formButtons: ["Reject", "Reject"] },
    { name: "actions", path: "/actions", formButtons: ["Add an action", /^(Add|Save)/] },
    {
      name: "action",
      path: buildRecordPath("/actions/:id", api.listActions, (item) => item.isOverdue),
    },
    { name: "schedule-progress", path: "/schedules" },
    { name: "schedules", path: "/schedules", openView: selectTab("Schedules") },
    { name: "roster", path: "/roster", hasSearch: true },
    { name: "employee", path: buildRecordPath("/roster/:id", api.listEmployees) },
    { name: "training-matrix", path: "/roster/matrix" },
    { name: "expiring-training", path: "/roster/expiring" },
    { name: "equipment", path: "/equipment", hasSearch: true },
    { name: "equipment-item", path: buildRecordPath("/equipment/:id", api.listEquipment) },
  ],
  admin: [
    { name: "home", path: "/" },
    { name: "form-library", path: "/builder", formButtons: ["New form", "Create"] },
    { name: "starter-forms", path: "/builder", openView: selectTab(/^Starter/) },
    { name: "builder", path: builderPath },
    {
      name: "builder-field",
      path: builderPath,
      openView: (page) =>
        page
          .getByRole("button", { name: /^Hydraulic hoses/ })
          .first()
          .click(),
    },
    { name: "builder-settings", path: builderPath, openView: selectTab("Settings") },
    { name: "reports", path: "/reports" },
    { name: "new-report", path: "/reports", openView: (page) => pressButton(page, "New report") },
    {
      name: "report",
      path: buildRecordPath("/reports/:id", api.listReports, ({ name }) => /^Forklift/.test(name)),
    },
    { name: "unsaved-report", path: '/reports/new?query={"source":"actions"}' },
    { name: "archives", path: "/reports/archives" },
    { name: "document-audience", path: buildDocumentPath("/audience") },
    { name: "document-versions", path: buildDocumentPath("/versions") },
    { name: "job-requirements", path: "/roster/requirements" },
    { name: "companies", path: "/companies" },
    { name: "company", path: buildRecordPath("/companies/:id", api.listCompanies) },
    { name: "sites", path: "/sites", formButtons: ["Add a site", /^(Add|Save)/] },
    { name: "team", path: "/team", hasSearch: true },
    { name: "import", path: "/import?kind=employees" },
    { name: "integrations", path: "/integrations" },
    { name: "audit-log", path: "/audit", hasSearch: true },
    { name: "settings", path: "/settings" },
  ],
  client: [
    { name: "home", path: "/" },
    { name: "sign-off-queue", path: "/forms?tab=review" },
    { name: "reports", path: "/reports" },
  ],
  vendor: [
    { name: "home", path: "/" },
    { name: "certifications", path: "/certifications" },
  ],
};
