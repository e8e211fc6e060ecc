import { createHash, randomBytes } from "node:crypto";

import { prepareResend } from "~/lib/sync/resend";

import { Reply } from "../../support/fake-api";
import { LOST_RESPONSE, MEBIBYTE, OFFLINE, SyncRig } from "../../support/sync-rig";

const PHOTO = { photo: Buffer.from("jpeg") };
const VIDEO = { video: Buffer.alloc(8 * MEBIBYTE) };
const NEVER = new Promise(() => undefined);

let rig;

beforeEach(() => {
  jest.useFakeTimers();
  rig = new SyncRig();
});

function computeHash(bytes) {
  return createHash("sha256").update(bytes).digest("hex");
}

describe("delivery", () => {
  it("sends an item once when a timer and a reconnect both start a sync", async () => {
    await rig.submitForm("a", PHOTO);

    await Promise.all([rig.queue.sendDueItems(), rig.queue.sendQueuedItems()]);

    expect(rig.server.requests.map(({ route }) => route)).toEqual(["/media", "/submissions"]);
  });

  it("keeps a file until its record is confirmed", async () => {
    await rig.submitForm("a", PHOTO);
    rig.server.interceptRequest = ({ route }) => route === "/submissions" && LOST_RESPONSE;
    await rig.runTimer();
    expect(rig.device.files.size).toBe(1);
    rig.server.interceptRequest = () => undefined;

    await rig.runTimer();

    expect(rig.device.files.size).toBe(0);
  });

  it.each([
    ["a captive portal's page", "<html>Sign in to the Wi-Fi</html>"],
    ["another id", { id: "b" }],
  ])("keeps an item when a 200 holds %s", async (_name, body) => {
    await rig.submitForm("a");
    rig.server.interceptRequest = () => new Reply(200, body);

    await rig.runTimer(6);

    expect(rig.outbox.getItem("a")).toMatchObject({ status: "queued", failureCount: 0 });
  });

  it("sends the forms behind videos that hang", async () => {
    for (const id of ["a", "b", "c", "d", "e", "f"]) await rig.submitForm(id, VIDEO);
    await rig.submitForm("g", PHOTO);
    rig.server.interceptRequest = ({ route }) => route === "part" && NEVER;

    void rig.queue.sendDueItems();
    await jest.advanceTimersByTimeAsync(0);

    expect([...rig.server.submissions.keys()]).toEqual(["g"]);
  });

  it.each([
    ["are refused", new Reply(403, { code: "forbidden" })],
    ["always drop the connection", OFFLINE],
  ])("sends a form behind items that %s", async (_name, fault) => {
    for (const id of ["a", "b", "c", "d", "e", "last"]) await rig.submitForm(id);
    rig.server.interceptRequest = ({ body }) => body.id !== "last" && fault;

    await rig.runTimer(2);

    expect([...rig.server.submissions.keys()]).toEqual(["last"]);
  });

  it("drains 200 forms in 50 round trips", async () => {
    for (let index = 0; index < 200; index += 1) await rig.submitForm(`form${index}`);
    rig.server.interceptRequest = () => new Promise((resolve) => setTimeout(resolve, 100));

    void rig.queue.sendDueItems();
    await jest.advanceTimersByTimeAsync(5000);

    expect(rig.server.submissions.size).toBe(200);
  });

  it("sends nothing after it is stopped, and counts no failure", async () => {
    await rig.submitForm("a", VIDEO);
    rig.server.interceptRequest = ({ route }) => route === "part" && rig.queue.stopSending();

    await rig.runTimer(3);

    expect([rig.server.requests.length, rig.outbox.getItem("a").failureCount]).toEqual([2, 0]);
  });
});

describe("parts", () => {
  it("delivers a 100 MB video intact through five interruptions and restarts", async () => {
    const video = randomBytes(100 * MEBIBYTE);
    const faults = new Map([
      [0, OFFLINE],
      [20, LOST_RESPONSE],
      [47, OFFLINE],
      [80, OFFLINE],
      [99, LOST_RESPONSE],
    ]);
    await rig.submitForm("a", { video });
    rig.server.interceptRequest = ({ offset }) => {
      const fault = faults.get(offset / MEBIBYTE);
      faults.delete(offset / MEBIBYTE);
      return fault;
    };

    for (let runCount = 0; runCount < 6; runCount += 1) {
      rig.startApp();
      await rig.runTimer();
    }

    expect(computeHash(Buffer.concat(rig.server.uploads.get("a-video").parts))).toBe(
      computeHash(video),
    );
    expect([rig.server.countRequests("part"), rig.server.submissions.size]).toEqual([103, 1]);
  });

  it("reports progress over all of an item's files", async () => {
    await rig.submitForm("a", { ...PHOTO, ...VIDEO });
    rig.server.interceptRequest = ({ offset }) => offset === 3 * MEBIBYTE && NEVER;

    void rig.queue.sendDueItems();
    await jest.advanceTimersByTimeAsync(0);

    expect(rig.queue.store.getState().activeItems).toEqual({
      a: { kind: "video", sentBytes: 3_145_732, totalBytes: 8_388_612 },
    });
  });

  it("restarts an upload that the server deleted between two parts", async () => {
    await rig.submitForm("a", VIDEO);
    rig.server.interceptRequest = () =>
      rig.server.requests.length === 4 && rig.server.uploads.clear();

    await rig.runTimer(2);

    expect(rig.server.submissions.size).toBe(1);
  });

  it("uploads a file again after media_missing", async () => {
    await rig.submitForm("a", PHOTO);
    rig.server.interceptRequest = ({ route }) => route === "/submissions" && OFFLINE;
    await rig.runTimer();
    rig.server.uploads.clear();
    rig.server.interceptRequest = () => undefined;

    await rig.runTimer();

    expect([rig.server.countRequests("/media"), rig.server.submissions.size]).toEqual([2, 1]);
  });

  it("refuses an item whose file is gone from the device", async () => {
    await rig.submitForm("a", PHOTO);
    rig.device.files.clear();

    await rig.runTimer();

    expect(rig.outbox.getItem("a")).toMatchObject({
      status: "refused",
      failure: { code: "media_missing" },
    });
  });
});

