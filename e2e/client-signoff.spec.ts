import { createPublishedForm, submitAnswers } from "~/dev/api-records";
import type { ApiUser } from "~/dev/api-users";
import { approveSubmission, createCompany, createSite } from "~/lib/api/generated";

import { createMember, expect, findText, pressButton, test as baseTest } from "./support/fixtures";

const test = baseTest.extend<{ clientUser: ApiUser }>({
  clientUser: async ({ admin, siteId }, provide) => {
    const body = { kind: "client" as const, name: "Meridian Homes", siteIds: [siteId] };
    const companyId = (await createCompany({ client: admin.client, body })).data.id;
    await provide(await createMember(admin, { name: "Priya Shah", role: "client", companyId }));
  },
});

async function createSubmission(admin: ApiUser, title: string, siteId: string, isApproved = true) {
  const form = await createPublishedForm(admin, {
    title,
    clientSignoff: true,
    fields: [{ key: "notes", type: "text", label: "Notes" }],
  });
  const { id } = await submitAnswers(admin, form, { siteId, answers: { notes: "Fine" } });
  if (isApproved) {
    await approveSubmission({ client: admin.client, path: { id }, body: { revision: 1 } });
  }
}

test("acceptance 9: a client sees approved submissions of their own site only, and no drafts", async ({
  admin,
  siteId,
  clientUser,
  openApp,
}) => {
  const otherSite = (await createSite({ client: admin.client, body: { name: "Harbour" } })).data;
  await createSubmission(admin, "Approved check", siteId);
  await createSubmission(admin, "Unreviewed check", siteId, false);
  await createSubmission(admin, "Harbour check", otherSite.id);
  const page = await openApp(clientUser);

  await page.getByRole("link", { name: /^Forms/ }).click();

  await expect(findText(page, /^\w+ check$/)).toHaveText(["Approved check"]);
  await expect(page.getByRole("tab")).toHaveText(["Submissions", "To sign off"]);
  await expect(findText(page, "Drafts")).toHaveCount(0);
});

test("a client signs off from Home", async ({ admin, siteId, clientUser, openApp }) => {
  await createSubmission(admin, "Pour check", siteId);
  const page = await openApp(clientUser);
  await pressButton(page, /1 to sign off/);
  await pressButton(page, /Pour check/);
  await pressButton(page, "Sign off");
  await pressButton(page, "Sign: Your signature");
  const area = page.getByLabel("Signature area");
  await area.dragTo(area, {
    sourcePosition: { x: 40, y: 120 },
    targetPosition: { x: 240, y: 60 },
    steps: 10,
  });
  await pressButton(page, "Save signature");
  await page.getByRole("button", { name: "Sign again" }).waitFor();

  await page.getByRole("dialog").getByRole("button", { name: "Sign off" }).click();

  await expect(findText(page, "Nothing to sign off")).toBeVisible();
});
