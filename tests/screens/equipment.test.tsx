import { act, fireEvent, screen, waitFor } from "expo-router/testing-library";

import { buildItem, ITEM_ID } from "../support/equipment";
import { createPage, Reply } from "../support/fake-api";
import { cameraPermission, CameraView } from "../support/fake-camera";
import { buildForm, FORM_ID } from "../support/fill-form";
import {
  buildUser,
  createSignedInPhone,
  enterText,
  launchApp,
  pressButton,
  setOnline,
  SITE,
} from "../support/render-app";

const FIELDS = [
  { key: "machine", type: "recordLink", label: "Machine", linkEntity: "equipment" },
  {
    key: "operator",
    type: "recordLink",
    label: "Operator",
    linkEntity: "employee",
    requiredCourses: ["Forklift licence"],
  },
  { key: "vendor", type: "recordLink", label: "Vendor", linkEntity: "company" },
];
const OUT_OF_SERVICE = {
  outOfService: true,
  serviceReason: "Hydraulic leak",
  serviceChangedAt: "2024-03-05T12:00:00Z",
};
const OPERATOR = {
  id: "88888888-8888-4888-8888-888888888888",
  name: "Lee Tran",
  jobTitle: "Forklift operator",
  siteId: SITE.id,
  qualifications: [{ courseName: "Forklift licence", expiresOn: "2024-01-03" }],
};
const VENDOR = {
  id: "99999999-9999-4999-8999-999999999999",
  name: "Apex Scaffolding",
  kind: "vendor",
  qualifications: [{ courseName: "Insurance", expiresOn: "2024-02-01" }],
};

async function createPhone({ role = "employee", items = [buildItem()], fields = FIELDS } = {}) {
  const phone = await createSignedInPhone(buildUser({ role }));
  phone.api
    .setRoute("GET /forms", createPage([buildForm(fields)]))
    .setRoute("GET /record-links/equipment", { items })
    .setRoute("GET /record-links/employees", { items: [OPERATOR], courseKeys: ["forkliftlicence"] })
    .setRoute("GET /record-links/companies", { items: [VENDOR] })
    .setRoute(`GET /equipment/${ITEM_ID}`, items[0])
    .setRoute(`GET /equipment/${ITEM_ID}/history`, createPage([]))
    .setRoute(`GET /equipment/${ITEM_ID}/last-seen`, { event: null });
  return phone;
}

/** Opens only Home while online, then starts the app again with no network. */
async function restartOffline({ api, device }) {
  const firstRun = launchApp(device);
  await waitFor(
    () => {
      const cache = [...device.cache.values()].join();
      expect(["Toyota", "Lee Tran", "Apex"].filter((name) => !cache.includes(name))).toEqual([]);
    },
    { timeout: 10_000 },
  );
  firstRun.unmount();
  await setOnline(api, false);
  launchApp(device);
}

async function openFormOffline(phone) {
  await restartOffline(phone);
  await pressButton(/^Forms/, "link");
  await pressButton(/Gate check/);
}

async function scanCode(data) {
  await pressButton("Scan equipment");
  await screen.findByRole("button", { name: "Find" });
  await act(async () => fireEvent(screen.UNSAFE_getByType(CameraView), "barcodeScanned", { data }));
}

describe("a record-link field, offline", () => {
  it.each([
    ["Machine", /Toyota/, "Out of service since 5 Mar 2024"],
    ["Operator", /Lee Tran/, "Forklift licence expired 3 Jan 2024"],
    ["Vendor", /Apex/, "Insurance expired 1 Feb 2024"],
  ])("warns at once when %s is chosen", async (label, name, expected) => {
    await openFormOffline(await createPhone({ items: [buildItem(OUT_OF_SERVICE)] }));
    await pressButton(new RegExp(`^${label}:`));

    await pressButton(name);

    expect(await screen.findByText(expected)).toBeOnTheScreen();
  });

  it("renders a window of 16,000 records and finds the last by its tag", async () => {
    const items = Array.from({ length: 16_000 }, (_, index) =>
      buildItem({ id: `item-${index}`, serial: `FL-${index}`, tagId: `AA:${index}:ZZ` }),
    );
    await openFormOffline(await createPhone({ items }));
    await pressButton(/^Machine:/);
    expect((await screen.findAllByText(/Toyota/)).length).toBeLessThan(100);

    await enterText("Search name, identifier or tag", "aa-15999-zz");

    expect(await screen.findByText("FL-15999 · Toyota 8FG25")).toBeOnTheScreen();
  });

  it("refuses a scanned item that is retired", async () => {
    await openFormOffline(await createPhone({ items: [buildItem({ active: false })] }));

    await scanCode("04A21B");

    expect(await screen.findByText(/is retired/)).toBeOnTheScreen();
  });
});

