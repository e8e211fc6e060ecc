import { router } from "expo-router";
import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { Screen } from "~/components/shell/screen";
import { Badge } from "~/components/ui/badge";
import { IconTile } from "~/components/ui/icon-tile";
import { RecordList } from "~/components/ui/record-list";
import { SearchField } from "~/components/ui/search-field";
import { SegmentedControl } from "~/components/ui/segmented-control";
import type { FormSummary } from "~/lib/api/generated";
import { formatDateTime } from "~/lib/format/dates";
import { joinDetails, matchesSearch } from "~/lib/format/text";
import { useCreateForm, useFormSummariesQuery } from "~/services/form-builder";

import { StarterList } from "./starter-list";
import { TitleSheet } from "./title-sheet";

const TABS = ["own", "starters"] as const;
const STATUS_TONES = { draft: "warning", published: "success", retired: "neutral" } as const;

function OwnFormList({ onBrowseStarters }: { onBrowseStarters: () => void }): ReactElement {
  const { t } = useTranslation();
  const query = useFormSummariesQuery();
  const [search, setSearch] = useState("");
  const forms = query.data
    ?.filter((form) => matchesSearch(form.title, search))
    .sort((left, right) => Number(left.status === "retired") - Number(right.status === "retired"));
  const describeVersion = ({ version, hasUnpublishedChanges }: FormSummary): string =>
    version === 0
      ? t("builder.states.draft")
      : joinDetails(
          t("builder.versions.number", { version }),
          hasUnpublishedChanges && t("builder.unpublishedChanges"),
        );
  const renderStatus = ({ status }: FormSummary): ReactElement => (
    <Badge tone={STATUS_TONES[status]} label={t(`builder.statuses.${status}`)} />
  );
  return (
    <>
      {Boolean(query.data?.length) && (
        <SearchField label={t("forms.search")} value={search} onChange={setSearch} />
      )}
      <RecordList
        query={{ ...query, data: forms }}
        describeRow={(form) => ({
          title: form.title,
          subtitle: describeVersion(form),
          leading: <IconTile icon="clipboard-text-outline" />,
          trailing: renderStatus(form),
        })}
        columns={[
          { title: t("forms.form"), flex: 2.5, render: (form) => form.title },
          { title: t("builder.version"), flex: 1.5, render: describeVersion },
          { title: t("builder.edited"), render: (form) => formatDateTime(form.updatedAt) },
          { title: t("common.status"), render: renderStatus },
        ]}
        onPressItem={(form) => router.push(`/builder/${form.id}`)}
        isFiltered={search !== ""}
        empty={{
          icon: "form-select",
          title: t("forms.emptyTitle"),
          message: t("builder.emptyMessage"),
          action: { label: t("builder.browseStarters"), onPress: onBrowseStarters },
        }}
      />
    </>
  );
}

export function FormLibraryScreen(): ReactElement {
  const { t } = useTranslation();
  const createForm = useCreateForm();
  const [tab, setTab] = useState<(typeof TABS)[number]>("own");
  const [isCreating, setIsCreating] = useState(false);
  return (
    <Screen
      title={t("modules.builder")}
      layout="list"
      primaryAction={{ label: t("builder.newForm"), onPress: () => setIsCreating(true) }}
    >
      <SegmentedControl
        options={TABS.map((value) => ({ value, label: t(`builder.libraryTabs.${value}`) }))}
        value={tab}
        onChange={setTab}
      />
      {tab === "own" ? (
        <OwnFormList onBrowseStarters={() => setTab("starters")} />
      ) : (
        <StarterList onCopied={() => setTab("own")} />
      )}
      {isCreating && (
        <TitleSheet
          heading={t("builder.newForm")}
          createForm={(title) =>
            createForm.mutateAsync({ body: { title, fields: [], approverRole: "supervisor" } })
          }
          onClose={() => setIsCreating(false)}
        />
      )}
    </Screen>
  );
}
