import AsyncStorage from "@react-native-async-storage/async-storage";
import { act, screen } from "expo-router/testing-library";

import { usePreferencesStore } from "~/lib/store/preferences";

import { createPage, FakeApi } from "../support/fake-api";
import { createFakeDevice } from "../support/fake-device";
import { createSignedInPhone, enterText, launchApp, pressButton } from "../support/render-app";

beforeEach(() => usePreferencesStore.setState({ language: null }));

async function chooseSpanishOnSignIn() {
  const api = new FakeApi().setRoute("POST /auth/reset", {});
  launchApp(createFakeDevice(), "/sign-in");
  await pressButton("Language: English");
  await pressButton("Español", "radio");
  return api;
}

it("shows Sign in in the chosen language", async () => {
  await chooseSpanishOnSignIn();

  expect(screen.getByRole("button", { name: "Iniciar sesión" })).toBeOnTheScreen();
});

it("sends the chosen language with a request", async () => {
  const api = await chooseSpanishOnSignIn();

  await pressButton("¿Olvidaste tu contraseña?");
  await enterText("Correo", "sam@northgate.example");
  await pressButton("Enviar enlace");

  expect(api.findRequests("POST /auth/reset")[0].headers["Accept-Language"]).toBe("es-419");
});

it("restores the chosen language from the device", async () => {
  await chooseSpanishOnSignIn();
  const stored = await AsyncStorage.getItem("preferences");
  await act(async () => usePreferencesStore.setState({ language: null }));
  await AsyncStorage.setItem("preferences", stored);

  await act(async () => usePreferencesStore.persist.rehydrate());

  expect(screen.getByRole("button", { name: "Iniciar sesión" })).toBeOnTheScreen();
});

it("shows Settings in the chosen language", async () => {
  launchApp((await createSignedInPhone()).device, "/settings");

  await pressButton(/^Language/);
  await pressButton("Español", "radio");

  expect(screen.getByRole("heading", { name: "Ajustes" })).toBeOnTheScreen();
});

it("reformats a date on a mounted screen when the language changes", async () => {
  const { api, device } = await createSignedInPhone();
  const notification = {
    id: "n1",
    type: "actionOverdue",
    targetType: "action",
    targetId: "a1",
    subject: "",
    createdAt: "2024-08-15T12:00:00",
    readAt: null,
  };
  api.setRoute("GET /notifications", createPage([notification]));
  launchApp(device, "/notifications");
  await screen.findByText(/15 Aug 2024/);

  await act(async () => usePreferencesStore.setState({ language: "es" }));

  expect(screen.getByText(/15 ago 2024/)).toBeOnTheScreen();
});
