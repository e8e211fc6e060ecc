import type { Page } from "@playwright/test";

import type { FakePushService } from "~/dev/push-fake";
import { createNewsPost, createSite } from "~/lib/api/generated";

import { createMember, expect, findText, pressButton, test } from "./support/fixtures";

function listPushTitles(page: Page) {
  return page.evaluate(() => {
    const { pushFake } = globalThis as unknown as { pushFake: FakePushService };
    return pushFake.sends.map((send) => send.title);
  });
}

test("acceptance 8: site news reaches that site only, in the feed and by push", async ({
  admin,
  supervisor,
  employee,
  openApp,
}) => {
  const { client } = admin;
  const siteB = (await createSite({ client, body: { name: "Harbour Yard" } })).data;
  const otherSiteMember = await createMember(admin, {
    name: "Lee",
    role: "employee",
    siteIds: [siteB.id],
  });
  const pages = await Promise.all([
    openApp(supervisor),
    openApp(employee),
    openApp(otherSiteMember),
  ]);
  const [authorPage, siteAPage, siteBPage] = pages;
  for (const page of pages) {
    await page.getByRole("link", { name: /^News/ }).click();
    await expect(findText(page, "No news yet")).toBeVisible();
  }

  await authorPage.getByRole("button", { name: "Write a post" }).last().click();
  await authorPage.getByRole("textbox", { name: "Title" }).fill("Gate 2 is closed");
  await authorPage.getByRole("textbox", { name: "Message" }).fill("Use gate 1 today.");
  await authorPage.getByRole("switch", { name: "Send a push notification" }).click();
  await pressButton(authorPage, "Post");

  await expect(findText(siteAPage, "Use gate 1 today.")).toBeVisible();
  await expect
    .poll(() => listPushTitles(siteAPage))
    .toEqual([expect.stringContaining("Gate 2 is closed")]);
  // Events arrive in order, so a later company post shows that Site B has had all of its own.
  const body = { scope: "company", title: "Payday", body: "It is Friday.", push: true } as const;
  await createNewsPost({ client, body });
  await expect(findText(siteBPage, "It is Friday.")).toBeVisible();
  await expect.poll(() => listPushTitles(siteBPage)).toEqual([expect.stringContaining("Payday")]);
  await expect(siteBPage.getByText("Gate 2 is closed")).toHaveCount(0);
});
