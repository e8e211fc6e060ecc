/** The shared input rules, with a message for an empty input that names it. */
import { z } from "zod";

import { emailSchema } from "~/lib/input-schemas";

export const accountEmailSchema = z.string().trim().min(1, "email_required").pipe(emailSchema);
export const currentPasswordSchema = z.string().min(1, "password_required");
