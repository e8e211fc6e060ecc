/** Every screen of the app, for the screenshots and the accessibility tests. */
import * as api from "~/lib/api/generated";

import {
  buildDocumentPath,
  buildFillPath,
  buildRecordPath,
  BUILDER_PATH,
  FLAGGED_SUBMISSION_PATH,
  SIGN_OFF_PATH,
} from "./demo-paths";
import type { DemoUserName, ScreenRoute } from "./screen-browser";
import { answerSiteWalk, queueSiteWalks, SITE_WALK_PATH } from "./site-walk";
import { clickButton, selectTab } from "./steps";

const DRAWER: ScreenRoute = {
  name: "drawer",
  path: "/forms",
  openView: clickButton("Menu"),
  isPhoneOnly: true,
};

export const SCREEN_ROUTES: Partial<Record<DemoUserName | "visitor", ScreenRoute[]>> = {
  visitor: [
    { name: "sign-in", path: "/sign-in", formButtons: ["Sign in"] },
    { name: "register", path: "/register", formButtons: [/^Create/] },
    { name: "join", path: "/join" },
    { name: "forgot-password", path: "/forgot-password" },
    { name: "reset-password", path: "/reset-password?code=ABCD-EFGH" },
    { name: "unknown-path", path: "/unknown/path" },
  ],
  employee: [
    { name: "home", path: "/" },
    DRAWER,
    { name: "forms", path: "/forms", hasSearch: true },
    {
      name: "fill",
      path: buildFillPath("Forklift"),
      formButtons: ["Next", "Next", "Next", "Check answers", "Submit"],
    },
    { name: "submissions", path: "/forms?tab=submissions", hasSearch: true },
    { name: "documents", path: "/documents", hasSearch: true },
    { name: "document", path: buildDocumentPath() },
    { name: "certifications", path: "/certifications" },
    { name: "news", path: "/news" },
    { name: "news-post", path: buildRecordPath("/news/:id", api.listNews) },
    { name: "notifications", path: "/notifications" },
    { name: "sync", path: "/sync" },
    { name: "admin-route", path: "/team" },
    // These are last, because they leave unsent forms and a draft on the device.
    { name: "sync-unsent", path: "/sync", prepare: queueSiteWalks },
    { name: "answer-review", path: SITE_WALK_PATH, openView: answerSiteWalk },
  ],
  supervisor: [
    { name: "home", path: "/" },
    DRAWER,
    { name: "review-queue", path: "/forms?tab=review" },
    { name: "submission", path: FLAGGED_SUBMISSION_PATH, formButtons: ["Reject", "Reject"] },
    { name: "actions", path: "/actions", formButtons: ["Add an action", /^(Add|Save)/] },
    {
      name: "action",
      path: buildRecordPath("/actions/:id", api.listActions, (item) => item.isOverdue),
    },
    { name: "schedule-progress", path: "/schedules" },
    { name: "schedules", path: "/schedules", openView: selectTab("Schedules") },
    {
      name: "news-compose",
      path: "/news",
      openView: clickButton("Write a post"),
      formButtons: ["Post"],
    },
    { name: "roster", path: "/roster", hasSearch: true },
    { name: "employee", path: buildRecordPath("/roster/:id", api.listEmployees) },
    { name: "training-matrix", path: "/roster/matrix" },
    { name: "expiring-training", path: "/roster/expiring" },
    { name: "equipment", path: "/equipment", hasSearch: true },
    { name: "equipment-item", path: buildRecordPath("/equipment/:id", api.listEquipment) },
  ],
  admin: [
    { name: "home", path: "/" },
    DRAWER,
    { name: "form-library", path: "/builder", formButtons: ["New form", "Create"] },
    { name: "starter-forms", path: "/builder", openView: selectTab("Starter forms") },
    { name: "builder", path: BUILDER_PATH },
    {
      name: "builder-field",
      path: BUILDER_PATH,
      openView: (page) =>
        page
          .getByRole("button", { name: /^Hydraulic hoses/ })
          .first()
          .click(),
    },
    { name: "builder-settings", path: BUILDER_PATH, openView: selectTab("Settings") },
    { name: "builder-schedule", path: BUILDER_PATH, openView: selectTab("Schedule") },
    { name: "builder-versions", path: BUILDER_PATH, openView: selectTab("Versions") },
    { name: "reports", path: "/reports" },
    { name: "saved-reports", path: "/reports?tab=saved" },
    { name: "new-report", path: "/reports", openView: clickButton("New report") },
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
    DRAWER,
    { name: "sign-off-queue", path: "/forms?tab=review" },
    { name: "submission", path: SIGN_OFF_PATH },
    { name: "sign-off", path: SIGN_OFF_PATH, openView: clickButton("Sign off") },
    { name: "reports", path: "/reports" },
  ],
  vendor: [
    { name: "home", path: "/" },
    DRAWER,
    { name: "certifications", path: "/certifications" },
  ],
};
