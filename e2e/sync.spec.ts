import { randomBytes } from "node:crypto";

import { createPublishedForm } from "~/dev/api-records";
import { getMedia, getSubmission, listSubmissions } from "~/lib/api/generated";

import { chooseFile } from "./support/files";
import { openForm, submitForm } from "./support/fill";
import { expect, findText, test } from "./support/fixtures";

const MEBIBYTE = 1024 * 1024;

test("a large file resumes from the server's byte count after a reload", async ({
  admin,
  employee,
  openApp,
}) => {
  const { client } = admin;
  const buffer = Buffer.concat([Buffer.from("%PDF-1.7\n"), randomBytes(4 * MEBIBYTE)]);
  await createPublishedForm(admin, {
    title: "Lift plan",
    fields: [{ key: "plan", type: "file", label: "Plan" }],
  });
  const page = await openApp(employee);
  const partIndexes: number[] = [];
  await page.route(/offset=\d+$/, async (route) => {
    partIndexes.push(Number(route.request().url().split("offset=")[1]) / MEBIBYTE);
    // The third part hangs until the reload.
    if (partIndexes.length !== 3) await route.continue();
  });
  await openForm(page, "Lift plan");
  await chooseFile(page, /: Plan$/, { name: "plan.pdf", mimeType: "application/pdf", buffer });
  await page.getByRole("button", { name: /^Remove/ }).waitFor();
  await submitForm(page);
  await expect.poll(() => partIndexes).toHaveLength(3);

  await page.goto("/sync");

  await expect.poll(() => partIndexes).toEqual([0, 1, 2, 2, 3, 4]);
  await expect(findText(page, "Everything is sent")).toBeVisible();
  const [submission] = (await listSubmissions({ client })).data.items;
  const { answers } = (await getSubmission({ client, path: { id: submission!.id } })).data;
  const stored = await getMedia({
    client,
    path: { id: String(answers.plan) },
    responseType: "arraybuffer",
  });
  expect(buffer.equals(stored.data as unknown as Buffer)).toBe(true);
});
