import { zodResolver } from "@hookform/resolvers/zod";
import {
  get,
  useForm,
  type DefaultValues,
  type FieldValues,
  type Path,
  type UseFormReturn,
} from "react-hook-form";
import type { z } from "zod";

import { isConnectionFailure, parseFailure } from "~/lib/api/errors";
import { describeError } from "~/lib/format/errors";

interface SubmitFormOptions<Input extends FieldValues, Output> {
  schema: z.ZodType<Output, Input>;
  defaultValues: DefaultValues<Input>;
  onSubmit: (values: Output) => Promise<unknown>;
}

export interface SubmitForm<Input extends FieldValues, Output> extends UseFormReturn<
  Input,
  unknown,
  Output
> {
  submit: () => Promise<unknown>;
  isSubmitting: boolean;
  /** The message of a failure that belongs to no input. */
  submitError: string | undefined;
  isUnreachable: boolean;
}

/** A form that sends to the API and shows the API's field errors beside the same-named inputs. */
export function useSubmitForm<Input extends FieldValues, Output extends FieldValues>({
  schema,
  defaultValues,
  onSubmit,
}: SubmitFormOptions<Input, Output>): SubmitForm<Input, Output> {
  const form = useForm<Input, unknown, Output>({ resolver: zodResolver(schema), defaultValues });

  function showFailure(error: unknown): void {
    const fieldErrors = Object.entries(parseFailure(error).fields).filter(
      ([path]) => get(form.getValues(), path) !== undefined,
    );
    for (const [path, code] of fieldErrors) form.setError(path as Path<Input>, { message: code });
    if (fieldErrors.length > 0) return;
    const type = isConnectionFailure(error) ? "unreachable" : "refused";
    form.setError("root", { type, message: describeError(error) });
  }

  return {
    ...form,
    submit: () => form.handleSubmit((values) => onSubmit(values).catch(showFailure))(),
    isSubmitting: form.formState.isSubmitting,
    submitError: form.formState.errors.root?.message,
    isUnreachable: form.formState.errors.root?.type === "unreachable",
  };
}
