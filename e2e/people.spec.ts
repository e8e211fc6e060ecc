import type { Page } from "@playwright/test";

import { createPublishedForm, submitAnswers } from "~/dev/api-records";
import type { ApiUser } from "~/dev/api-users";
import { createCertificatePdf } from "~/dev/demo/certificate-pdf";
import {
  approveSubmission,
  createCompany,
  createEmployee,
  createTrainingRecord,
  type CompanyKind,
} from "~/lib/api/generated";

import { chooseFile } from "./support/files";
import { addSignature } from "./support/fill";
import { createMember, expect, findText, pressButton, test } from "./support/fixtures";

const DAY_MS = 86_400_000;

/** The fixtures' organisation is in UTC. */
function getDay(offset: number) {
  return new Date(Date.now() + offset * DAY_MS).toISOString().slice(0, 10);
}

async function createCompanyUser(admin: ApiUser, kind: CompanyKind, siteId: string) {
  const body = { kind, name: "Apex", siteIds: [siteId] };
  const company = (await createCompany({ client: admin.client, body })).data;
  return createMember(admin, { name: "Tom Berg", role: kind, companyId: company.id });
}

async function chooseExpiry(page: Page, date: string) {
  await pressButton(page, "Expires on: Choose a date");
  if (date.slice(0, 7) !== getDay(0).slice(0, 7)) await page.getByTestId("btn-next").click();
  await pressButton(page, String(Number(date.slice(8))));
}

test.use({ timezoneId: "UTC" });

test("acceptance 6: training that expires in 20 days shows on the badge and on Home", async ({
  admin,
  supervisor,
  siteId,
  openApp,
}) => {
  await createEmployee({ client: admin.client, body: { name: "Lee Tran", siteId } });
  const page = await openApp(supervisor);
  await page.getByRole("link", { name: /^Roster/ }).click();
  await pressButton(page, /Lee Tran.*OK/);
  await pressButton(page, "Add training");
  await page.getByRole("textbox", { name: "Course" }).fill("Forklift licence");
  await chooseExpiry(page, getDay(20));

  await pressButton(page, "Save");

  await expect(page.getByRole("dialog")).toHaveCount(0);
  await pressButton(page, "Back");
  await expect(page.getByRole("button", { name: /Lee Tran.*Expiring/ })).toBeVisible();
  await pressButton(page, "Back");
  await expect(page.getByRole("heading", { name: "Expiring certifications" })).toBeVisible();
  await expect(page.getByRole("button", { name: /Lee Tran.*Expires in 20 days/ })).toBeVisible();
});

test("a vendor renews an expired certificate, and the supervisor sees it", async ({
  admin,
  supervisor,
  siteId,
  openApp,
}) => {
  const vendor = await createCompanyUser(admin, "vendor", siteId);
  const { companyId } = vendor.user;
  const dates = { completedOn: getDay(-368), expiresOn: getDay(-3) };
  const body = { companyId, courseName: "Liability insurance", ...dates };
  await createTrainingRecord({ client: admin.client, body });
  const page = await openApp(vendor);
  await pressButton(page, /Liability insurance.*Expired/);
  await page.getByRole("heading", { name: "Latest" }).waitFor();
  await pressButton(page, /Liability insurance.*Expired/);
  await pressButton(page, "Renew");
  await pressButton(page, "1 year");
  const buffer = Buffer.from(createCertificatePdf("Liability insurance", []));
  await chooseFile(page, "Choose a file", {
    name: "policy.pdf",
    mimeType: "application/pdf",
    buffer,
  });
  await findText(page, "policy.pdf").waitFor();

  await pressButton(page, "Save");

  await expect(page.getByRole("button", { name: /Liability insurance.*Valid/ })).toBeVisible();
  const supervisorPage = await openApp(supervisor, "wide");
  await supervisorPage.goto(`/companies/${companyId}`);
  await pressButton(supervisorPage, /Liability insurance.*Valid/);
  await expect(supervisorPage.getByRole("button", { name: "View certificate" })).toBeVisible();
});

test("a client signs off approved work from Home", async ({ admin, employee, siteId, openApp }) => {
  const client = await createCompanyUser(admin, "client", siteId);
  const form = await createPublishedForm(admin, {
    title: "Handover",
    clientSignoff: true,
    fields: [{ key: "notes", type: "text", label: "Notes" }],
  });
  const { id } = await submitAnswers(employee, form, { siteId, answers: { notes: "Complete" } });
  await approveSubmission({ client: admin.client, path: { id }, body: { revision: 1 } });
  const page = await openApp(client);
  await page
    .getByRole("button", { name: /Handover.*Approved/ })
    .first()
    .click();

  await pressButton(page, "Sign off");
  await addSignature(page, "Your signature");
  await page.getByRole("dialog").getByRole("button", { name: "Sign off" }).click();

  await findText(page, "Submission signed off").waitFor();
  await page.goto("/");
  await expect(page.getByRole("button", { name: /Handover.*Signed off/ })).toBeVisible();
  await expect(findText(page, "1 to sign off")).toBeHidden();
});
