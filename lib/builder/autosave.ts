/** Saves a form's draft as it is edited, one request at a time. */
import { z } from "zod";
import { createStore, type StoreApi } from "zustand";

import { parseFailure } from "~/lib/api/errors";
import type { FormDefinition, FormDetail, FormInput } from "~/lib/api/generated";
import type { KeyValueStorage } from "~/lib/device/types";

const SAVE_DELAY_MS = 600;

const backupSchema = z.object({
  draftRevision: z.number(),
  definition: z.custom<FormDefinition>(
    (value) =>
      z.object({ title: z.string(), fields: z.array(z.object({})) }).safeParse(value).success,
  ),
});

export type DraftBackup = z.infer<typeof backupSchema>;

export interface AutosaveState {
  definition: FormDefinition;
  /** The server's latest answer. */
  stored: FormDetail;
  status: "saved" | "saving" | "failed" | "conflict";
  error: unknown;
}

interface AutosaveOptions {
  stored: FormDetail;
  backup: DraftBackup | null;
  sendDraft: (body: FormInput) => Promise<FormDetail>;
  /** Holds the edits that the server has not confirmed, so that leaving loses nothing. */
  storage: KeyValueStorage;
  backupKey: string;
}

export async function readDraftBackup(
  storage: KeyValueStorage,
  backupKey: string,
): Promise<DraftBackup | null> {
  try {
    return backupSchema.parse(JSON.parse((await storage.getItem(backupKey)) ?? ""));
  } catch {
    return null;
  }
}

export class DraftAutosave {
  readonly store: StoreApi<AutosaveState>;
  private timer: ReturnType<typeof setTimeout> | undefined;
  private activeSave: Promise<boolean> | null = null;

  constructor(private readonly options: AutosaveOptions) {
    const { stored, backup } = options;
    this.store = createStore<AutosaveState>(() => ({
      definition: backup?.definition ?? stored,
      stored: { ...stored, draftRevision: backup?.draftRevision ?? stored.draftRevision },
      status: backup ? "saving" : "saved",
      error: null,
    }));
  }

  setDefinition(definition: FormDefinition): void {
    this.store.setState(({ status }) => ({
      definition,
      status: status === "saved" ? "saving" : status,
    }));
    clearTimeout(this.timer);
    this.timer = setTimeout(() => void this.flushChanges(), SAVE_DELAY_MS);
  }

  /** Resolves to whether the server holds every edit. */
  flushChanges(): Promise<boolean> {
    clearTimeout(this.timer);
    this.activeSave ??= this.sendChanges().finally(() => (this.activeSave = null));
    return this.activeSave;
  }

  /** Takes the outcome of publishing, retiring or restoring, none of which changes the draft. */
  setPublication(form: FormDetail): void {
    const { stored } = this.store.getState();
    // An edit may have been saved while the request was under way.
    const hasUnpublishedChanges =
      form.hasUnpublishedChanges || stored.draftRevision > form.draftRevision;
    const { status, version } = form;
    this.store.setState({ stored: { ...stored, status, version, hasUnpublishedChanges } });
  }

  reportFailure(error: unknown): void {
    const isConflict = parseFailure(error).code === "stale_draft";
    this.store.setState({ status: isConflict ? "conflict" : "failed", error });
  }

  /** Ends a conflict by taking `latest`, or by saving the local edits over it. */
  resolveConflict(latest: FormDetail, winner: "local" | "remote"): Promise<boolean> {
    if (winner === "local") this.store.setState({ stored: latest, status: "saving" });
    else this.store.setState({ stored: latest, definition: latest, status: "saved" });
    return this.flushChanges();
  }

  /** A storage failure is not reported: the save to the server goes ahead without the backup. */
  private async updateBackup(): Promise<void> {
    const { storage, backupKey } = this.options;
    const { definition, stored, status } = this.store.getState();
    const backup: DraftBackup = { definition, draftRevision: stored.draftRevision };
    const update =
      status === "saved"
        ? storage.removeItem(backupKey)
        : storage.setItem(backupKey, JSON.stringify(backup));
    await update.catch(() => undefined);
  }

  private async sendChanges(): Promise<boolean> {
    for (;;) {
      await this.updateBackup();
      const { definition, stored, status } = this.store.getState();
      if (status === "saved" || status === "conflict") return status === "saved";
      try {
        const saved = await this.options.sendDraft({
          ...definition,
          draftRevision: stored.draftRevision,
        });
        const isCurrent = this.store.getState().definition === definition;
        this.store.setState({ stored: saved, status: isCurrent ? "saved" : "saving", error: null });
      } catch (error) {
        this.reportFailure(error);
        await this.updateBackup();
        return false;
      }
    }
  }
}
