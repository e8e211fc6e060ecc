import { act, fireEvent, screen, waitFor } from "expo-router/testing-library";
import { Dimensions } from "react-native";

import { createPage, Reply } from "../support/fake-api";
import {
  buildUser,
  createSignedInPhone,
  enterText,
  launchApp,
  pressButton,
  setOnline,
  SITE,
} from "../support/render-app";

const AT = "2026-05-04T08:00:00Z";
const FIELDS = [
  { key: "notes", type: "text", label: "Notes" },
  {
    key: "gate",
    type: "choice",
    label: "Gate",
    options: ["Pass", "Fail"],
    flaggedOptions: ["Fail"],
  },
  {
    key: "fault",
    type: "text",
    label: "What is wrong?",
    visibleWhen: { fieldKey: "gate", operator: "equals", value: "Fail" },
  },
];

function buildSubmission(id, overrides = {}) {
  return {
    ...{ id, revision: 1, status: "submitted", title: `Check ${id}`, templateVersion: 1 },
    ...{ siteId: SITE.id, siteName: SITE.name, userId: "lee", userName: "Lee Tran" },
    ...{ startedAt: AT, submittedAt: AT, sentAt: AT, receivedAt: AT, clockSkewed: false },
    ...{ score: 0, flagCount: 1, rejectReason: null, gpsLat: null, gpsAccuracyM: null },
    fields: FIELDS,
    answers: { notes: "Windy", gate: "Fail", fault: "Hinge is loose" },
    history: [{ revision: 1, status: "submitted", userName: "Lee Tran", reason: null, at: AT }],
    earlierRevisions: [],
    canReview: true,
    ...overrides,
  };
}

async function openApp(url, submissions, role = "supervisor") {
  const { api, device } = await createSignedInPhone(buildUser({ role }));
  api.setRoute("GET /submissions", createPage(submissions));
  for (const submission of submissions) {
    api
      .setRoute(`GET /submissions/${submission.id}`, submission)
      .setRoute(`GET /submissions/${submission.id}/comments`, createPage([]));
  }
  api.setRoute("GET /submissions/counts", {
    awaitingCount: 137,
    oldestAwaitingAt: AT,
    rejectedCount: 0,
  });
  launchApp(device, url);
  return api;
}

it("shows the server's count on Home, not the length of a page", async () => {
  await openApp("/", [buildSubmission("a")]);

  expect(await screen.findByText("137 to review")).toBeOnTheScreen();
});

it("shows a failed item and its follow-up before the other answers", async () => {
  await openApp("/submissions/a", [buildSubmission("a")]);

  const texts = await screen.findAllByText(/^(Windy|Hinge is loose)$/);

  expect(texts.map((text) => text.props.children)).toEqual(["Hinge is loose", "Windy"]);
});

it("says when no location was recorded", async () => {
  await openApp("/submissions/a", [buildSubmission("a")]);

  expect(await screen.findByText("No location was recorded.")).toBeOnTheScreen();
});

it("describes the fix relative to the site", async () => {
  const location = { gpsLat: 53, gpsAccuracyM: 8, siteDistanceM: 71.6, siteDirection: "NE" };
  await openApp("/submissions/a", [buildSubmission("a", location)]);

  expect(await screen.findByText("72 m north-east of Riverside Tower")).toBeOnTheScreen();
});

it("shows the earlier answer of a resent form", async () => {
  const answers = { notes: "Calm", gate: "Fail", fault: "Hinge is loose" };
  const history = [{ revision: 2, status: "submitted", userName: "Lee Tran", at: AT }];
  const earlierRevisions = [{ revision: 1, answers }];
  await openApp("/submissions/a", [
    buildSubmission("a", { revision: 2, earlierRevisions, history }),
  ]);

  await pressButton("See changes");

  expect(screen.getByText("Resent with 1 changed answer.")).toBeOnTheScreen();
  expect(screen.getByText("Calm")).toBeOnTheScreen();
});

it("opens the next submission in the queue after a decision", async () => {
  const api = await openApp(
    "/forms?tab=review",
    ["a", "b", "c"].map((id) => buildSubmission(id)),
  );
  api.setRoute("POST /submissions/b/approve", { id: "b", status: "approved" });
  await pressButton(/Check b/);

  await pressButton("Approve");

  await waitFor(() => expect(screen).toHavePathname("/submissions/c"));
});

it("shows a submission's position in the queue", async () => {
  await openApp("/forms?tab=review", [buildSubmission("a"), buildSubmission("b")]);

  await pressButton(/Check b/);

  expect(await screen.findByRole("heading", { name: "2 of 2" })).toBeOnTheScreen();
});

it("skips to the next submission in the queue", async () => {
  await openApp("/forms?tab=review", [buildSubmission("a"), buildSubmission("b")]);
  await pressButton(/Check a/);

  await pressButton("Skip");

  expect(screen).toHavePathname("/submissions/b");
});

