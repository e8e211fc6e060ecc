import { screen, waitFor } from "expo-router/testing-library";

import { FakeApi, Reply } from "../support/fake-api";
import { createFakeDevice } from "../support/fake-device";
import {
  buildUser,
  createSignedInPhone,
  enterText,
  launchApp,
  pressButton,
} from "../support/render-app";

const NEW_USER = buildUser({ id: "77777777-7777-4777-8777-777777777777", name: "Lee Tran" });

async function savePasswordWithExpiredLink() {
  const failure = { code: "invalid_code", fields: { code: "invalid_code" } };
  const api = new FakeApi().setRoute("POST /auth/reset/confirm", new Reply(422, failure));
  launchApp(createFakeDevice(), "/reset-password?code=ABCD-EFGH");
  await enterText("Choose a password", "correct horse battery");
  await pressButton("Save password");
  return api;
}

it("sends the code of a reset link", async () => {
  const api = await savePasswordWithExpiredLink();

  expect(api.findRequests("POST /auth/reset/confirm")[0].body.code).toBe("ABCD-EFGH");
});

it("offers a new link when a reset link has expired", async () => {
  await savePasswordWithExpiredLink();

  await pressButton("Get a new link");

  expect(await screen.findByRole("button", { name: "Send link" })).toBeOnTheScreen();
});

it("accepts an invite link on a phone where someone else is signed in", async () => {
  const { api, device } = await createSignedInPhone();
  const session = { token: "new-token", user: NEW_USER };
  api.setRoute("POST /auth/accept-invite", session).setRoute("POST /auth/refresh", session);
  const app = launchApp(device, "/join?code=ABCD-EFGH");

  await pressButton("Sign out and continue");
  await enterText("Choose a password", "correct horse battery");
  await pressButton(/^Join/);

  expect(await screen.findByRole("heading", { name: /Lee$/ })).toBeOnTheScreen();
  expect(app.getPathname()).toBe("/");
  expect(api.findRequests("POST /auth/accept-invite")[0].body.code).toBe("ABCD-EFGH");
});

it("returns to Home when the user stays signed in", async () => {
  const { device } = await createSignedInPhone();
  const app = launchApp(device, "/join?code=ABCD-EFGH");

  await pressButton("Stay signed in");

  await waitFor(() => expect(app.getPathname()).toBe("/"));
  expect(await screen.findByRole("heading", { name: /Sam$/ })).toBeOnTheScreen();
});
