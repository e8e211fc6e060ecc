import { DraftEditor } from "~/lib/sync/draft-editor";
import { createDraft } from "~/lib/sync/drafts";

import { SyncFixture } from "../../support/sync-fixture";

const CHECK = {
  key: "check",
  type: "choice",
  label: "Check",
  options: ["Pass", "Fail"],
  flaggedOptions: ["Fail"],
};
const NOTES = { key: "notes", type: "text", label: "Notes" };
const ROWS = {
  key: "rows",
  type: "group",
  label: "Rows",
  fields: [
    { ...CHECK, key: "state" },
    { ...NOTES, key: "name" },
  ],
};
const FORM = { id: "form", version: 1, title: "Gate check", fields: [NOTES, CHECK, ROWS] };

let fixture, editor, onSaveResult;

beforeEach(async () => {
  jest.useFakeTimers();
  fixture = new SyncFixture();
  await fixture.outbox.loadItems();
  onSaveResult = jest.fn();
  editor = new DraftEditor(createDraft("a", FORM, "site"), fixture.outbox, onSaveResult);
});

async function readAfterRestart(userId) {
  fixture.startApp(userId);
  await fixture.outbox.loadItems();
  return fixture.outbox.listItems();
}

function buildAction(answerPath) {
  return {
    id: answerPath,
    answerPath,
    description: "Fix it",
    assigneeId: "lee",
    dueOn: "2027-02-01",
    priority: "high",
  };
}

it("reopens a killed draft on its page, with what was typed", async () => {
  editor.setPageIndex(1);
  editor.updateDraft({ values: { notes: "Hinge is lo" } });

  await jest.advanceTimersByTimeAsync(400);

  expect(await readAfterRestart()).toMatchObject([
    { pageIndex: 1, values: { notes: "Hinge is lo" } },
  ]);
});

it("queues a draft with one write to its own key", async () => {
  await editor.storeDraft();
  const setItem = jest.spyOn(fixture.storage, "setItem");

  await editor.submitDraft();

  expect(setItem).toHaveBeenCalledTimes(1);
  expect(await readAfterRestart()).toMatchObject([{ id: "a", status: "queued" }]);
});

it("ignores an autosave that fires after Submit", async () => {
  await editor.submitDraft();

  editor.updateDraft({ values: { notes: "late" } });
  await jest.advanceTimersByTimeAsync(400);

  expect(await readAfterRestart()).toMatchObject([{ status: "queued" }]);
});

it("ignores an autosave that fires after delivery", async () => {
  await editor.submitDraft();
  await fixture.outbox.removeItem("a");

  editor.updateDraft({ values: { notes: "late" } });
  await jest.advanceTimersByTimeAsync(400);

  expect(await readAfterRestart()).toEqual([]);
});

it("stores nothing for an untouched form", async () => {
  editor.setPageIndex(1);

  await editor.flushChanges();

  expect(await readAfterRestart()).toEqual([]);
});

it("keeps the earlier draft and reports the failure when the disk is full", async () => {
  editor.updateDraft({ values: { notes: "first" } });
  await editor.flushChanges();
  fixture.storage.isFull = true;

  editor.updateDraft({ values: { notes: "second" } });
  await editor.submitDraft();

  expect(onSaveResult).toHaveBeenLastCalledWith(false);
  expect(await readAfterRestart()).toMatchObject([{ status: "draft", values: { notes: "first" } }]);
});

it.each(["{cut", '{"formatVersion":99}'])(
  "keeps and counts the unreadable item %s",
  async (value) => {
    await editor.storeDraft();
    fixture.storage.values.set("outbox:sam:b", value);

    expect(await readAfterRestart()).toHaveLength(1);
    expect([fixture.outbox.store.getState().unreadableCount, fixture.storage.values.size]).toEqual([
      1, 2,
    ]);
  },
);

it("shows another account none of the items", async () => {
  await editor.storeDraft();

  expect(await readAfterRestart("lee")).toEqual([]);
});

it.each([
  ["Fail", 1],
  ["Pass", 0],
])("with the answer %s, queues %i action", async (check, expectedCount) => {
  editor.updateDraft({ values: { check }, actions: [buildAction("check")] });

  await editor.submitDraft();

  expect((await readAfterRestart())[0].actions).toHaveLength(expectedCount);
});

it("keeps an action with its row when an earlier row is removed", () => {
  const values = { rows: ["Gate", "Fence"].map((name) => ({ name, state: "Fail" })) };
  editor.updateDraft({ values, actions: ["rows.0.state", "rows.1.state"].map(buildAction) });

  values.rows.shift();
  editor.updateDraft({ values });

  expect(editor.actionStore.getState()).toMatchObject([
    { id: "rows.1.state", answerPath: "rows.0.state" },
  ]);
});