it("sends the queue's filters to the server", async () => {
  const api = await openApp("/forms?tab=review&dateFrom=2026-05-01&siteId=malformed", []);

  await pressButton(/Failed items/);

  await waitFor(() =>
    expect(Object.fromEntries(api.findRequests("GET /submissions").at(-1).query)).toEqual({
      awaitingMe: "true",
      order: "oldest",
      dateFrom: "2026-05-01",
      flagged: "true",
    }),
  );
});

it("keeps the reason and shows the conflict when someone else decided first", async () => {
  const api = await openApp("/submissions/a", [buildSubmission("a")]);
  await pressButton("Reject");
  await enterText("Reason", "Add a photo");
  api
    .setRoute(
      "POST /submissions/a/reject",
      new Reply(409, { code: "already_decided", message: "" }),
    )
    .setRoute("GET /submissions/a", buildSubmission("a", { status: "approved", canReview: false }));

  await act(async () => fireEvent.press(screen.getAllByRole("button", { name: "Reject" })[0]));

  expect(await screen.findByText("Someone else has already reviewed this.")).toBeOnTheScreen();
  expect(screen.getByLabelText("Reason")).toHaveDisplayValue("Add a photo");
});

it("asks a client for a signature before signing off", async () => {
  const submission = buildSubmission("a", {
    status: "approved",
    canReview: false,
    canSignOff: true,
  });
  await openApp("/submissions/a", [submission], "client");
  await pressButton("Sign off");

  await act(async () => fireEvent.press(screen.getAllByRole("button", { name: "Sign off" })[0]));

  expect(await screen.findByText("Add your signature")).toBeOnTheScreen();
});

describe("on a tablet that is rotated to the wide layout", () => {
  const initialWindow = Dimensions.get("window");
  afterEach(() => act(() => Dimensions.set({ window: initialWindow })));

  it.each([
    ["comments", "Add a comment", "Comment"],
    ["answers", "Add an action", "What needs doing"],
  ])("keeps the text typed in the sheet of tab=%s", async (tab, buttonName, label) => {
    await openApp(`/submissions/a?tab=${tab}`, [buildSubmission("a")]);
    await pressButton(buttonName);
    await enterText(label, "Check the hinge");

    act(() => Dimensions.set({ window: { ...initialWindow, width: 1180 } }));

    expect(await screen.findByDisplayValue("Check the hinge")).toBeOnTheScreen();
  });
});

it("queues a comment that is written offline", async () => {
  const api = await openApp("/submissions/a", [buildSubmission("a")]);
  await pressButton("Comments", "tab");
  await setOnline(api, false);
  await pressButton("Add a comment");
  await enterText("Comment", "Which hinge?");

  await pressButton("Send");

  expect(await screen.findByText("Waiting to send")).toBeOnTheScreen();
});

it.each([
  ["supervisor", "The client can't see your team's comments. To answer Priya Nair, call or email."],
  [
    "client",
    "The site team reads this but can't reply here. If you need an answer, call or email.",
  ],
])("tells role=%s that a client's comment gets no reply in the app", async (role, expected) => {
  const api = await openApp("/submissions/a", [buildSubmission("a")], role);
  const comment = { id: "c1", authorName: "Priya Nair", body: "Which gate?", createdAt: AT };
  api.setRoute("GET /submissions/a/comments", createPage([{ ...comment, isFromClient: true }]));

  await pressButton(/^Comments/, "tab");

  expect(await screen.findByText(expected)).toBeOnTheScreen();
});

it("says that a vendor reads the comments on its form", async () => {
  await openApp("/submissions/a", [buildSubmission("a", { companyName: "Apex Scaffold" })]);
  await pressButton("Comments", "tab");

  await pressButton("Add a comment");

  expect(await screen.findByText(/^Apex Scaffold and the site team can read it/)).toBeOnTheScreen();
});

it("shows a draft's progress in the list", async () => {
  const { api, device } = await createSignedInPhone();
  const form = { id: SITE.id, version: 1, title: "Gate check", siteIds: [], fields: FIELDS };
  api.setRoute("GET /forms", createPage([form]));
  launchApp(device, "/forms");
  await pressButton(/Gate check/);
  await enterText("Notes", "Windy");

  await pressButton("Save draft");
  await pressButton("Submissions", "tab");

  expect(await screen.findByText(/^1 of 2 answered/)).toBeOnTheScreen();
});

it("shows the not-found state for a submission that is not shared", async () => {
  await openApp("/submissions/a", []);

  expect(await screen.findByText("Not found")).toBeOnTheScreen();
});

it("lists qualification warnings above the answers", async () => {
  const { api, device } = await createSignedInPhone(buildUser({ role: "supervisor" }));
  const fields = [
    { key: "operator", type: "recordLink", label: "Operator", linkEntity: "employee" },
  ];
  const warnings = [{ code: "courseMissing", courseName: "Forklift licence", since: null }];
  api
    .setRoute("GET /submissions/a", buildSubmission("a", { fields, answers: { operator: "nia" } }))
    .setRoute("GET /submissions/a/links", [
      { path: "operator", entity: "employee", recordId: "nia", name: "Nia Cole", warnings },
    ]);

  launchApp(device, "/submissions/a");

  expect(await screen.findByText("Nia Cole · No record of Forklift licence")).toBeOnTheScreen();
});
