import fc from "fast-check";

import { Reply } from "../../support/fake-api";
import { LOST_RESPONSE, MEBIBYTE, OFFLINE, SyncFixture } from "../../support/sync-fixture";

const SEED = 20_270_111;
const SEQUENCE_COUNT = 1000;
const USER_IDS = ["sam", "lee"];
const CONTENTS = [{}, { photo: Buffer.from("jpeg") }, { video: Buffer.alloc(MEBIBYTE + 1) }];
const FAULTS = {
  lostResponse: LOST_RESPONSE,
  serverError: new Reply(503),
  unauthorized: new Reply(401),
  captivePortal: new Reply(200, "<html></html>"),
};

const stepArbitrary = fc.oneof(
  { weight: 3, arbitrary: fc.record({ type: fc.constant("submit"), index: fc.nat(2) }) },
  // A fault hits the request that follows `skipCount` others.
  {
    weight: 3,
    arbitrary: fc.record({
      type: fc.constantFrom(...Object.keys(FAULTS), "crash"),
      skipCount: fc.nat(3),
    }),
  },
  {
    weight: 4,
    arbitrary: fc.record({
      type: fc.constantFrom("restart", "toggleNetwork", "switchAccount", "timer", "expireUploads"),
    }),
  },
);

class Simulation {
  fixture = new SyncFixture();
  submitted = [];
  pendingFaults = [];
  isOnline = true;

  constructor() {
    this.fixture.server.interceptRequest = () => {
      if (!this.isOnline) return OFFLINE;
      const fault = this.pendingFaults.shift();
      // The server still applies a request that was in flight when the app ended.
      if (fault === "crash") this.fixture.startApp();
      return FAULTS[fault];
    };
  }

  async applyStep({ type, index, skipCount }) {
    const { fixture } = this;
    if (type === "submit") {
      const id = `form${this.submitted.length}`;
      await fixture.submitForm(id, CONTENTS[index]);
      this.submitted.push({
        id,
        userId: fixture.userId,
        fileIds: fixture.outbox.getItem(id).attachmentIds,
      });
    } else if (type === "restart") fixture.startApp();
    else if (type === "switchAccount")
      fixture.startApp(USER_IDS.find((id) => id !== fixture.userId));
    else if (type === "toggleNetwork") this.isOnline = !this.isOnline;
    else if (type === "timer") fixture.now += 60_000;
    else if (type === "expireUploads") this.deleteUnusedUploads();
    else this.pendingFaults.push(...Array(skipCount).fill("none"), type);
    await fixture.queue.sendDueItems();
  }

  deleteUnusedUploads() {
    const { uploads, submissions } = this.fixture.server;
    const usedIds = [...submissions.values()].flatMap(({ answers }) => answers.media);
    for (const id of uploads.keys()) if (!usedIds.includes(id)) uploads.delete(id);
  }

  listLostIds() {
    const { server, storage, device } = this.fixture;
    const isOnDevice = ({ id, userId, fileIds }) =>
      storage.values.has(`outbox:${userId}:${id}`) &&
      fileIds.every((fileId) => device.files.has(fileId));
    return this.submitted
      .filter((item) => !server.submissions.has(item.id) && !isOnDevice(item))
      .map(({ id }) => id);
  }

  async syncEveryAccount() {
    this.isOnline = true;
    this.pendingFaults = [];
    for (const userId of USER_IDS) {
      this.fixture.startApp(userId);
      await this.fixture.queue.sendAllItems();
    }
  }
}

it("delivers every submission exactly once, as its owner, or keeps it on the device", async () => {
  const sequences = fc.array(stepArbitrary, { minLength: 5, maxLength: 25, size: "max" });

  await fc.assert(
    fc.asyncProperty(sequences, async (steps) => {
      const simulation = new Simulation();
      for (const step of steps) {
        await simulation.applyStep(step);
        expect(simulation.listLostIds()).toEqual([]);
      }

      await simulation.syncEveryAccount();

      const { server, storage, device } = simulation.fixture;
      const describeOwners = (items) => items.map(({ id, userId }) => `${userId}:${id}`).sort();
      expect(describeOwners([...server.submissions.values()])).toEqual(
        describeOwners(simulation.submitted),
      );
      expect([storage.values.size, device.files.size]).toEqual([0, 0]);
    }),
    { seed: SEED, numRuns: SEQUENCE_COUNT },
  );
});
