import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { Badge } from "~/components/ui/badge";
import { Button } from "~/components/ui/button";
import { RowGroup } from "~/components/ui/card";
import { ConfirmSheet } from "~/components/ui/confirm-sheet";
import { EmptyState } from "~/components/ui/empty-state";
import { IconTile } from "~/components/ui/icon-tile";
import { ListRow } from "~/components/ui/list-row";
import { QueryState } from "~/components/ui/query-state";
import { Sheet } from "~/components/ui/sheet";
import type { FormField } from "~/lib/api/generated";
import { formatDateTime } from "~/lib/format/dates";
import { joinDetails } from "~/lib/format/text";
import { useFormVersionQuery, useFormVersionsQuery } from "~/services/form-builder";

import { useBuilder, useFormDraft } from "./builder-session";
import { FormPreview } from "./form-preview";

function VersionSheet({
  version,
  onClose,
}: {
  version: number;
  onClose: () => void;
}): ReactElement {
  const { t } = useTranslation();
  const builder = useBuilder();
  const query = useFormVersionQuery(
    useFormDraft((state) => state.stored.id),
    version,
  );
  const [isConfirming, setIsConfirming] = useState(false);

  // Settings stay as they are, so that an old version cannot turn confidentiality off unnoticed.
  function copyFieldsToDraft(fields: FormField[]): void {
    builder.updateSettings({ fields });
    builder.resetView();
    builder.view.setState({ tab: "fields" });
  }

  return (
    <Sheet title={t("builder.versions.number", { version })} isScrollable={false} onClose={onClose}>
      <QueryState query={query}>
        {({ fields }) => (
          <>
            <FormPreview fields={fields} />
            <Button
              variant="link"
              size="compact"
              icon="history"
              label={t("builder.versions.reuse")}
              onPress={() => setIsConfirming(true)}
            />
            {isConfirming && (
              <ConfirmSheet
                isDestructive
                title={t("builder.versions.reuseTitle")}
                description={t("builder.versions.reuseMessage", { version })}
                confirmLabel={t("builder.versions.replace")}
                onConfirm={() => copyFieldsToDraft(fields)}
                onClose={() => setIsConfirming(false)}
              />
            )}
          </>
        )}
      </QueryState>
    </Sheet>
  );
}

export function VersionsTab(): ReactElement {
  const { t } = useTranslation();
  const form = useFormDraft((state) => state.stored);
  const query = useFormVersionsQuery(form.id);
  const [openVersion, setOpenVersion] = useState<number | null>(null);
  if (form.version === 0) {
    return (
      <EmptyState
        icon="history"
        title={t("builder.versions.noneTitle")}
        message={t("builder.versions.none")}
      />
    );
  }
  return (
    <QueryState query={query}>
      {(versions) => (
        <>
          <RowGroup>
            {versions.map(({ version, title, publishedAt, publishedByName }) => (
              <ListRow
                key={version}
                title={joinDetails(
                  t("builder.versions.number", { version }),
                  title !== form.title && title,
                )}
                subtitle={joinDetails(formatDateTime(publishedAt), publishedByName)}
                leading={<IconTile icon="history" />}
                trailing={
                  form.status === "published" && version === form.version ? (
                    <Badge tone="success" label={t("builder.statuses.published")} />
                  ) : undefined
                }
                onPress={() => setOpenVersion(version)}
              />
            ))}
          </RowGroup>
          {openVersion !== null && (
            <VersionSheet version={openVersion} onClose={() => setOpenVersion(null)} />
          )}
        </>
      )}
    </QueryState>
  );
}
