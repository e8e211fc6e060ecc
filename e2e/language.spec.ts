import { expect, test } from "@playwright/test";

test.use({ locale: "es-MX" });

test("the page starts in the browser's language", async ({ page }) => {
  await page.goto("/");

  await expect(page.getByRole("button", { name: "Iniciar sesión" })).toBeVisible();
  await expect(page.locator("html")).toHaveAttribute("lang", "es");
});

test("a chosen language survives a reload", async ({ page }) => {
  await page.goto("/");
  await page.getByRole("button", { name: "Idioma: Español" }).click();
  await page.getByRole("radio", { name: "English" }).click();

  await page.reload();

  await expect(page.getByRole("button", { name: "Sign in" })).toBeVisible();
  await expect(page.locator("html")).toHaveAttribute("lang", "en");
});
