import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { z } from "zod";

import { BoundField } from "~/components/ui/bound-field";
import { FormSheet } from "~/components/ui/form-sheet";
import { FormTextField } from "~/components/ui/form-text-field";
import { SelectField } from "~/components/ui/select-field";
import { showToast } from "~/components/ui/toast";
import { SwitchField } from "~/components/ui/toggles";
import type { NewsOutput } from "~/lib/api/generated";
import { useSubmitForm } from "~/lib/hooks/use-submit-form";
import { choiceSchema, lineSchema, textSchema } from "~/lib/input-schemas";
import { useHasRole } from "~/providers/account";
import { useCreateNewsPost, useUpdateNewsPost } from "~/services/news";
import { useSiteSelection } from "~/services/sites";

/** The value of `siteId` that stands for the whole company. */
const COMPANY_SCOPE = "company";

const schema = z.object({
  title: lineSchema,
  body: textSchema,
  siteId: choiceSchema,
  push: z.boolean(),
});

interface PostSheetProps {
  post?: NewsOutput;
  onClose: () => void;
}

/** Composes a post, or edits the text of `post`. */
export function PostSheet({ post, onClose }: PostSheetProps): ReactElement {
  const { t } = useTranslation();
  const isAdmin = useHasRole(["admin"]);
  const { sites, selectedSite } = useSiteSelection();
  const createPost = useCreateNewsPost();
  const updatePost = useUpdateNewsPost();
  const scopeOptions = [
    ...(isAdmin ? [{ value: COMPANY_SCOPE, label: t("news.company") }] : []),
    ...sites.map((site) => ({ value: site.id, label: site.name })),
  ];
  const form = useSubmitForm({
    schema,
    defaultValues: {
      title: post?.title ?? "",
      body: post?.body ?? "",
      siteId: post || isAdmin ? COMPANY_SCOPE : (selectedSite?.id ?? ""),
      push: false,
    },
    async onSubmit({ siteId, push, ...content }) {
      if (post) await updatePost.mutateAsync({ path: { id: post.id }, body: content });
      else {
        const scope = siteId === COMPANY_SCOPE ? "company" : "site";
        const body = { ...content, push, scope, siteId: scope === "site" ? siteId : null } as const;
        await createPost.mutateAsync({ body });
      }
      showToast(t(post ? "news.saved" : "news.posted"));
      onClose();
    },
  });
  const { control } = form;
  return (
    <FormSheet
      form={form}
      title={t(post ? "news.editTitle" : "news.compose")}
      confirmLabel={t(post ? "common.save" : "news.publish")}
      onClose={onClose}
    >
      <FormTextField
        control={control}
        name="title"
        label={t("news.title")}
        enterKeyHint="next"
        onSubmitEditing={() => form.setFocus("body")}
      />
      <FormTextField control={control} name="body" label={t("news.body")} multiline />
      {!post && (
        <>
          <BoundField
            control={control}
            name="siteId"
            render={(field) => (
              <SelectField label={t("news.scope")} options={scopeOptions} {...field} />
            )}
          />
          <BoundField
            control={control}
            name="push"
            render={({ value, onChange }) => (
              <SwitchField
                label={t("news.push")}
                helpText={t("news.pushHint")}
                {...{ value, onChange }}
              />
            )}
          />
        </>
      )}
    </FormSheet>
  );
}
