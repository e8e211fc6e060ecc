import AsyncStorage from "@react-native-async-storage/async-storage";

import { configureApiClient } from "~/lib/api/client";
import { SessionManager } from "~/lib/api/session";
import { useSessionStore } from "~/lib/store/session";

import { createSignedInPhone } from "../../support/render-app";

async function startSession() {
  const { device } = await createSignedInPhone();
  const session = new SessionManager(device);
  configureApiClient(device.apiUrl, session);
  return { device, session };
}

it("stays signed out when sign-out interrupts the storing of a renewed token", async () => {
  const { device, session } = await startSession();
  const { writeToken } = device.tokenStorage;
  let signingOut;
  device.tokenStorage.writeToken = async (token) => {
    signingOut = session.signOut();
    await writeToken(token);
  };

  await session.renewSession();
  await signingOut;

  expect(useSessionStore.getState().user).toBeNull();
  expect(await device.tokenStorage.readToken()).toBeNull();
  expect(await AsyncStorage.getAllKeys()).not.toContain("session-user");
});

it("clears the cache at sign-out even when the keystore fails", async () => {
  const { device, session } = await startSession();
  device.cache.set("query-cache:forms", "Gate check");
  device.tokenStorage.deleteToken = () => Promise.reject(new Error("the keystore is locked"));

  await session.signOut();

  expect(device.cache.size).toBe(0);
});

it("keeps the form builder's unsaved edits at sign-out", async () => {
  const { device, session } = await startSession();
  device.cache.set("builder:form", "Gate check");

  await session.signOut();

  expect(device.cache.size).toBe(1);
});

it("ignores a late 401 for an earlier token", async () => {
  const { session } = await startSession();

  await session.expireToken("earlier-token");

  expect(useSessionStore.getState().token).toBe("token");
});
