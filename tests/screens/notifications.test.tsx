import { act, screen, waitFor } from "expo-router/testing-library";

import { createPage } from "../support/fake-api";
import { FakeSocket } from "../support/fake-socket";
import { createSignedInPhone, launchApp, pressButton } from "../support/render-app";

const NOTIFICATION = {
  id: "n1",
  type: "submissionRejected",
  targetType: "submission",
  targetId: "s1",
  subject: "Gate check",
  personName: "Dana Reyes",
  dayCount: null,
  createdAt: "2026-03-01T08:00:00Z",
  readAt: null,
};

async function launchWithInbox(initialUrl = "/") {
  const phone = await createSignedInPhone();
  phone.api
    .setRoute("GET /notifications", createPage([NOTIFICATION]))
    .setRoute("GET /notifications/unread", { count: 1 });
  launchApp(phone.device, initialUrl);
  await screen.findByRole("heading", { name: /Good|Notifications/ });
  return phone;
}

it("updates the bell when the socket reports a change", async () => {
  const { api } = await launchWithInbox();
  await screen.findByRole("button", { name: "1 unread notification" });
  api.setRoute("GET /notifications/unread", { count: 2 });

  await act(async () =>
    FakeSocket.current.deliverEvent({ type: "change", targetType: "notification" }),
  );

  expect(await screen.findByRole("button", { name: "2 unread notifications" })).toBeOnTheScreen();
});

it("hands a push event to the push service", async () => {
  const { device, user } = await launchWithInbox();

  FakeSocket.current.deliverEvent({ type: "push", notification: NOTIFICATION });

  expect(device.pushService.sends).toEqual([
    {
      userId: user.id,
      title: "Dana Reyes rejected Gate check",
      target: { type: "submission", id: "s1" },
    },
  ]);
});

it("opens the target of a tapped push", async () => {
  const { device } = await launchWithInbox();

  await act(async () => device.pushService.simulateTap({ type: "submission", id: "s1" }));

  expect(screen).toHavePathname("/submissions/s1");
});

it("marks an inbox item read when it is opened", async () => {
  const { api } = await launchWithInbox("/notifications");

  await pressButton(/rejected Gate check/);

  await waitFor(() => expect(api.findRequests("POST /notifications/n1/read")).toHaveLength(1));
});
