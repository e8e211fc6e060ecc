import type { Page } from "@playwright/test";

import { uploadBytes } from "~/dev/api-records";
import type { ApiUser } from "~/dev/api-users";
import { createProcedurePdf } from "~/dev/procedure-pdf";
import {
  acknowledgeDocument,
  createDocument,
  listDocumentVersions,
  publishDocumentVersion,
} from "~/lib/api/generated";

import { chooseFile } from "./support/files";
import { expect, findText, pressButton, test as baseTest } from "./support/fixtures";

const TITLE = "Working at height";

function createPdf(version: number) {
  return Buffer.from(createProcedurePdf(TITLE, version, ["Clip on."]));
}

function uploadPdf(admin: ApiUser, version: number) {
  return uploadBytes(admin, "document", createPdf(version));
}

function choosePdf(page: Page, name: string, buffer: Buffer) {
  return chooseFile(page, "Choose a file", { name, mimeType: "application/pdf", buffer });
}

function findAcknowledgeButton(page: Page) {
  return page.getByRole("button", { name: "Acknowledge", exact: true });
}

const test = baseTest.extend<{ documentId: string }>({
  documentId: async ({ admin }, provide) => {
    const body = { title: TITLE, requiresAck: true, mediaId: await uploadPdf(admin, 1) };
    await provide((await createDocument({ client: admin.client, body })).data.id);
  },
});

test("acceptance 7: a new version asks for acknowledgement again", async ({
  admin,
  employee,
  documentId,
  openApp,
}) => {
  const phone = await openApp(employee);
  await pressButton(phone, /1 document to acknowledge/);
  await findAcknowledgeButton(phone).click();
  await expect(findText(phone, /^You acknowledged version 1/)).toBeVisible();
  const office = await openApp(admin, "wide");
  await office.goto(`/documents/${documentId}`);

  await pressButton(office, /Publish new version/);
  await choosePdf(office, "height.pdf", createPdf(2));
  await office.getByLabel("What changed").fill("Tools must be tethered");
  await pressButton(office, "Publish");

  await expect(findText(phone, "I have read and understood version 2.")).toBeVisible();
  await expect(findAcknowledgeButton(phone)).toBeEnabled();
});

test("an offline acknowledgement of version 1 does not count for version 2", async ({
  admin,
  employee,
  documentId,
  openApp,
}) => {
  const { client } = admin;
  const path = { id: documentId };
  const phone = await openApp(employee);
  await phone.goto("/documents");
  await expect(phone.getByRole("img", { name: "Saved offline" })).toBeVisible();
  await phone.context().setOffline(true);
  await pressButton(phone, /Working at height.*Version 1/);
  await findAcknowledgeButton(phone).click();
  await expect(findText(phone, /^Your acknowledgement is saved on this device/)).toBeVisible();
  await publishDocumentVersion({ client, path, body: { mediaId: await uploadPdf(admin, 2) } });

  await phone.context().setOffline(false);

  await expect
    .poll(async () => (await listDocumentVersions({ client, path })).data.items)
    .toMatchObject([
      { version: 2, acknowledgementCount: 0 },
      { version: 1, acknowledgementCount: 1 },
    ]);
  await expect(findText(phone, "I have read and understood version 2.")).toBeVisible();
});

test("an admin adds a document after a wrong file is refused", async ({ admin, openApp }) => {
  const page = await openApp(admin, "wide");
  await page.goto("/documents");
  await page.getByRole("button", { name: "Add a document" }).first().click();
  await choosePdf(page, "notes.pdf", Buffer.from("<html>Not a PDF</html>"));
  await expect(findText(page, "This file isn't a PDF, JPEG or PNG.")).toBeVisible();

  await choosePdf(page, "Lifting plan.pdf", createPdf(1));
  await page.getByRole("textbox", { name: "Folder" }).fill("Plans");
  await pressButton(page, "Publish");

  await pressButton(page, /Plans.*1 document/);
  await expect(findText(page, "Lifting plan")).toBeVisible();
});

test("a supervisor reminds those who have not acknowledged", async ({
  supervisor,
  employee,
  documentId,
  openApp,
}) => {
  const body = { documentId, documentVersion: 1 };
  await acknowledgeDocument({ client: supervisor.client, body });
  const page = await openApp(supervisor);
  await page.goto(`/documents/${documentId}/audience`);
  await expect(findText(page, employee.user.name)).toBeVisible();

  await pressButton(page, "Send reminder");

  await expect(findText(page, "Reminder sent to 1 person")).toBeVisible();
});
