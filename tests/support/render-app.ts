import { onlineManager } from "@tanstack/react-query";
import { act, fireEvent, renderRouter, screen } from "expo-router/testing-library";

import { FakePushService } from "~/dev/push-fake";
import { SessionManager } from "~/lib/api/session";
import { useSessionStore } from "~/lib/store/session";
import { createAppWrapper } from "~/providers/app-wrapper";

import { createPage, FakeApi } from "./fake-api";
import { createFakeDevice } from "./fake-device";
import { FakeSocket } from "./fake-socket";

// expo-router's testing library installs a mock that lacks what NativeWind uses.
jest.dontMock("react-native-reanimated");

export const SITE = {
  id: "11111111-1111-4111-8111-111111111111",
  name: "Riverside Tower",
  lat: null,
  lng: null,
  clientId: null,
  active: true,
};

export function buildUser(overrides = {}) {
  return {
    id: "22222222-2222-4222-8222-222222222222",
    orgId: "33333333-3333-4333-8333-333333333333",
    role: "employee",
    name: "Sam Okafor",
    email: "sam@northgate.example",
    siteIds: [SITE.id],
    companyId: null,
    organisationName: "Northgate",
    timezone: "UTC",
    ...overrides,
  };
}

/** A device on which `user` signed in earlier, and an API with an empty organisation. */
export async function createSignedInPhone(user = buildUser()) {
  const device = { ...createFakeDevice(), pushService: new FakePushService() };
  const session = { token: "token", user };
  await new SessionManager(device).startSession(session);
  const api = new FakeApi()
    .setRoute("POST /auth/login", session)
    .setRoute("POST /auth/refresh", session)
    .setRoute("GET /sites", createPage([SITE]))
    .setRoute("GET /forms", createPage([]))
    .setRoute("GET /submissions", createPage([]));
  return { api, device, user };
}

/** A cold start: only what `device` and AsyncStorage hold is left from earlier. */
export function launchApp(device, initialUrl = "/") {
  globalThis.WebSocket = FakeSocket;
  useSessionStore.setState(useSessionStore.getInitialState());
  return renderRouter("./app", { initialUrl, wrapper: createAppWrapper(device) });
}

export async function setOnline(api, isOnline) {
  api.isOnline = isOnline;
  await act(async () => onlineManager.setOnline(isOnline));
}

export async function pressButton(name, role = "button") {
  const element = await screen.findByRole(role, { name });
  await act(async () => fireEvent.press(element));
}

export async function enterText(label, text) {
  const input = await screen.findByLabelText(label);
  await act(async () => fireEvent.changeText(input, text));
}
