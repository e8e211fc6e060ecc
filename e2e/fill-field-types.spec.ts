import { createPublishedForm } from "~/dev/api-records";
import {
  createEquipment,
  getSubmission,
  listSubmissions,
  type FormInput,
} from "~/lib/api/generated";

import { chooseFile } from "./support/files";
import { addSignature, drawStroke, openForm, submitForm, takePhoto } from "./support/fill";
import { expect, findText, pressButton, test } from "./support/fixtures";

const MEDIA_ID = expect.stringMatching(/^[0-9a-f-]{36}$/);
const EVERY_TYPE: FormInput = {
  title: "Forklift check",
  fields: [
    { key: "checks", type: "page", label: "Walk-around" },
    { key: "intro", type: "instruction", label: "Park on level ground first." },
    {
      key: "hoses",
      type: "choice",
      label: "Hoses",
      required: true,
      options: ["Pass", "Fail", "N/A"],
      flaggedOptions: ["Fail"],
      unscoredOptions: ["N/A"],
    },
    {
      key: "photos",
      type: "photo",
      label: "Defect",
      visibleWhen: { fieldKey: "hoses", operator: "equals", value: "Fail" },
    },
    { key: "hours", type: "number", label: "Hour meter", unit: "hours" },
    { key: "location", type: "gps", label: "Location" },
    { key: "details", type: "page", label: "Details" },
    { key: "truck", type: "recordLink", label: "Truck", linkEntity: "equipment" },
    { key: "start", type: "date", dateMode: "time", label: "Shift start" },
    { key: "seen", type: "date", dateMode: "dateTime", label: "Seen" },
    {
      key: "gear",
      type: "choice",
      multiple: true,
      label: "Gear",
      options: ["Hat", "Boots", "Vest"],
    },
    { key: "parked", type: "checkbox", label: "Parked" },
    { key: "evidence", type: "page", label: "Evidence" },
    { key: "clip", type: "video", label: "Mast" },
    { key: "permit", type: "file", label: "Permit" },
    {
      key: "crew",
      type: "group",
      label: "Crew",
      fields: [
        { key: "name", type: "text", label: "Name" },
        { key: "signed", type: "signature", label: "Signature" },
      ],
    },
  ],
};

test("acceptance 4: with location denied, a GPS field shows a prompt and the draft saves", async ({
  admin,
  employee,
  openApp,
}) => {
  await createPublishedForm(admin, {
    title: "Gate check",
    fields: [{ key: "location", type: "gps", label: "Location" }],
  });
  // The context is granted the camera and the microphone only, which denies everything else.
  const page = await openApp(employee);
  await openForm(page, "Gate check");

  await pressButton(page, "Record location: Location");

  await expect(findText(page, "Crewmark isn't allowed to use your location.")).toBeVisible();
  await expect(findText(page, /^Open this site's settings/)).toBeVisible();
  await pressButton(page, "Save draft");
  await expect(findText(page, "Draft saved")).toBeVisible();
  await page.goto("/forms?tab=submissions");
  await expect(page.getByRole("button", { name: /Gate check.*Draft/ })).toBeVisible();
});

test("every field type is filled in, accepted and shown", async ({
  admin,
  employee,
  siteId,
  openApp,
}) => {
  const { client } = admin;
  await createPublishedForm(admin, EVERY_TYPE);
  const truck = (await createEquipment({ client, body: { siteId, name: "FL-07" } })).data;
  const page = await openApp(employee);
  await page.context().grantPermissions(["camera", "geolocation"]);
  await page.context().setGeolocation({ latitude: 53.48, longitude: -2.25, accuracy: 8 });
  await openForm(page, "Forklift check");

  await page.getByRole("radio", { name: "Fail" }).click();
  await takePhoto(page, "Defect");
  await pressButton(page, "Photo 1");
  await pressButton(page, "Draw on photo");
  await drawStroke(page, "Drawing area");
  await pressButton(page, "Save");
  await expect(page.getByRole("img", { name: "Drawing area" })).toBeHidden();
  await page.getByRole("dialog").getByRole("button", { name: "Close" }).click();
  await page.getByLabel("Hour meter").fill("4182.5");
  await pressButton(page, "Record location: Location");
  await findText(page, "Location recorded").waitFor();
  await pressButton(page, "Next");
  await pressButton(page, /^Truck/);
  await page.getByRole("dialog").getByText("FL-07").click();
  await page.getByRole("textbox", { name: "Shift start" }).fill("730");
  await pressButton(page, "Use the current time: Seen");
  for (const name of ["Hat", "Vest", "Parked"]) await page.getByRole("checkbox", { name }).click();
  await pressButton(page, "Next");
  await chooseFile(page, "Add a video: Mast", "e2e/files/two-seconds.webm");
  await chooseFile(page, "Attach a file: Permit", "e2e/files/permit.png");
  await pressButton(page, "Add an entry: Crew");
  await page.getByLabel("Name").fill("Ana Silva");
  await addSignature(page, "Signature");
  await submitForm(page);

  await page.getByRole("button", { name: /Forklift check.*Submitted/ }).click();
  const [{ id }] = (await listSubmissions({ client })).data.items;
  expect((await getSubmission({ client, path: { id } })).data.answers).toEqual({
    hoses: "Fail",
    photos: [MEDIA_ID],
    hours: 4182.5,
    location: { lat: 53.48, lng: -2.25, accuracyM: 8, at: expect.any(String) },
    truck: truck.id,
    start: "07:30",
    seen: expect.stringMatching(/^\d{4}-\d\d-\d\dT\d\d:\d\d$/),
    gear: ["Hat", "Vest"],
    parked: true,
    clip: MEDIA_ID,
    permit: MEDIA_ID,
    crew: [{ name: "Ana Silva", signed: MEDIA_ID }],
  });
  await expect(page.locator('img[alt="Signature"]').last()).toHaveJSProperty("naturalWidth", 900);
  await pressButton(page, /Tap to play/);
  await expect(page.locator("video")).toHaveJSProperty("duration", 2);
});
