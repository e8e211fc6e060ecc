import { expect, pressButton, test } from "./support/fixtures";

test("a sheet scrolls to its first invalid field", async ({ supervisor, openApp }) => {
  const page = await openApp(supervisor);
  await page.setViewportSize({ width: 320, height: 360 });
  await page.goto("/actions");
  await page.getByRole("button", { name: "Add an action" }).last().click();
  await page.getByLabel("What needs doing").fill("Refit the guard rail");
  await expect(page.getByRole("button", { name: /^Assigned to/ })).not.toBeInViewport({ ratio: 1 });

  await pressButton(page, "Save");

  await expect(page.getByRole("dialog").getByRole("alert")).toBeInViewport({ ratio: 1 });
});
