import AsyncStorage from "@react-native-async-storage/async-storage";

import { DraftAutosave, readDraftBackup } from "~/lib/builder/autosave";

const STORED = { id: "form", title: "Walk", fields: [], draftRevision: 1 };

function createAutosave(sendDraft, backup = null) {
  return new DraftAutosave({
    stored: STORED,
    backup,
    sendDraft,
    storage: AsyncStorage,
    backupKey: "backup",
  });
}

it("sends an edit made during a save afterwards, with the new revision", async () => {
  const sent = [];
  const autosave = createAutosave(async (body) => {
    sent.push([body.title, body.draftRevision]);
    if (sent.length === 1) autosave.setDefinition({ ...STORED, title: "Second" });
    return { ...body, draftRevision: body.draftRevision + 1 };
  });
  autosave.setDefinition({ ...STORED, title: "First" });

  await autosave.flushChanges();
  await autosave.flushChanges();

  expect(sent).toEqual([
    ["First", 1],
    ["Second", 2],
  ]);
});

it("saves on the next visit the edits that an earlier visit could not send", async () => {
  const offline = createAutosave(() => Promise.reject(new Error("offline")));
  offline.setDefinition({ ...STORED, title: "Yard walk" });
  await offline.flushChanges();
  const sendDraft = jest.fn(async (body) => body);

  await createAutosave(sendDraft, await readDraftBackup(AsyncStorage, "backup")).flushChanges();

  expect(sendDraft.mock.calls).toMatchObject([[{ title: "Yard walk", draftRevision: 1 }]]);
  expect(await readDraftBackup(AsyncStorage, "backup")).toBeNull();
});