it("fetches ahead only the pickers that the user's forms link to", async () => {
  const { api, device } = await createPhone({ fields: [FIELDS[2]] });

  launchApp(device);

  await waitFor(() => expect(api.findRequests("GET /record-links/companies")).toHaveLength(1));
  expect(api.findRequests("GET /record-links/employees")).toEqual([]);
});

it("starts an inspection with the scanned item filled in, offline", async () => {
  await restartOffline(await createPhone({ items: [buildItem({ inspectionFormId: FORM_ID })] }));
  await scanCode(`https://crewmark.example/equipment/${ITEM_ID}`);

  await pressButton("Start inspection");

  expect(
    await screen.findByRole("button", { name: "Machine: FL-07 · Toyota 8FG25" }),
  ).toBeOnTheScreen();
});

it.each([
  ["Fail", "Failed inspection, not sent yet"],
  ["Pass", "Inspection not sent yet"],
])("shows an unsent inspection with the answer %s on its item", async (answer, expected) => {
  const brakes = { key: "brakes", type: "choice", label: "Brakes", options: ["Pass", "Fail"] };
  const { api, device } = await createPhone({
    items: [buildItem({ inspectionFormId: FORM_ID })],
    fields: [FIELDS[0], { ...brakes, flaggedOptions: ["Fail"] }],
  });
  launchApp(device, `/equipment/${ITEM_ID}`);
  await pressButton("Start inspection");
  await pressButton(answer, "radio");
  await setOnline(api, false);
  await pressButton("Check answers");
  await pressButton("Submit");
  await screen.findByText("Queued");

  await pressButton("Back");

  expect(await screen.findByText(expected)).toBeOnTheScreen();
});

it("finds a typed tag when the camera is denied", async () => {
  cameraPermission.granted = false;
  launchApp((await createPhone()).device);
  await pressButton("Scan equipment");
  expect(await screen.findByText(/^Allow the camera/)).toBeOnTheScreen();
  await enterText("Tag or identifier", "04 a2 1b");

  await pressButton("Find");

  expect(await screen.findByRole("heading", { name: "Toyota 8FG25" })).toBeOnTheScreen();
});

it("says so when a scanned code matches nothing", async () => {
  launchApp((await createPhone()).device);

  await scanCode("unknown");

  expect(await screen.findByText("No equipment at your sites matches this")).toBeOnTheScreen();
});

it("filters the list to overdue items", async () => {
  const items = [
    buildItem(),
    buildItem({ id: "hoist", name: "Hoist", inspectionDueOn: "2024-01-01" }),
  ];
  launchApp((await createPhone({ items })).device, "/equipment");

  await pressButton("Overdue · 1");

  expect(await screen.findByText("Hoist")).toBeOnTheScreen();
  expect(screen.queryByText("Toyota 8FG25")).toBeNull();
});

it("tells an employee what an empty list means", async () => {
  launchApp((await createPhone({ items: [] })).device, "/equipment");

  expect(await screen.findByText("No equipment here yet")).toBeOnTheScreen();
  expect(screen.queryByRole("button", { name: "Add equipment" })).toBeNull();
});

it("shows not found for a stored item that the server no longer shares", async () => {
  const { api, device } = await createPhone();
  api.setRoute(`GET /equipment/${ITEM_ID}`, new Reply(404, { code: "not_found" }));

  launchApp(device, `/equipment/${ITEM_ID}`);

  expect(await screen.findByText("Not found")).toBeOnTheScreen();
});

it("asks for a reason before taking an item out of service", async () => {
  launchApp((await createPhone({ role: "supervisor" })).device, `/equipment/${ITEM_ID}`);
  await pressButton("Take out of service");

  await pressButton("Confirm");

  expect(await screen.findByText("Give a reason")).toBeOnTheScreen();
});

it("shows a taken tag beside its field", async () => {
  const { api, device } = await createPhone({ role: "admin" });
  api.setRoute(
    "POST /equipment",
    new Reply(409, { code: "tag_taken", fields: { tagId: "tag_taken" } }),
  );
  launchApp(device, "/equipment");
  await screen.findByText("Toyota 8FG25");
  await pressButton("Add equipment");
  await enterText("Name", "Hoist");

  await pressButton("Save");

  expect(await screen.findByLabelText("Tag")).toHaveProp("aria-invalid", true);
});
