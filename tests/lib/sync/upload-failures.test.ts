import { prepareResend } from "~/lib/sync/resend";

import { Reply } from "../../support/fake-api";
import { OFFLINE, PENDING_RESPONSE, PHOTO, SyncFixture, VIDEO } from "../../support/sync-fixture";

let fixture;

beforeEach(() => {
  jest.useFakeTimers();
  fixture = new SyncFixture();
});

describe("failures", () => {
  it("marks an item failed after five server errors, until Sync now", async () => {
    await fixture.submitForm("a");
    fixture.server.interceptRequest = () => new Reply(500);
    await fixture.runTimer(8);
    expect([fixture.outbox.getItem("a").status, fixture.server.requests.length]).toEqual([
      "failed",
      5,
    ]);
    fixture.server.interceptRequest = () => undefined;

    await fixture.queue.sendAllItems();

    expect(fixture.outbox.listItems()).toEqual([]);
  });

  it.each([
    ["no connection", OFFLINE],
    ["a 401", new Reply(401)],
    ["a 429", new Reply(429)],
  ])("does not count %s", async (_name, fault) => {
    await fixture.submitForm("a");
    fixture.server.interceptRequest = () => fault;

    await fixture.runTimer(8);

    expect(fixture.outbox.getItem("a")).toMatchObject({ status: "queued", failureCount: 0 });
  });

  it.each([403, 404, 409, 413, 415, 422])("never retries a %i", async (status) => {
    await fixture.submitForm("a");
    fixture.server.interceptRequest = () => new Reply(status, { code: "reason" });

    await fixture.runTimer(2);
    await fixture.queue.sendAllItems();

    expect([fixture.outbox.getItem("a").failure.code, fixture.server.requests.length]).toEqual([
      "reason",
      1,
    ]);
  });

  it("retries a 404 that comes from a proxy", async () => {
    await fixture.submitForm("a");
    fixture.server.interceptRequest = () => new Reply(404, "<html>Not Found</html>");

    await fixture.runTimer(1);

    expect(fixture.outbox.getItem("a").status).toBe("queued");
  });

  it("never fails an item while each attempt moves bytes", async () => {
    await fixture.submitForm("a", VIDEO);
    fixture.server.interceptRequest = ({ route }) =>
      route === "part" && fixture.server.requests.at(-2).route === "part" && new Reply(502);

    await fixture.runTimer(8);

    expect(fixture.server.submissions.size).toBe(1);
  });

  it.each([429, 503])("waits for the Retry-After of a %i", async (status) => {
    await fixture.submitForm("a");
    fixture.server.interceptRequest = () => new Reply(status, {}, { "retry-after": "150" });
    await fixture.runTimer(3);
    expect(fixture.server.requests).toHaveLength(1);

    await fixture.runTimer();

    expect(fixture.server.requests).toHaveLength(2);
  });

  it("aborts a request that hangs, and counts a timeout", async () => {
    await fixture.submitForm("a");
    fixture.server.interceptRequest = () => PENDING_RESPONSE;

    void fixture.queue.sendDueItems();
    await jest.advanceTimersByTimeAsync(45_000);

    expect(fixture.server.requests[0].config.signal.aborted).toBe(true);
    expect(fixture.outbox.getItem("a")).toMatchObject({
      failureCount: 1,
      failure: { code: "timeout" },
    });
  });

  it("lets a slow request run while it makes progress", async () => {
    await fixture.submitForm("a");
    fixture.server.interceptRequest = ({ config }) => {
      setTimeout(config.onUploadProgress, 40_000);
      return new Promise((resolve) => setTimeout(resolve, 80_000));
    };

    void fixture.queue.sendDueItems();
    await jest.advanceTimersByTimeAsync(80_000);

    expect(fixture.outbox.listItems()).toEqual([]);
  });

  it("sends a conflicting revision again as a new submission with the same files", async () => {
    await fixture.submitForm("a", PHOTO);
    const refused = { ...fixture.outbox.getItem("a"), revision: 2, failure: { status: 409 } };

    await fixture.outbox.enqueueItem(prepareResend(refused, () => "b"));
    await fixture.outbox.removeItem("a");
    await fixture.runTimer();

    expect(fixture.server.submissions.get("b")).toMatchObject({
      revision: 1,
      answers: { media: ["a-photo"] },
    });
  });
});

describe("storage errors", () => {
  it("delivers an item while the disk is full", async () => {
    await fixture.submitForm("a", PHOTO);
    fixture.storage.isFull = true;

    await fixture.runTimer();

    expect(fixture.outbox.listItems()).toEqual([]);
  });

  it("waits when a failure cannot be stored", async () => {
    await fixture.submitForm("a");
    fixture.storage.isFull = true;
    fixture.server.interceptRequest = () => new Reply(500);

    await fixture.runTimer();
    await fixture.queue.sendDueItems();

    expect(fixture.server.requests).toHaveLength(1);
  });

  it("waits when a delivered item cannot be removed", async () => {
    await fixture.submitForm("a");
    fixture.storage.removeItem = () => Promise.reject(new Error("I/O error"));

    await fixture.runTimer();

    expect([fixture.server.requests.length, fixture.outbox.getItem("a").status]).toEqual([
      1,
      "queued",
    ]);
  });

  it("loads the queue on a later run when storage could not be listed", async () => {
    await fixture.submitForm("a");
    fixture.startApp();
    jest.spyOn(fixture.storage, "getAllKeys").mockRejectedValueOnce(new Error("I/O error"));

    await fixture.runTimer(2);

    expect(fixture.server.submissions.size).toBe(1);
  });
});
