import type { Page } from "@playwright/test";

import { createPublishedForm } from "~/dev/api-records";
import {
  createCompany,
  createDeviceEvents,
  createEmployee,
  createEquipment,
  createTrainingRecord,
  listSubmissions,
  setServiceStatus,
} from "~/lib/api/generated";

import { submitForm } from "./support/fill";
import { expect, findText, pressButton, test } from "./support/fixtures";
import { API_URL } from "./support/stack";

const WARNINGS = [
  /^Out of service since /,
  "Forklift licence expired 3 Jan 2024",
  "Insurance expired 1 Feb 2024",
];

function buildEvent(tagId: string) {
  return { source: "rfid", deviceId: "North gate", tagId, at: new Date().toISOString() } as const;
}

async function expectWarnings(page: Page) {
  for (const warning of WARNINGS) await expect(findText(page, warning)).toBeVisible();
}

test("acceptance 11: an event with a matching tag shows in the item's history", async ({
  admin,
  siteId,
  openApp,
  request,
}) => {
  const body = { siteId, name: "Toyota 8FG25", tagId: "04:A2:1B" };
  const item = (await createEquipment({ client: admin.client, body })).data;
  const page = await openApp(admin);
  await page.goto("/integrations");
  await page.getByRole("button", { name: "Create an API key" }).first().click();
  await page.getByRole("textbox", { name: "Name" }).fill("Gate readers");
  await pressButton(page, "Create");
  const secret = await findText(page, /^cmk_[0-9a-f]{48}$/).innerText();

  await request.post(`${API_URL}/device-events`, {
    headers: { Authorization: `Bearer ${secret}` },
    data: buildEvent("04a21b"),
  });

  await page.goto(`/equipment/${item.id}`);
  await expect(page.getByRole("button", { name: /North gate.*RFID/ })).toBeVisible();
});

test("assigning an unmatched tag attaches its earlier event", async ({
  admin,
  siteId,
  openApp,
}) => {
  const { client } = admin;
  const item = (await createEquipment({ client, body: { siteId, name: "Hoist" } })).data;
  await createDeviceEvents({ client, body: buildEvent("E200-77") });
  const page = await openApp(admin, "wide");
  await page.goto("/integrations");
  await page.getByRole("tab", { name: "Unmatched tags" }).click();
  await pressButton(page, /E200-77/);
  await pressButton(page, /^Assign to:/);
  await pressButton(page, /Hoist/);

  await pressButton(page, "Assign");

  await expect(findText(page, "No unmatched tags")).toBeVisible();
  await page.goto(`/equipment/${item.id}`);
  await expect(page.getByRole("button", { name: /North gate.*RFID/ })).toBeVisible();
});

test("the three warnings show offline, and again to the reviewer", async ({
  admin,
  supervisor,
  employee,
  siteId,
  openApp,
}) => {
  const { client } = admin;
  const form = await createPublishedForm(admin, {
    title: "Lift plan",
    fields: [
      { key: "machine", type: "recordLink", label: "Machine", linkEntity: "equipment" },
      {
        key: "operator",
        type: "recordLink",
        label: "Operator",
        linkEntity: "employee",
        requiredCourses: ["Forklift licence"],
      },
      { key: "vendor", type: "recordLink", label: "Vendor", linkEntity: "company" },
    ],
  });
  const item = await createEquipment({
    client,
    body: { siteId, name: "Toyota 8FG25", tagId: "04:A2:1B", inspectionFormId: form.id },
  });
  const path = { id: item.data.id };
  await setServiceStatus({ client, path, body: { outOfService: true, reason: "Leak" } });
  const operator = await createEmployee({ client, body: { siteId, name: "Lee Tran" } });
  const vendor = await createCompany({
    client,
    body: { kind: "vendor", name: "Apex Scaffolding", siteIds: [siteId] },
  });
  for (const record of [
    { employeeId: operator.data.id, courseName: "Forklift licence", expiresOn: "2024-01-03" },
    { companyId: vendor.data.id, courseName: "Insurance", expiresOn: "2024-02-01" },
  ]) {
    await createTrainingRecord({ client, body: { ...record, completedOn: "2021-01-01" } });
  }
  const phone = await openApp(employee);
  await phone.getByRole("button", { name: "Find equipment by tag" }).waitFor();
  await phone.waitForFunction(() =>
    ["employees", "companies"].every((name) =>
      performance
        .getEntriesByType("resource")
        .some((entry) => entry.name.endsWith(`links/${name}`)),
    ),
  );
  await phone.context().setOffline(true);

  await pressButton(phone, "Find equipment by tag");
  await phone.getByLabel("Tag or identifier").fill("04a21b");
  await pressButton(phone, "Find");
  await pressButton(phone, "Start inspection");
  await pressButton(phone, /^Operator:/);
  await pressButton(phone, /Lee Tran/);
  await pressButton(phone, /^Vendor:/);
  await pressButton(phone, /Apex Scaffolding/);

  await expectWarnings(phone);
  await submitForm(phone);
  await phone.context().setOffline(false);
  const listIds = async () => (await listSubmissions({ client })).data.items.map(({ id }) => id);
  await expect.poll(listIds).toHaveLength(1);
  await setServiceStatus({ client, path, body: { outOfService: false, reason: "New hose" } });
  const office = await openApp(supervisor, "wide");
  await office.goto(`/submissions/${(await listIds())[0]}`);
  await expectWarnings(office);
});
