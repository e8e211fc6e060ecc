import type { PublishedForm, SubmissionDetail } from "~/lib/api/generated";
import { convertAnswersToValues, evaluateValues } from "~/lib/forms/values";

import { INITIAL_DELIVERY, ITEM_FORMAT_VERSION, type SubmissionItem } from "./items";

export function createDraft(
  id: string,
  form: Pick<PublishedForm, "id" | "version" | "title" | "fields">,
  siteId: string,
): SubmissionItem {
  const now = new Date().toISOString();
  return {
    ...INITIAL_DELIVERY,
    formatVersion: ITEM_FORMAT_VERSION,
    type: "submission",
    id,
    title: form.title,
    status: "draft",
    updatedAt: now,
    files: [],
    attachmentIds: [],
    uploadedIds: [],
    revision: 1,
    templateId: form.id,
    templateVersion: form.version,
    fields: form.fields,
    siteId,
    values: convertAnswersToValues(form.fields, {}),
    pageIndex: 0,
    startedAt: now,
    rejectReason: null,
    answers: {},
    submittedAt: null,
  };
}

/** The next revision of a rejected submission. Its media stay on the server. */
export function createRevisionDraft(rejected: SubmissionDetail): SubmissionItem {
  const form = { ...rejected, id: rejected.templateId, version: rejected.templateVersion };
  return {
    ...createDraft(rejected.id, form, rejected.siteId),
    revision: rejected.revision + 1,
    values: convertAnswersToValues(rejected.fields, rejected.answers),
    rejectReason: rejected.rejectReason,
  };
}

/** Freezes a valid draft for upload. */
export function finaliseDraft(draft: SubmissionItem): SubmissionItem {
  const { answers, entries } = evaluateValues(draft.fields, draft.values);
  const answerValues = new Set(entries.flatMap((entry) => entry.value));
  return {
    ...draft,
    answers,
    attachmentIds: draft.files.map((file) => file.id).filter((id) => answerValues.has(id)),
    submittedAt: new Date().toISOString(),
  };
}
