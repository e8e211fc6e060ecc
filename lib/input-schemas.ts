/** Shared rules of typed input. Each message is a key under `errors` in the locale files. */
import { z } from "zod";

import { parseNumber } from "~/lib/forms/numbers";
import { MAX_TEXT_LENGTH } from "~/lib/forms/value-rules";

const MAX_LINE_LENGTH = 200;
const MIN_PASSWORD_LENGTH = 8;

export const optionalLineSchema = z.string().trim().max(MAX_LINE_LENGTH, "string_too_long");
export const lineSchema = optionalLineSchema.min(1, "required");
export const optionalTextSchema = z.string().trim().max(MAX_TEXT_LENGTH, "string_too_long");
export const textSchema = optionalTextSchema.min(1, "required");
/** The value of a picker; empty text is no choice. */
export const choiceSchema = z.string().min(1, "choice_required");
/** The value of a `DateField` that cannot stay empty. */
export const dateSchema = z
  .string()
  .nullable()
  .pipe(z.string("date_required").min(1, "date_required"));
export const emailSchema = lineSchema.pipe(z.email("invalid_email"));
export const newPasswordSchema = z.string().min(MIN_PASSWORD_LENGTH, "password_too_short");

/** Text from a number input; empty text is null. */
export const optionalNumberSchema = z
  .string()
  .refine((text) => text.trim() === "" || parseNumber(text) !== null, "invalid_number")
  .transform((text) => parseNumber(text));
