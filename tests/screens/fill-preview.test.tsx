import { waitFor } from "expo-router/testing-library";

import { createPage } from "../support/fake-api";
import { buildUser, createSignedInPhone, launchApp, pressButton } from "../support/render-app";

// Dragging needs the native gesture and animation runtimes.
jest.mock("react-native-sortables", () => ({ Grid: () => null }));

const FORM = {
  id: "form-1",
  title: "Gate check",
  status: "draft",
  version: 0,
  draftRevision: 1,
  fields: [{ key: "photos", type: "photo", label: "Gate" }],
};

it("deletes a photo that was taken in the builder's preview when the preview closes", async () => {
  const { api, device } = await createSignedInPhone(buildUser({ role: "admin" }));
  api.setRoute("GET /forms/form-1", FORM).setRoute("GET /forms/summaries", createPage([]));
  launchApp(device, "/builder/form-1");
  await pressButton("Preview");
  await pressButton("Add a photo: Gate");
  await pressButton("Take photo");
  await pressButton("Done");
  expect(device.files.size).toBe(1);

  await pressButton("Close");

  await waitFor(() => expect(device.files.size).toBe(0));
});
