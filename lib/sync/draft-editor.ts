import { createStore, type StoreApi } from "zustand/vanilla";

import type { LocalFile } from "~/lib/device/types";

import {
  listFlaggedActions,
  realignActions,
  snapshotRows,
  type RowSnapshots,
} from "./draft-actions";
import { finaliseDraft } from "./drafts";
import type { DraftAction, SubmissionItem } from "./items";
import type { Outbox } from "./outbox";

const AUTOSAVE_DELAY_MS = 400;

/** Holds an open draft and autosaves it. A form that is never changed is never stored. */
export class DraftEditor {
  /** The draft's corrective actions, apart so that typing an answer does not render them. */
  readonly actionStore: StoreApi<DraftAction[]>;
  readonly siteId: string;
  private rowSnapshots: RowSnapshots;
  private hasUnsavedChanges = false;
  private timer: ReturnType<typeof setTimeout> | undefined;

  constructor(
    private draft: SubmissionItem,
    private readonly outbox: Outbox,
    private readonly onSaveResult: (isSaved: boolean) => void,
  ) {
    this.actionStore = createStore(() => draft.actions ?? []);
    this.siteId = draft.siteId;
    this.rowSnapshots = snapshotRows(draft);
  }

  updateDraft(changes: Partial<SubmissionItem>): void {
    this.draft = { ...this.draft, ...changes };
    if (this.draft.actions) this.updateActionPaths(this.draft.actions);
    this.hasUnsavedChanges = true;
    // Not restarted by later changes, so that continuous typing is saved too.
    this.timer ??= setTimeout(() => void this.flushChanges(), AUTOSAVE_DELAY_MS);
  }

  addFile(file: LocalFile): void {
    this.updateDraft({ files: [...this.draft.files, file] });
  }

  setPageIndex(pageIndex: number): void {
    this.draft = { ...this.draft, pageIndex };
    if (this.hasUnsavedChanges || this.outbox.getItem(this.draft.id)) void this.storeDraft();
  }

  /** Resolves to false when the write failed. */
  async flushChanges(): Promise<boolean> {
    return !this.hasUnsavedChanges || this.storeDraft();
  }

  storeDraft(): Promise<boolean> {
    return this.runWrite(() => this.outbox.writeDraft(this.draft));
  }

  submitDraft(): Promise<boolean> {
    return this.runWrite(() =>
      this.outbox.enqueueItem({
        ...finaliseDraft(this.draft),
        actions: listFlaggedActions(this.draft),
      }),
    );
  }

  private updateActionPaths(current: DraftAction[]): void {
    const snapshots = snapshotRows(this.draft);
    const actions = realignActions(current, this.rowSnapshots, snapshots);
    this.draft = { ...this.draft, actions };
    this.rowSnapshots = snapshots;
    this.actionStore.setState(actions, true);
  }

  private async runWrite(write: () => Promise<void>): Promise<boolean> {
    clearTimeout(this.timer);
    this.timer = undefined;
    this.hasUnsavedChanges = false;
    const isSaved = await write().then(
      () => true,
      () => false,
    );
    this.hasUnsavedChanges ||= !isSaved;
    this.onSaveResult(isSaved);
    return isSaved;
  }
}
