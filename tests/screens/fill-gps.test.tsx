import { act, screen } from "expo-router/testing-library";

import { emitPosition, watchers } from "../support/fake-location";
import { advanceTime, openForm, submitAndGetAnswers } from "../support/fill-form";
import { pressButton, SITE } from "../support/render-app";

const GPS = { key: "location", type: "gps", label: "Gate" };

async function recordPosition(label, coords, timestamp) {
  await pressButton(`Record location: ${label}`);
  await act(async () => emitPosition(coords, timestamp));
}

it("gives a second field its own position, accuracy and time", async () => {
  const { api } = await openForm([GPS, { key: "exit", type: "gps", label: "Exit" }]);
  await recordPosition("Gate", { accuracy: 8 });
  await advanceTime(5000);
  await recordPosition("Exit", { accuracy: 12, latitude: 53.5 });

  const { location, exit } = await submitAndGetAnswers(api);

  expect([location, exit]).toMatchObject([
    { lat: 53.48, accuracyM: 8 },
    { lat: 53.5, accuracyM: 12 },
  ]);
  expect(Date.parse(exit.at) - Date.parse(location.at)).toBeGreaterThanOrEqual(5000);
});

it("ignores a cached position", async () => {
  await openForm([GPS]);

  await recordPosition("Gate", { accuracy: 8 }, Date.now() - 60_000);

  expect(screen.getByText("Waiting for a signal")).toBeOnTheScreen();
});

it("shows the accuracy while it searches", async () => {
  await openForm([GPS]);

  await recordPosition("Gate", { accuracy: 240 });

  expect(screen.getByText("Accurate to 240 m")).toBeOnTheScreen();
});

it("warns over 100 m, and Continue leaves the field blank", async () => {
  const { api } = await openForm([GPS]);
  await recordPosition("Gate", { accuracy: 101 });
  await advanceTime(15_000);
  await screen.findByText("Weak signal: accurate to 101 m");

  await pressButton("Continue");

  expect(await submitAndGetAnswers(api)).toEqual({});
});

it("keeps a fix of 100 m and stops watching when the page is left", async () => {
  const { api } = await openForm([GPS]);
  await recordPosition("Gate", { accuracy: 100 });

  const { location } = await submitAndGetAnswers(api);

  expect(location.accuracyM).toBe(100);
  expect(watchers.size).toBe(0);
});

// A thousandth of a degree of latitude is 111.2 m.
it.each([
  [53.481, "On site"],
  [53.485, "556 m from the site"],
  [53.58, "11.1 km from the site"],
  [null, "Location recorded"],
])("describes a fix at latitude 53.48 for a site at latitude %p as %p", async (lat, expected) => {
  await openForm([GPS], { ...SITE, lat, lng: lat && -2.25 });

  await recordPosition("Gate", { accuracy: 8, longitude: -2.25 });

  expect(await screen.findByText(expected)).toBeOnTheScreen();
});
