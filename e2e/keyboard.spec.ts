import type { Locator, Page } from "@playwright/test";

import { createPublishedForm } from "~/dev/api-records";

import { expect, PASSWORD, test } from "./support/fixtures";

const MAX_TAB_COUNT = 60;

/** Presses Tab until `target` has the focus. */
async function moveFocus(target: Locator) {
  await target.waitFor();
  for (let tabCount = 0; tabCount < MAX_TAB_COUNT; tabCount++) {
    if (await target.evaluate((element) => element === document.activeElement)) return;
    await target.page().keyboard.press("Tab");
  }
  throw new Error(`${target} has no focus after ${MAX_TAB_COUNT} presses of Tab`);
}

async function pressKeyOn(target: Locator, key = "Enter") {
  await moveFocus(target);
  await target.page().keyboard.press(key);
}

async function enterText(target: Locator, text: string) {
  await moveFocus(target);
  await target.page().keyboard.type(text);
}

const findButton = (page: Page, name: string | RegExp) =>
  page.getByRole("button", { name, exact: true });

test("an employee signs in, fills in a form and submits it by keyboard alone", async ({
  admin,
  employee,
  openApp,
}) => {
  await createPublishedForm(admin, {
    title: "Gate check",
    fields: [
      { key: "notes", type: "text", label: "Notes", required: true },
      { key: "date", type: "date", label: "Date", required: true },
      { key: "lock", type: "choice", label: "Lock", options: ["Pass", "Fail"], required: true },
      { key: "closed", type: "checkbox", label: "Gate closed", required: true },
    ],
  });
  const page = await openApp(null, "wide");

  await enterText(page.getByRole("textbox", { name: "Email" }), employee.user.email);
  await enterText(page.getByLabel("Password", { exact: true }), PASSWORD);
  await page.keyboard.press("Enter");
  await pressKeyOn(page.getByRole("link", { name: "Forms", exact: true }));
  await pressKeyOn(findButton(page, /^Gate check/));
  await enterText(page.getByLabel("Notes"), "Hinge is loose");
  await pressKeyOn(findButton(page, "Date: Choose a date"));
  await pressKeyOn(findButton(page, "Today"));
  await pressKeyOn(page.getByRole("radio", { name: "Pass" }), "Space");
  await pressKeyOn(page.getByRole("checkbox", { name: "Gate closed" }), "Space");
  await pressKeyOn(findButton(page, "Check answers"));
  await pressKeyOn(findButton(page, "Submit"));

  await expect(findButton(page, /Gate check.*Submitted/)).toBeVisible();
});

test("Escape closes a sheet and returns the focus to its button", async ({ admin, openApp }) => {
  const page = await openApp(admin, "wide");
  await page.goto("/builder");
  await pressKeyOn(findButton(page, "New form"));
  await page.getByRole("dialog").waitFor();

  await page.keyboard.press("Escape");

  await expect(findButton(page, "New form")).toBeFocused();
});

test("a sheet takes the focus, and Tab wraps around inside it", async ({ admin, openApp }) => {
  const page = await openApp(admin, "wide");
  await pressKeyOn(page.getByRole("link", { name: "Sign out" }));
  await expect(findButton(page, "Close")).toBeFocused();
  await moveFocus(findButton(page, "Sign out"));

  await page.keyboard.press("Tab");

  await expect(findButton(page, "Close")).toBeFocused();
});

test("the focused control has a visible outline", async ({ openApp }) => {
  const button = findButton(await openApp(null, "wide"), "Sign in");

  await moveFocus(button);

  await expect(button).toHaveCSS("outline", "rgb(0, 34, 124) solid 2px");
});
