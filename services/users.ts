import { useQuery } from "@tanstack/react-query";

import { listInvites, listUsers } from "~/lib/api/generated";
import {
  createInviteMutation,
  listInvitesQueryKey,
  listUsersQueryKey,
} from "~/lib/api/generated/@tanstack/react-query.gen";
import { fetchAllPages } from "~/lib/api/pagination";

import { useApiMutation } from "./mutation";
import { usePagedQuery } from "./paged-query";

export const useUsersQuery = () =>
  usePagedQuery(listUsersQueryKey(), (cursor) => listUsers({ query: { cursor } }));

export const useInvitesQuery = () =>
  useQuery({ queryKey: listInvitesQueryKey(), queryFn: () => fetchAllPages(listInvites) });

export const useCreateInvite = () => useApiMutation(createInviteMutation(), ["invites"]);
