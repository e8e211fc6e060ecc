import type { ReactElement } from "react";
import { useFormContext, useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { z } from "zod";

import { SitesField } from "~/components/sites/sites-field";
import { BoundField } from "~/components/ui/bound-field";
import { SelectField } from "~/components/ui/select-field";
import type { Role } from "~/lib/api/generated";
import { lineSchema } from "~/lib/input-schemas";
import { ALL_ROLES, STAFF_ROLES } from "~/lib/roles";

const SITE_ROLES: Role[] = ["supervisor", "employee"];
const ROLE_CHOICES = ["employee", "supervisor", "admin"] as const;

export const accessSchema = z
  .object({ name: lineSchema, role: z.enum(ALL_ROLES), siteIds: z.array(z.string()) })
  .refine(({ role, siteIds }) => !SITE_ROLES.includes(role) || siteIds.length > 0, {
    path: ["siteIds"],
    message: "site_required",
  });

/** A staff member's role and sites, inside a `FormProvider` whose schema extends `accessSchema`. */
export function AccessFields(): ReactElement | null {
  const { t } = useTranslation();
  const { control } = useFormContext<z.infer<typeof accessSchema>>();
  const role = useWatch({ control, name: "role" });
  const options = ROLE_CHOICES.map((value) => ({
    value,
    label: t(`roles.${value}`),
    description: t(`team.roleHints.${value}`),
  }));
  if (!STAFF_ROLES.includes(role)) return null;
  return (
    <>
      <BoundField
        control={control}
        name="role"
        render={(field) => <SelectField label={t("team.role")} options={options} {...field} />}
      />
      {SITE_ROLES.includes(role) && (
        <BoundField
          control={control}
          name="siteIds"
          render={({ value, ...field }) => <SitesField isRequired values={value} {...field} />}
        />
      )}
    </>
  );
}
