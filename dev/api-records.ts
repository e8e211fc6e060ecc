/** Creates records through the API, for the demo data and the browser tests. */
import { randomUUID } from "node:crypto";

import {
  createForm,
  createMedia,
  createSubmission,
  publishForm,
  type FormDetail,
  type FormInput,
  type MediaKind,
  type SubmissionInput,
  type SubmissionReceipt,
} from "~/lib/api/generated";

import type { ApiUser } from "./api-users";

export async function createPublishedForm(
  { client }: ApiUser,
  body: FormInput,
): Promise<FormDetail> {
  const { id } = (await createForm({ client, body })).data;
  return (await publishForm({ client, path: { id } })).data;
}

export async function uploadBytes(
  { client }: ApiUser,
  kind: MediaKind,
  bytes: Uint8Array,
): Promise<string> {
  const file = new Blob([new Uint8Array(bytes)]);
  return (await createMedia({ client, body: { id: randomUUID(), kind, file } })).data.id;
}

export async function submitAnswers(
  { client }: ApiUser,
  form: Pick<FormDetail, "id" | "version">,
  details: Pick<SubmissionInput, "siteId" | "answers"> & Partial<SubmissionInput>,
): Promise<SubmissionReceipt> {
  const sentAt = new Date().toISOString();
  const { submittedAt = sentAt } = details;
  const body = {
    id: randomUUID(),
    templateId: form.id,
    templateVersion: form.version,
    startedAt: submittedAt,
    submittedAt,
    sentAt,
    ...details,
  };
  return (await createSubmission({ client, body })).data;
}
