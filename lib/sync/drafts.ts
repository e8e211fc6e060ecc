import type { FormField, PublishedForm, SubmissionDetail } from "~/lib/api/generated";
import { isQuestion } from "~/lib/forms/pages";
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

function findEquipmentField({ fields }: SubmissionItem): FormField | undefined {
  return fields.find((field) => field.type === "recordLink" && field.linkEntity === "equipment");
}

function getEquipmentId(draft: SubmissionItem): unknown {
  const field = findEquipmentField(draft);
  return field && draft.values[field.key];
}

/** Answers the form's first equipment link, if it has one. */
export function prefillEquipment(
  draft: SubmissionItem,
  equipmentId: string | undefined,
): SubmissionItem {
  const field = findEquipmentField(draft);
  if (!field || !equipmentId) return draft;
  return { ...draft, values: { ...draft.values, [field.key]: equipmentId } };
}

/** False for the correction of a rejected submission, which is a later revision. */
export function isNewDraft({ status, revision }: SubmissionItem): boolean {
  return status === "draft" && revision === 1;
}

/** First-revision drafts with the form, the site and any prefilled equipment of `blank`. */
export function findResumableDrafts(
  items: SubmissionItem[],
  blank: SubmissionItem,
): SubmissionItem[] {
  const equipmentId = getEquipmentId(blank);
  return items.filter(
    (item) =>
      isNewDraft(item) &&
      item.templateId === blank.templateId &&
      item.siteId === blank.siteId &&
      (!equipmentId || getEquipmentId(item) === equipmentId),
  );
}

/** Counts visible questions. An unticked checkbox is no sign of progress. */
export function computeProgress({ fields, values }: SubmissionItem): {
  answered: number;
  total: number;
} {
  const { answers, visiblePaths } = evaluateValues(fields, values);
  const questions = fields.filter((field) => isQuestion(field) && visiblePaths.includes(field.key));
  const answered = questions.filter(({ key }) => (answers[key] ?? false) !== false);
  return { answered: answered.length, total: questions.length };
}

/** The server's error codes by answer path. It names an answer by its path or by an id in it. */
export function mapRefusedAnswers({
  fields,
  values,
  failure,
}: SubmissionItem): Record<string, string> {
  if (!failure) return {};
  const { entries, visiblePaths } = evaluateValues(fields, values);
  const valuesByPath = new Map(entries.map(({ path, value }) => [path, [value].flat()]));
  const codes = Object.entries(failure.fields);
  return Object.fromEntries(
    visiblePaths.flatMap((path) =>
      codes
        .filter(([name]) => name === path || valuesByPath.get(path)?.includes(name))
        .map(([, code]) => [path, code]),
    ),
  );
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
