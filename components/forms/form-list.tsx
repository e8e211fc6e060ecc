import { router } from "expo-router";
import { useState, type ComponentProps, type ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { useStartForm } from "~/components/fill/use-start-form";
import { SiteSelector } from "~/components/sites/site-selector";
import type { EmptyState } from "~/components/ui/empty-state";
import { IconTile } from "~/components/ui/icon-tile";
import { RecordList } from "~/components/ui/record-list";
import { SearchField } from "~/components/ui/search-field";
import type { PublishedForm } from "~/lib/api/generated";
import { matchesSearch } from "~/lib/format/text";
import { countQuestions } from "~/lib/forms/pages";
import { useHasRole } from "~/providers/account";
import { useSiteFormsQuery } from "~/services/forms";
import { useActiveSites, useSiteNames } from "~/services/sites";

import { useFormBadges } from "./use-form-badges";

function useEmptyState(refetch: () => void): ComponentProps<typeof EmptyState> {
  const { t } = useTranslation();
  const isAdmin = useHasRole(["admin"]);
  const refresh = { label: t("common.refresh"), icon: "refresh", onPress: refetch } as const;
  if (useActiveSites().length === 0) {
    return {
      icon: "map-marker-outline",
      title: t("forms.noSiteTitle"),
      message: t(isAdmin ? "forms.noSiteAdminMessage" : "forms.noSiteMessage"),
      action: isAdmin
        ? { label: t("home.setup.site"), icon: "plus", onPress: () => router.push("/sites") }
        : refresh,
    };
  }
  return {
    icon: "clipboard-text-outline",
    title: t("forms.emptyTitle"),
    message: t(isAdmin ? "forms.emptyAdminMessage" : "forms.emptyMessage"),
    action: isAdmin
      ? { label: t("forms.build"), icon: "plus", onPress: () => router.push("/builder") }
      : refresh,
  };
}

export function FormList(): ReactElement {
  const { t } = useTranslation();
  const getSiteName = useSiteNames();
  const forms = useSiteFormsQuery();
  const empty = useEmptyState(forms.refetch);
  const renderBadge = useFormBadges();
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
          trailing: renderBadge(form),
        })}
        columns={[
          { title: t("forms.form"), flex: 2, render: (form) => form.title },
          { title: t("modules.sites"), flex: 2, render: describeSites },
          { title: t("forms.length"), render: describeLength },
          { title: t("forms.status"), render: renderBadge },
        ]}
        onPressItem={startForm}
        isFiltered={search !== ""}
        empty={empty}
      />
      {siteSheet}
    </>
  );
}
