import { act, fireEvent, screen, waitFor } from "expo-router/testing-library";

import { createPage } from "../support/fake-api";
import {
  buildUser,
  createSignedInPhone,
  enterText,
  launchApp,
  pressButton,
  setOnline,
  SITE,
} from "../support/render-app";

const POST = {
  id: "post",
  title: "Gate 2 is closed",
  body: "<b>Use gate 1</b> until {{count}} $t(common.save).",
  scope: "site",
  siteId: SITE.id,
  siteName: SITE.name,
  authorId: "author",
  authorName: "Dana Reyes",
  postedAt: "2024-03-01T08:00:00Z",
  editedAt: null,
  unread: true,
  readCount: null,
};

async function launchWithPosts(url, posts, role = "employee") {
  const phone = await createSignedInPhone(buildUser({ role }));
  await setOnline(phone.api, true);
  phone.api
    .setRoute("GET /news", createPage(posts))
    .setRoute("GET /news/post", posts[0])
    .setRoute("POST /news", POST)
    .setRoute("POST /news/read", {});
  launchApp(phone.device, url);
  return phone;
}

it("shows the unread count on Home", async () => {
  await launchWithPosts("/", [POST]);

  expect(await screen.findByText("1 unread")).toBeOnTheScreen();
});

it("shows markup in a body as plain text", async () => {
  await launchWithPosts("/news", [POST]);

  expect(await screen.findByText(POST.body)).toBeOnTheScreen();
});

it("opens a post offline and sends its read receipt on reconnection", async () => {
  const { api } = await launchWithPosts("/", [POST]);
  await screen.findByText("1 unread");
  await setOnline(api, false);
  await pressButton(/Gate 2 is closed/);
  expect(await screen.findByText(POST.body)).toBeOnTheScreen();

  await setOnline(api, true);

  await waitFor(() =>
    expect(api.findRequests("POST /news/read")[0]?.body).toEqual({ postIds: ["post"] }),
  );
});

it("offers an employee no way to post", async () => {
  await launchWithPosts("/news", []);

  expect(await screen.findByText("No news yet")).toBeOnTheScreen();
  expect(screen.queryByRole("button", { name: "Write a post" })).toBeNull();
});

it("does not request news for a client", async () => {
  const { api } = await launchWithPosts("/news", [], "client");

  expect(await screen.findByText("You don't have access")).toBeOnTheScreen();
  expect(api.findRequests("GET /news")).toEqual([]);
});

async function composePost() {
  const phone = await launchWithPosts("/news", [POST], "supervisor");
  await screen.findByText(POST.body);
  await pressButton("Write a post");
  await enterText("Title", "High winds");
  await enterText("Message", "Stop all lifts.");
  return phone;
}

it("posts to the supervisor's site", async () => {
  const { api } = await composePost();

  await pressButton("Post");

  expect(api.findRequests("POST /news")).toMatchObject([
    { body: { title: "High winds", scope: "site", siteId: SITE.id, push: false } },
  ]);
});

it("keeps the text when posting fails offline", async () => {
  const { api } = await composePost();
  await setOnline(api, false);

  await pressButton("Post");

  expect(await screen.findByText(/^Can't reach Crewmark/)).toBeOnTheScreen();
  expect(screen.getByLabelText("Message")).toHaveDisplayValue("Stop all lifts.");
});

it("does not refetch a post that it has removed", async () => {
  const { api } = await launchWithPosts("/news/post", [{ ...POST, unread: false }], "admin");
  api.setRoute("DELETE /news/post", {});
  await pressButton("Remove");

  await act(async () => fireEvent.press(screen.getAllByRole("button", { name: "Remove" })[0]));

  await screen.findByText("Post removed");
  expect(api.findRequests("GET /news/post")).toHaveLength(1);
});
