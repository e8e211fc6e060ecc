import type { Page } from "@playwright/test";

import { pressButton } from "./fixtures";

/** From Home on a phone. */
export async function openForm(page: Page, title: string) {
  await page.getByRole("link", { name: /^Forms/ }).click();
  await page.getByRole("button", { name: title }).click();
}

export async function takePhoto(page: Page, label: string) {
  await pressButton(page, `Add a photo: ${label}`);
  await pressButton(page, "Take photo");
  await pressButton(page, "Done");
  await page.getByRole("button", { name: "Photo 1", exact: true }).waitFor();
}

/** From the last page of a form. */
export async function submitForm(page: Page) {
  await pressButton(page, "Check answers");
  await pressButton(page, "Submit");
}
