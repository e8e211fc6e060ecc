import { listApiKeys } from "~/lib/api/generated";
import {
  createApiKeyMutation,
  listApiKeysQueryKey,
  revokeApiKeyMutation,
} from "~/lib/api/generated/@tanstack/react-query.gen";

import { useApiMutation } from "./mutation";
import { usePagedQuery } from "./paged-query";

export const useApiKeysQuery = () =>
  usePagedQuery(listApiKeysQueryKey(), (cursor) => listApiKeys({ query: { cursor } }));

export const useCreateApiKey = () => useApiMutation(createApiKeyMutation(), ["api_keys"]);
export const useRevokeApiKey = () => useApiMutation(revokeApiKeyMutation(), ["api_keys"]);
