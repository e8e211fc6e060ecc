import { createHash, randomBytes } from "node:crypto";

import { Reply } from "../../support/fake-api";
import {
  LOST_RESPONSE,
  MEBIBYTE,
  OFFLINE,
  PENDING_RESPONSE,
  PHOTO,
  SyncFixture,
  VIDEO,
} from "../../support/sync-fixture";

let fixture;

beforeEach(() => {
  jest.useFakeTimers();
  fixture = new SyncFixture();
});

function computeHash(bytes) {
  return createHash("sha256").update(bytes).digest("hex");
}

describe("delivery", () => {
  it("sends an item once when a timer and a reconnect both start a sync", async () => {
    await fixture.submitForm("a", PHOTO);

    await Promise.all([fixture.queue.sendDueItems(), fixture.queue.sendQueuedItems()]);

    expect(fixture.server.requests.map(({ route }) => route)).toEqual(["/media", "/submissions"]);
  });

  it("keeps a file until its record is confirmed", async () => {
    await fixture.submitForm("a", PHOTO);
    fixture.server.interceptRequest = ({ route }) => route === "/submissions" && LOST_RESPONSE;
    await fixture.runTimer();
    expect(fixture.device.files.size).toBe(1);
    fixture.server.interceptRequest = () => undefined;

    await fixture.runTimer();

    expect(fixture.device.files.size).toBe(0);
  });

  it.each([
    ["a captive portal's page", "<html>Sign in to the Wi-Fi</html>"],
    ["another id", { id: "b" }],
  ])("keeps an item when a 200 holds %s", async (_name, body) => {
    await fixture.submitForm("a");
    fixture.server.interceptRequest = () => new Reply(200, body);

    await fixture.runTimer(6);

    expect(fixture.outbox.getItem("a")).toMatchObject({ status: "queued", failureCount: 0 });
  });

  it("sends the forms behind videos that hang", async () => {
    for (const id of ["a", "b", "c", "d", "e", "f"]) await fixture.submitForm(id, VIDEO);
    await fixture.submitForm("g", PHOTO);
    fixture.server.interceptRequest = ({ route }) => route === "part" && PENDING_RESPONSE;

    void fixture.queue.sendDueItems();
    await jest.advanceTimersByTimeAsync(0);

    expect([...fixture.server.submissions.keys()]).toEqual(["g"]);
  });

  it.each([
    ["are refused", new Reply(403, { code: "forbidden" })],
    ["always drop the connection", OFFLINE],
  ])("sends a form behind items that %s", async (_name, fault) => {
    for (const id of ["a", "b", "c", "d", "e", "last"]) await fixture.submitForm(id);
    fixture.server.interceptRequest = ({ body }) => body.id !== "last" && fault;

    await fixture.runTimer(2);

    expect([...fixture.server.submissions.keys()]).toEqual(["last"]);
  });

  it("drains 200 forms in 50 round trips", async () => {
    for (let index = 0; index < 200; index += 1) await fixture.submitForm(`form${index}`);
    fixture.server.interceptRequest = () => new Promise((resolve) => setTimeout(resolve, 100));

    void fixture.queue.sendDueItems();
    await jest.advanceTimersByTimeAsync(5000);

    expect(fixture.server.submissions.size).toBe(200);
  });

  it("sends nothing after it is stopped, and counts no failure", async () => {
    await fixture.submitForm("a", VIDEO);
    fixture.server.interceptRequest = ({ route }) =>
      route === "part" && fixture.queue.stopSending();

    await fixture.runTimer(3);

    expect([fixture.server.requests.length, fixture.outbox.getItem("a").failureCount]).toEqual([
      2, 0,
    ]);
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
    await fixture.submitForm("a", { video });
    fixture.server.interceptRequest = ({ offset }) => {
      const fault = faults.get(offset / MEBIBYTE);
      faults.delete(offset / MEBIBYTE);
      return fault;
    };

    for (let runCount = 0; runCount < 6; runCount += 1) {
      fixture.startApp();
      await fixture.runTimer();
    }

    expect(computeHash(Buffer.concat(fixture.server.uploads.get("a-video").parts))).toBe(
      computeHash(video),
    );
    expect([fixture.server.countRequests("part"), fixture.server.submissions.size]).toEqual([
      103, 1,
    ]);
  });

  it("reports progress over all of an item's files", async () => {
    await fixture.submitForm("a", { ...PHOTO, ...VIDEO });
    fixture.server.interceptRequest = ({ offset }) => offset === 3 * MEBIBYTE && PENDING_RESPONSE;

    void fixture.queue.sendDueItems();
    await jest.advanceTimersByTimeAsync(0);

    expect(fixture.queue.store.getState().activeItems).toEqual({
      a: { kind: "video", sentBytes: 3_145_732, totalBytes: 8_388_612 },
    });
  });

  it("restarts an upload that the server deleted between two parts", async () => {
    await fixture.submitForm("a", VIDEO);
    fixture.server.interceptRequest = () =>
      fixture.server.requests.length === 4 && fixture.server.uploads.clear();

    await fixture.runTimer(2);

    expect(fixture.server.submissions.size).toBe(1);
  });

  it("uploads a file again after media_missing", async () => {
    await fixture.submitForm("a", PHOTO);
    fixture.server.interceptRequest = ({ route }) => route === "/submissions" && OFFLINE;
    await fixture.runTimer();
    fixture.server.uploads.clear();
    fixture.server.interceptRequest = () => undefined;

    await fixture.runTimer();

    expect([fixture.server.countRequests("/media"), fixture.server.submissions.size]).toEqual([
      2, 1,
    ]);
  });

  it("refuses an item whose file is gone from the device", async () => {
    await fixture.submitForm("a", PHOTO);
    fixture.device.files.clear();

    await fixture.runTimer();

    expect(fixture.outbox.getItem("a")).toMatchObject({
      status: "refused",
      failure: { code: "media_missing" },
    });
  });
});
