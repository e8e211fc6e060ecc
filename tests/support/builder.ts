import { waitFor } from "expo-router/testing-library";

import { createPage } from "./fake-api";
import { buildUser, createSignedInPhone, launchApp } from "./render-app";

// Dragging needs the native gesture and animation runtimes; e2e/builder.spec.ts covers it.
jest.mock("react-native-sortables", () => {
  const { createElement, Fragment } = jest.requireActual("react");
  const Grid = ({ data, renderItem }) =>
    data.map((item) => createElement(Fragment, { key: item }, renderItem({ item })));
  return { Grid, Handle: Fragment };
});

export const FORM = {
  id: "form-1",
  title: "Gate check",
  status: "draft",
  version: 0,
  draftRevision: 1,
  hasUnpublishedChanges: true,
  fields: [
    { key: "notes", type: "text", label: "Notes" },
    { key: "hours", type: "number", label: "Hours" },
  ],
};
export const SAVE_ROUTE = "PUT /forms/form-1";

export async function openBuilder({ role = "admin", url = "/builder/form-1", form = FORM } = {}) {
  const { api, device } = await createSignedInPhone(buildUser({ role }));
  api
    .setRoute("GET /forms/form-1", form)
    .setRoute("GET /forms/summaries", createPage([]))
    .setRoute(SAVE_ROUTE, ({ body }) => ({ ...body, draftRevision: body.draftRevision + 1 }));
  launchApp(device, url);
  return api;
}

export function waitForSave(api, expectedBody) {
  return waitFor(
    () => expect(api.findRequests(SAVE_ROUTE).at(-1)?.body).toMatchObject(expectedBody),
    { timeout: 3000 },
  );
}
