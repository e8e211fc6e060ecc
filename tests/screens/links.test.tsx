import { screen, waitFor } from "expo-router/testing-library";

import { createFakeDevice } from "../support/fake-device";
import {
  buildUser,
  createSignedInPhone,
  enterText,
  launchApp,
  pressButton,
} from "../support/render-app";

const NEW_USER = buildUser({ id: "77777777-7777-4777-8777-777777777777", name: "Lee Tran" });

it("fills in the code of a reset link", async () => {
  launchApp(createFakeDevice(), "/reset-password?code=ABCD-EFGH");

  expect(await screen.findByDisplayValue("ABCD-EFGH")).toBeOnTheScreen();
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
