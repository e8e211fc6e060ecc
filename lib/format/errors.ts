import { parseFailure } from "~/lib/api/errors";
import { i18n } from "~/lib/i18n";

/** The user's text for an API error code: `errors.<code>`, or a general message. */
export function describeErrorCode(code: string): string {
  return i18n.t(`errors.${code}`, { defaultValue: i18n.t("errors.unknown") });
}

export function describeError(error: unknown): string {
  return describeErrorCode(parseFailure(error).code);
}

/** The user's text for the code of one field, from the API or from a zod schema. */
export function describeFieldCode(code: string): string {
  return i18n.t(`errors.${code}`, { defaultValue: i18n.t("errors.invalid") });
}
