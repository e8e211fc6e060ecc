import { useMutation, useQuery } from "@tanstack/react-query";

import {
  changePasswordMutation,
  listTimezonesOptions,
  updateOrganisationMutation,
  updateProfileMutation,
} from "~/lib/api/generated/@tanstack/react-query.gen";
import { useDeviceServices } from "~/providers/device";

import { useApiMutation } from "./mutation";

/** For a change to the session's user. The change is saved even when the renewal fails. */
export function useSessionRenewal(): { onSuccess: () => Promise<void> } {
  const { session } = useDeviceServices();
  return { onSuccess: () => session.renewSession().catch(() => undefined) };
}

export const useTimezonesQuery = () => useQuery(listTimezonesOptions());

export const useUpdateOrganisation = () =>
  useApiMutation({ ...updateOrganisationMutation(), ...useSessionRenewal() }, ["roster"]);

export const useUpdateProfile = () =>
  useApiMutation({ ...updateProfileMutation(), ...useSessionRenewal() }, ["users"]);

export const useChangePassword = () => useMutation(changePasswordMutation());
