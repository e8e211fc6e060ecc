/** Resolves the paths of the demo's records, through a user's API client. */
import { randomUUID } from "node:crypto";

import * as api from "~/lib/api/generated";
import type { Client } from "~/lib/api/generated/client";

export type PathResolver = (client: Client) => Promise<string>;

type ListOperation<Item> = (options: { client: Client }) => Promise<{ data: { items: Item[] } }>;

async function findItem<Item>(
  client: Client,
  listItems: ListOperation<Item>,
  isMatch: (item: Item) => boolean = () => true,
): Promise<Item> {
  const item = (await listItems({ client })).data.items.find(isMatch);
  if (!item) throw new Error(`the demo has no item that matches ${isMatch}`);
  return item;
}

/** Replaces `:id` in `pattern` with the id of the first matching item. */
export function buildRecordPath<Item extends { id: string }>(
  pattern: string,
  listItems: ListOperation<Item>,
  isMatch?: (item: Item) => boolean,
): PathResolver {
  return async (client) => pattern.replace(":id", (await findItem(client, listItems, isMatch)).id);
}

/** The path of a new draft of the form whose title starts with `titlePrefix`. */
export function buildFillPath(titlePrefix: string): PathResolver {
  return async (client) => {
    const form = await findItem(client, api.listForms, ({ title }) =>
      title.startsWith(titlePrefix),
    );
    const site = await findItem(client, api.listSites);
    return `/fill/${randomUUID()}?formId=${form.id}&siteId=${site.id}`;
  };
}

export function buildDocumentPath(suffix = ""): PathResolver {
  return buildRecordPath(`/documents/:id${suffix}`, api.listDocuments, (item) => item.requiresAck);
}

export const BUILDER_PATH = buildRecordPath("/builder/:id", api.listFormSummaries, ({ title }) =>
  title.startsWith("Forklift"),
);

export const FLAGGED_SUBMISSION_PATH = buildRecordPath(
  "/submissions/:id",
  api.listSubmissions,
  ({ status, flagCount }) => status === "submitted" && flagCount > 0,
);

export const SIGN_OFF_PATH = buildRecordPath("/submissions/:id", (options) =>
  api.listSubmissions({ ...options, query: { awaitingMe: true } }),
);
