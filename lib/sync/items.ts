/** The stored format of unsent work. A change to it needs a new version and a migration. */
import { z } from "zod";

import type { FormField, SubmittedAction } from "~/lib/api/generated";

export const ITEM_FORMAT_VERSION = 1;

const jsonObjectSchema = z.record(z.string(), z.unknown());

const baseItemSchema = z.object({
  formatVersion: z.literal(ITEM_FORMAT_VERSION),
  id: z.string(),
  title: z.string(),
  /** `failed` is retried by Sync now; `refused` waits for the user. */
  status: z.enum(["draft", "queued", "failed", "refused"]),
  updatedAt: z.string(),
  /** Every file captured for the item, including those that it no longer uses. */
  files: z.array(
    z.object({ id: z.string(), kind: z.enum(["photo", "video", "document", "signature"]) }),
  ),
  /** The ids in `files` that the record refers to, and those that the server has confirmed. */
  attachmentIds: z.array(z.string()),
  uploadedIds: z.array(z.string()),
  failureCount: z.number(),
  /** Epoch milliseconds. */
  retryAt: z.number(),
  failure: z
    .object({
      code: z.string(),
      fields: z.record(z.string(), z.string()),
      status: z.number().nullish(),
    })
    .nullable(),
});

const draftActionSchema = z.object({
  id: z.string(),
  answerPath: z.string(),
  description: z.string(),
  assigneeId: z.string(),
  dueOn: z.string(),
  priority: z.enum(["low", "medium", "high"]),
}) satisfies z.ZodType<SubmittedAction>;

const submissionItemSchema = baseItemSchema.extend({
  type: z.literal("submission"),
  revision: z.number(),
  templateId: z.string(),
  templateVersion: z.number(),
  /** A copy, so that the draft keeps its own form version. */
  fields: z.array(z.custom<FormField>((field) => typeof field === "object")),
  siteId: z.string(),
  values: jsonObjectSchema,
  pageIndex: z.number(),
  startedAt: z.string(),
  rejectReason: z.string().nullable(),
  /** Corrective actions raised from flagged answers. They are sent in the same request. */
  actions: z.array(draftActionSchema).optional(),
  /** Set by Submit. */
  answers: jsonObjectSchema,
  submittedAt: z.string().nullable(),
});

/** Any other idempotent POST whose response repeats the item's id. */
const requestItemSchema = baseItemSchema.extend({
  type: z.literal("request"),
  url: z.string(),
  body: jsonObjectSchema,
  /** The OpenAPI tags whose queries the request changes. */
  tags: z.array(z.string()),
});

export const outboxItemSchema = z.discriminatedUnion("type", [
  submissionItemSchema,
  requestItemSchema,
]);

export type DraftAction = z.infer<typeof draftActionSchema>;
export type SubmissionItem = z.infer<typeof submissionItemSchema>;
export type RequestItem = z.infer<typeof requestItemSchema>;
export type OutboxItem = z.infer<typeof outboxItemSchema>;

/** The delivery state of an item that has not been attempted. */
export const INITIAL_DELIVERY = { failureCount: 0, retryAt: 0, failure: null } as const;

/** The files that the item's record refers to. */
export function listAttachments(item: OutboxItem): OutboxItem["files"] {
  return item.files.filter((file) => item.attachmentIds.includes(file.id));
}