describe("failures", () => {
  it("marks an item failed after five server errors, until Sync now", async () => {
    await rig.submitForm("a");
    rig.server.interceptRequest = () => new Reply(500);
    await rig.runTimer(8);
    expect([rig.outbox.getItem("a").status, rig.server.requests.length]).toEqual(["failed", 5]);
    rig.server.interceptRequest = () => undefined;

    await rig.queue.sendAllItems();

    expect(rig.outbox.listItems()).toEqual([]);
  });

  it.each([
    ["no connection", OFFLINE],
    ["a 401", new Reply(401)],
    ["a 429", new Reply(429)],
  ])("does not count %s", async (_name, fault) => {
    await rig.submitForm("a");
    rig.server.interceptRequest = () => fault;

    await rig.runTimer(8);

    expect(rig.outbox.getItem("a")).toMatchObject({ status: "queued", failureCount: 0 });
  });

  it.each([403, 404, 409, 413, 415, 422])("never retries a %i", async (status) => {
    await rig.submitForm("a");
    rig.server.interceptRequest = () => new Reply(status, { code: "reason" });

    await rig.runTimer(2);
    await rig.queue.sendAllItems();

    expect([rig.outbox.getItem("a").failure.code, rig.server.requests.length]).toEqual([
      "reason",
      1,
    ]);
  });

  it("never fails an item while each attempt moves bytes", async () => {
    await rig.submitForm("a", VIDEO);
    rig.server.interceptRequest = ({ route }) =>
      route === "part" && rig.server.requests.at(-2).route === "part" && new Reply(502);

    await rig.runTimer(8);

    expect(rig.server.submissions.size).toBe(1);
  });

  it.each([429, 503])("waits for the Retry-After of a %i", async (status) => {
    await rig.submitForm("a");
    rig.server.interceptRequest = () => new Reply(status, {}, { "retry-after": "150" });
    await rig.runTimer(3);
    expect(rig.server.requests).toHaveLength(1);

    await rig.runTimer();

    expect(rig.server.requests).toHaveLength(2);
  });

  it("aborts a request that hangs, and counts a timeout", async () => {
    await rig.submitForm("a");
    rig.server.interceptRequest = () => NEVER;

    void rig.queue.sendDueItems();
    await jest.advanceTimersByTimeAsync(45_000);

    expect(rig.server.requests[0].config.signal.aborted).toBe(true);
    expect(rig.outbox.getItem("a")).toMatchObject({
      failureCount: 1,
      failure: { code: "timeout" },
    });
  });

  it("lets a slow request run while it makes progress", async () => {
    await rig.submitForm("a");
    rig.server.interceptRequest = ({ config }) => {
      setTimeout(config.onUploadProgress, 40_000);
      return new Promise((resolve) => setTimeout(resolve, 80_000));
    };

    void rig.queue.sendDueItems();
    await jest.advanceTimersByTimeAsync(80_000);

    expect(rig.outbox.listItems()).toEqual([]);
  });

  it("sends a conflicting revision again as a new submission with the same files", async () => {
    await rig.submitForm("a", PHOTO);
    const refused = { ...rig.outbox.getItem("a"), revision: 2, failure: { status: 409 } };

    await rig.outbox.enqueueItem(prepareResend(refused, () => "b"));
    await rig.outbox.removeItem("a");
    await rig.runTimer();

    expect(rig.server.submissions.get("b")).toMatchObject({
      revision: 1,
      answers: { media: ["a-photo"] },
    });
  });
});

describe("storage errors", () => {
  it("delivers an item while the disk is full", async () => {
    await rig.submitForm("a", PHOTO);
    rig.storage.isFull = true;

    await rig.runTimer();

    expect(rig.outbox.listItems()).toEqual([]);
  });

  it("waits when a failure cannot be stored", async () => {
    await rig.submitForm("a");
    rig.storage.isFull = true;
    rig.server.interceptRequest = () => new Reply(500);

    await rig.runTimer();
    await rig.queue.sendDueItems();

    expect(rig.server.requests).toHaveLength(1);
  });

  it("waits when a delivered item cannot be removed", async () => {
    await rig.submitForm("a");
    rig.storage.removeItem = () => Promise.reject(new Error("I/O error"));

    await rig.runTimer();

    expect([rig.server.requests.length, rig.outbox.getItem("a").status]).toEqual([1, "queued"]);
  });

  it("loads the queue on a later run when storage could not be listed", async () => {
    await rig.submitForm("a");
    rig.startApp();
    jest.spyOn(rig.storage, "getAllKeys").mockRejectedValueOnce(new Error("I/O error"));

    await rig.runTimer(2);

    expect(rig.server.submissions.size).toBe(1);
  });
});
