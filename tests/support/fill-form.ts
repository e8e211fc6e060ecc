import AsyncStorage from "@react-native-async-storage/async-storage";
import { act, waitFor } from "expo-router/testing-library";

import { createPage } from "./fake-api";
import { createSignedInPhone, launchApp, pressButton, SITE } from "./render-app";

export const FORM_ID = "44444444-4444-4444-8444-444444444444";
export const DRAFT_ID = "55555555-5555-4555-8555-555555555555";

export function buildFormUrl(id = DRAFT_ID) {
  return `/fill/${id}?formId=${FORM_ID}&siteId=${SITE.id}`;
}

export function buildForm(fields, version = 1) {
  return { id: FORM_ID, version, title: "Gate check", siteIds: [], fields };
}

/** Opens a new form with `fields`, against an API that accepts everything. */
export async function openForm(fields, site = SITE) {
  const phone = await createSignedInPhone();
  phone.api
    .setRoute("GET /sites", createPage([site]))
    .setRoute("GET /forms", createPage([buildForm(fields)]))
    .setRoute("POST /media", ({ body }) => ({ id: body.get("id") }))
    .setRoute("POST /submissions", ({ body }) => ({ id: body.id, status: "submitted" }));
  return { ...phone, app: launchApp(phone.device, buildFormUrl()) };
}

export async function submitForm() {
  await pressButton("Check answers");
  await pressButton("Submit");
}

export async function submitAndGetAnswers(api) {
  await submitForm();
  await waitFor(() => expect(api.findRequests("POST /submissions")).toHaveLength(1));
  return api.findRequests("POST /submissions")[0].body.answers;
}

export function advanceTime(milliseconds) {
  return act(() => jest.advanceTimersByTimeAsync(milliseconds));
}

export async function readStoredItems() {
  const keys = (await AsyncStorage.getAllKeys()).filter((key) => key.startsWith("outbox:"));
  return (await AsyncStorage.multiGet(keys)).map(([, json]) => JSON.parse(json));
}
