import { toNestErrors } from "@hookform/resolvers";
import { createContext } from "react";
import { useForm, type Resolver, type UseFormReturn } from "react-hook-form";
import type { View } from "react-native";

import type { FormField } from "~/lib/api/generated";
import type { LocalFile } from "~/lib/device/types";
import { evaluateValues, type FormValues } from "~/lib/forms/values";
import { useRequiredContext } from "~/lib/hooks/use-required-context";

export type AnswerForm = UseFormReturn<FormValues>;

/** What a field needs from its form. The value must be stable, or typing renders every field. */
export interface FillEnvironment {
  form: AnswerForm;
  /** Absent in the builder's preview. */
  siteId?: string;
  /** Registers a captured file with the draft. */
  addFile: (file: LocalFile) => void;
  scrollToView: (view: View) => void;
}

export const FillContext = createContext<FillEnvironment | null>(null);

export function useFillEnvironment(): FillEnvironment {
  return useRequiredContext(FillContext);
}

/** Each error's `type` is its violation code. */
function createResolver(fields: FormField[]): Resolver<FormValues> {
  return (values, _context, options) => {
    const violations = Object.entries(evaluateValues(fields, values).violations);
    if (violations.length === 0) return { values, errors: {} };
    const errors = Object.fromEntries(violations.map(([path, type]) => [path, { type }]));
    return { values: {}, errors: toNestErrors(errors, options) };
  };
}

export function useAnswerForm(fields: FormField[], defaultValues: FormValues): AnswerForm {
  return useForm({ resolver: createResolver(fields), defaultValues, shouldFocusError: false });
}
