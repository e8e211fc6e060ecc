import { emailSchema, optionalLineSchema } from "~/lib/input-schemas";

/** Empty text is null. */
export const optionalEmailSchema = optionalLineSchema
  .transform((text) => text || null)
  .pipe(emailSchema.nullable());
