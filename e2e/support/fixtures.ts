import { test as baseTest, type BrowserContext, type Page } from "@playwright/test";
import { randomBytes } from "node:crypto";

import { addMember, registerAdmin, type ApiUser } from "~/dev/api-users";
import { createSite, type InviteInput } from "~/lib/api/generated";

import { API_URL } from "./stack";

export { expect } from "@playwright/test";

export const PASSWORD = "correct horse battery";
const VIEWPORTS = { phone: { width: 390, height: 844 }, wide: { width: 1440, height: 900 } };

type Viewport = keyof typeof VIEWPORTS;

export function generateEmail() {
  return `crew-${randomBytes(5).toString("hex")}@northgate.example`;
}

export function createMember(admin: ApiUser, invite: Omit<InviteInput, "email">) {
  return addMember(admin, { ...invite, email: generateEmail() }, PASSWORD);
}

export async function signIn(page: Page, email: string, password = PASSWORD) {
  await page.getByRole("textbox", { name: "Email" }).fill(email);
  await page.getByLabel("Password", { exact: true }).fill(password);
  await pressButton(page, "Sign in");
  await page.getByRole("heading", { name: /^Good / }).waitFor();
}

export function pressButton(page: Page, name: string | RegExp) {
  return page.getByRole("button", { name, exact: true }).click();
}

/** Screens lower in the stack stay in the DOM, hidden. */
export function findText(page: Page, text: string | RegExp) {
  return page.getByText(text, { exact: true }).filter({ visible: true });
}

interface Fixtures {
  /** The admin of a new, empty organisation. */
  admin: ApiUser;
  siteId: string;
  supervisor: ApiUser;
  employee: ApiUser;
  /** Opens the app in its own browser context, signed in when `member` is given. */
  openApp: (member: ApiUser | null, viewport?: Viewport) => Promise<Page>;
}

export const test = baseTest.extend<Fixtures>({
  // eslint-disable-next-line no-empty-pattern -- Playwright reads dependencies from the pattern
  admin: async ({}, provide) => {
    const body = { organisationName: "Northgate", timezone: "UTC", name: "Alex Kim" };
    await provide(
      await registerAdmin(API_URL, { ...body, email: generateEmail(), password: PASSWORD }),
    );
  },
  siteId: async ({ admin: { client } }, provide) => {
    await provide((await createSite({ client, body: { name: "Riverside Tower" } })).data.id);
  },
  supervisor: async ({ admin, siteId }, provide) => {
    await provide(
      await createMember(admin, { name: "Dana Reyes", role: "supervisor", siteIds: [siteId] }),
    );
  },
  employee: async ({ admin, siteId }, provide) => {
    await provide(
      await createMember(admin, { name: "Sam Okafor", role: "employee", siteIds: [siteId] }),
    );
  },
  openApp: async ({ browser }, provide) => {
    const contexts: BrowserContext[] = [];
    await provide(async (member, viewport = "phone") => {
      const context = await browser.newContext({
        viewport: VIEWPORTS[viewport],
        permissions: ["camera", "microphone"],
      });
      contexts.push(context);
      const page = await context.newPage();
      await page.goto("/");
      if (member) await signIn(page, member.user.email);
      return page;
    });
    await Promise.all(contexts.map((context) => context.close()));
  },
});
