import { createInvite } from "~/lib/api/generated";

import { expect, findText, generateEmail, PASSWORD, pressButton, test } from "./support/fixtures";
import { API_URL } from "./support/stack";

test("registering opens Home with the set-up steps", async ({ openApp }) => {
  const page = await openApp(null);
  await pressButton(page, "Set up your organisation");
  await page.getByRole("textbox", { name: "Organisation" }).fill("Northgate");
  await page.getByRole("textbox", { name: "Your name" }).fill("Alex Kim");
  await page.getByRole("textbox", { name: "Email" }).fill(generateEmail());
  await page.getByRole("textbox", { name: "Password" }).fill(PASSWORD);

  await pressButton(page, "Create organisation");

  await expect(findText(page, "Get set up")).toBeVisible();
});

test("an invited employee joins through the link", async ({ admin, siteId: _siteId, openApp }) => {
  const adminPage = await openApp(admin, "wide");
  await adminPage.goto("/team");
  await pressButton(adminPage, "Invite someone");
  await adminPage.getByRole("textbox", { name: "Name" }).fill("Lee Tran");
  await adminPage.getByRole("textbox", { name: "Email" }).fill(generateEmail());
  await pressButton(adminPage, "Sites: Choose");
  await adminPage.getByRole("checkbox", { name: "Riverside Tower" }).click();
  await pressButton(adminPage, "Done");
  await pressButton(adminPage, "Send invite");
  const page = await openApp(null);

  await page.goto(await findText(adminPage, /\/join\?code=/).innerText());
  await page.getByLabel("Choose a password").fill(PASSWORD);
  await pressButton(page, "Join");

  await expect(page.getByRole("heading", { name: /, Lee$/ })).toBeVisible();
});

test("a reload keeps the session and the screen", async ({ employee, openApp }) => {
  const page = await openApp(employee);

  await page.goto("/forms?tab=submissions");

  await expect(findText(page, "No submissions yet")).toBeVisible();
});

test("sign-in offers Retry when the server is unreachable", async ({ admin, openApp }) => {
  const page = await openApp(null);
  await page.route(`${API_URL}/**`, (route) => route.abort());
  await page.getByLabel("Email").fill(admin.user.email);
  await page.getByLabel("Password", { exact: true }).fill(PASSWORD);
  await pressButton(page, "Sign in");
  await expect(page.getByRole("alert")).toContainText("Can't reach Crewmark");
  await page.unrouteAll();

  await pressButton(page, "Retry");

  await expect(page.getByRole("heading", { name: /, Alex$/ })).toBeVisible();
});

test("an invite link works while someone else is signed in", async ({
  admin,
  employee,
  siteId,
  openApp,
}) => {
  const body = {
    name: "Lee Tran",
    email: generateEmail(),
    role: "employee" as const,
    siteIds: [siteId],
  };
  const { code } = (await createInvite({ client: admin.client, body })).data;
  const page = await openApp(employee);

  await page.goto(`/join?code=${code}`);
  await pressButton(page, "Sign out and continue");
  await page.getByLabel("Choose a password", { exact: true }).fill(PASSWORD);
  await pressButton(page, "Join");

  await expect(page.getByRole("heading", { name: /^Good .*Lee$/ })).toBeVisible();
});
