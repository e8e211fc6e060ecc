import { useLocalSearchParams } from "expo-router";
import { z } from "zod";

import type { RedeemCodeInput } from "~/lib/api/generated";
import { useSubmitForm, type SubmitForm } from "~/lib/hooks/use-submit-form";
import { lineSchema, newPasswordSchema } from "~/lib/input-schemas";

const schema = z.object({ code: lineSchema, password: newPasswordSchema });

export type CodeForm = SubmitForm<RedeemCodeInput, RedeemCodeInput>;

/** The invite or reset code in the route's `?code=`, or "" without one. */
export function useLinkCode(): string {
  return useLocalSearchParams<{ code?: string }>().code ?? "";
}

/** Sets a password with an invite or reset code. */
export function useCodeForm(onSubmit: (body: RedeemCodeInput) => Promise<void>): CodeForm {
  return useSubmitForm({ schema, defaultValues: { code: useLinkCode(), password: "" }, onSubmit });
}
