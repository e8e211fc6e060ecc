import { useQuery } from "@tanstack/react-query";

import { listInvites, listUsers, type ListUsersData } from "~/lib/api/generated";
import {
  createInviteMutation,
  listInvitesQueryKey,
  listUsersQueryKey,
  resendInviteMutation,
  revokeInviteMutation,
  updateUserMutation,
} from "~/lib/api/generated/@tanstack/react-query.gen";
import { fetchAllPages } from "~/lib/api/pagination";

import { useSessionRenewal } from "./administration";
import { useApiMutation } from "./mutation";
import { usePagedQuery } from "./paged-query";

export const useUsersQuery = (query?: ListUsersData["query"]) =>
  usePagedQuery(listUsersQueryKey({ query }), (cursor) =>
    listUsers({ query: { ...query, cursor } }),
  );

export function useCompanyUsersQuery(companyId: string) {
  return useQuery({
    queryKey: listUsersQueryKey({ query: { companyId } }),
    queryFn: () => fetchAllPages(({ query }) => listUsers({ query: { ...query, companyId } })),
  });
}

export const useInvitesQuery = () =>
  useQuery({ queryKey: listInvitesQueryKey(), queryFn: () => fetchAllPages(listInvites) });

export const useUpdateUser = () =>
  useApiMutation({ ...updateUserMutation(), ...useSessionRenewal() }, ["users", "roster"]);

export const useCreateInvite = () => useApiMutation(createInviteMutation(), ["invites"]);
export const useResendInvite = () => useApiMutation(resendInviteMutation(), ["invites"]);
export const useRevokeInvite = () => useApiMutation(revokeInviteMutation(), ["invites"]);
