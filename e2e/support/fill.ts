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

export async function drawStroke(page: Page, areaLabel: string) {
  const area = page.getByRole("img", { name: areaLabel });
  await area.hover({ position: { x: 40, y: 90 } });
  await page.mouse.down();
  for (const [x, y] of [
    [90, 30],
    [130, 130],
    [190, 50],
    [260, 110],
  ] as const) {
    await area.hover({ position: { x, y } });
  }
  await page.mouse.up();
}

/** Opens the signature field `label`, signs and saves. */
export async function addSignature(page: Page, label: string) {
  await pressButton(page, `Sign: ${label}`);
  await drawStroke(page, "Signature area");
  await pressButton(page, "Save signature");
  await page.getByRole("img", { name: "Signature area" }).waitFor({ state: "detached" });
}
