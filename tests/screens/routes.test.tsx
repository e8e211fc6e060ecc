import { screen, waitFor } from "expo-router/testing-library";
import { readdirSync } from "node:fs";

import { i18n } from "~/lib/i18n";

import { createFakeDevice } from "../support/fake-device";
import { buildUser, createSignedInPhone, launchApp } from "../support/render-app";

const RECORD_ID = "66666666-6666-4666-8666-666666666666";

function convertToPath(fileName) {
  const route = `/${fileName.replaceAll("\\", "/")}`.replace(/\/\(\w+\)|(\/index)?\.tsx$/g, "");
  return route.replace("[id]", RECORD_ID) || "/";
}

const routeFiles = readdirSync("app", { recursive: true }).filter(
  (name) => name.endsWith(".tsx") && !/_layout|\+/.test(name),
);
const signedInPaths = routeFiles.filter((name) => name.startsWith("(main)")).map(convertToPath);
const signedOutPaths = routeFiles.filter((name) => !name.startsWith("(main)")).map(convertToPath);

async function expectRoute(app, path) {
  await screen.findAllByRole("button");
  await waitFor(() =>
    expect(screen.queryAllByRole("progressbar", { name: "Loading" })).toEqual([]),
  );
  expect(screen.queryByText(i18n.t("states.crashMessage"))).toBeNull();
  expect(app.getPathname()).toBe(path);
}

it.each(signedInPaths)("renders %s for an admin who starts offline", async (path) => {
  const { api, device } = await createSignedInPhone(buildUser({ role: "admin" }));
  api.isOnline = false;

  await expectRoute(launchApp(device, path), path);
});

it.each(signedOutPaths)("renders %s when nobody is signed in", async (path) => {
  await expectRoute(launchApp(createFakeDevice(), path), path);
});
