import { router } from "expo-router";
import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { useStartForm } from "~/components/fill/use-start-form";
import { SiteSelector } from "~/components/sites/site-selector";
import { IconTile } from "~/components/ui/icon-tile";
import { RecordList } from "~/components/ui/record-list";
import { SearchField } from "~/components/ui/search-field";
import type { PublishedForm } from "~/lib/api/generated";
import { matchesSearch } from "~/lib/format/text";
import { countQuestions } from "~/lib/forms/pages";
import { useHasRole } from "~/providers/account";
import { useSiteFormsQuery } from "~/services/forms";
import { useSiteNames } from "~/services/sites";

export function FormList(): ReactElement {
  const { t } = useTranslation();
  const isAdmin = useHasRole(["admin"]);
  const getSiteName = useSiteNames();
  const forms = useSiteFormsQuery();
  const { startForm, siteSheet } = useStartForm();
  const [search, setSearch] = useState("");
  const describeLength = (form: PublishedForm): string =>
    t("forms.questionCount", { count: countQuestions(form.fields) });
  const describeSites = ({ siteIds = [] }: PublishedForm): string =>
    siteIds.map(getSiteName).filter(Boolean).join(", ") || t("sites.all");
  return (
    <>
      <SearchField label={t("forms.search")} value={search} onChange={setSearch} />
      <SiteSelector />
      <RecordList
        query={{ ...forms, data: forms.data?.filter((form) => matchesSearch(form.title, search)) }}
        describeRow={(form) => ({
          title: form.title,
          subtitle: describeLength(form),
          leading: <IconTile icon="clipboard-text-outline" />,
        })}
        columns={[
          { title: t("forms.form"), flex: 2, render: (form) => form.title },
          { title: t("modules.sites"), flex: 2, render: describeSites },
          { title: t("forms.length"), render: describeLength },
        ]}
        onPressItem={startForm}
        isFiltered={search !== ""}
        empty={{
          icon: "clipboard-text-outline",
          title: t("forms.emptyTitle"),
          message: t(isAdmin ? "forms.emptyAdminMessage" : "forms.emptyMessage"),
          action: isAdmin
            ? { label: t("forms.build"), icon: "plus", onPress: () => router.push("/builder") }
            : { label: t("common.refresh"), icon: "refresh", onPress: forms.refetch },
        }}
      />
      {siteSheet}
    </>
  );
}
