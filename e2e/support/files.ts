import type { FileChooser, Page } from "@playwright/test";

import { pressButton } from "./fixtures";

/** Presses `buttonName` and answers the file dialog with a path or `{ name, mimeType, buffer }`. */
export async function chooseFile(
  page: Page,
  buttonName: string | RegExp,
  file: Parameters<FileChooser["setFiles"]>[0],
) {
  const chooser = page.waitForEvent("filechooser");
  await pressButton(page, buttonName);
  await (await chooser).setFiles(file);
}
