import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { Badge } from "~/components/ui/badge";
import { Button, type ButtonAction } from "~/components/ui/button";
import { RowGroup } from "~/components/ui/card";
import { ConfirmSheet } from "~/components/ui/confirm-sheet";
import { DetailRow } from "~/components/ui/detail-row";
import { IconTile } from "~/components/ui/icon-tile";
import { Notice } from "~/components/ui/notice";
import { RecordList } from "~/components/ui/record-list";
import { Sheet } from "~/components/ui/sheet";
import { showToast } from "~/components/ui/toast";
import type { ApiKeyOutput } from "~/lib/api/generated";
import { formatDate, formatDateTime } from "~/lib/format/dates";
import { describeError } from "~/lib/format/errors";
import { joinDetails } from "~/lib/format/text";
import { i18n } from "~/lib/i18n";
import { useApiKeysQuery, useRevokeApiKey } from "~/services/api-keys";

const STATUS_TONES = { active: "success", paused: "warning", revoked: "neutral" } as const;

function getKeyStatus(key: ApiKeyOutput): keyof typeof STATUS_TONES {
  if (key.revokedAt) return "revoked";
  return key.creatorActive ? "active" : "paused";
}

function renderStatus(key: ApiKeyOutput): ReactElement {
  const status = getKeyStatus(key);
  return <Badge tone={STATUS_TONES[status]} label={i18n.t(`integrations.statuses.${status}`)} />;
}

function describeScopes({ scopes }: ApiKeyOutput): string {
  return joinDetails(...scopes.map((scope) => i18n.t(`integrations.scopes.${scope}`)));
}

function describeLastUse({ lastUsedAt }: ApiKeyOutput): string {
  return lastUsedAt ? formatDateTime(lastUsedAt) : i18n.t("integrations.neverUsed");
}

function KeySheet({
  apiKey,
  onClose,
}: {
  apiKey: ApiKeyOutput;
  onClose: () => void;
}): ReactElement {
  const { t } = useTranslation();
  const revokeKey = useRevokeApiKey();
  const [isConfirming, setIsConfirming] = useState(false);
  const status = getKeyStatus(apiKey);

  function finishRevoking(): void {
    showToast(t("integrations.revoked"));
    onClose();
  }

  const revokeButton = status !== "revoked" && (
    <Button
      variant="dangerOutline"
      label={t("integrations.revokeKey")}
      onPress={() => setIsConfirming(true)}
      className="flex-1"
    />
  );
  return (
    <Sheet title={apiKey.name} footer={revokeButton} onClose={onClose}>
      {status === "paused" && (
        <Notice tone="warning" message={t("integrations.paused", { name: apiKey.creatorName })} />
      )}
      <RowGroup>
        <DetailRow label={t("integrations.key")} trailing={renderStatus(apiKey)}>
          {`${apiKey.prefix}…`}
        </DetailRow>
        <DetailRow label={t("integrations.access")}>{describeScopes(apiKey)}</DetailRow>
        <DetailRow label={t("integrations.lastUsed")}>{describeLastUse(apiKey)}</DetailRow>
        <DetailRow label={t("integrations.created")}>
          {joinDetails(apiKey.creatorName, formatDate(apiKey.createdAt))}
        </DetailRow>
      </RowGroup>
      {isConfirming && (
        <ConfirmSheet
          isDestructive
          title={t("integrations.revokeTitle", { name: apiKey.name })}
          description={t("integrations.revokeMessage")}
          confirmLabel={t("integrations.revoke")}
          isLoading={revokeKey.isPending}
          onConfirm={() =>
            revokeKey.mutate({ path: { id: apiKey.id } }, { onSuccess: finishRevoking })
          }
          onClose={() => setIsConfirming(false)}
          error={revokeKey.error ? describeError(revokeKey.error) : undefined}
        />
      )}
    </Sheet>
  );
}

export function ApiKeyList({ createAction }: { createAction: ButtonAction }): ReactElement {
  const { t } = useTranslation();
  const [openKey, setOpenKey] = useState<ApiKeyOutput | null>(null);
  return (
    <>
      <RecordList
        query={useApiKeysQuery()}
        describeRow={(key) => ({
          title: key.name,
          subtitle: `${describeScopes(key)}\n${key.lastUsedAt ? t("integrations.lastUsedAt", { time: describeLastUse(key) }) : t("integrations.notUsedYet")}`,
          leading: <IconTile icon="key-outline" tone={key.revokedAt ? "neutral" : "primary"} />,
          trailing: getKeyStatus(key) === "active" ? null : renderStatus(key),
        })}
        columns={[
          { title: t("common.name"), flex: 2, render: (key) => key.name },
          { title: t("integrations.key"), render: (key) => `${key.prefix}…` },
          { title: t("integrations.access"), flex: 2, render: describeScopes },
          { title: t("integrations.lastUsed"), render: describeLastUse },
          { title: t("common.status"), render: renderStatus },
        ]}
        onPressItem={setOpenKey}
        empty={{
          icon: "key-outline",
          title: t("integrations.noKeysTitle"),
          message: t("integrations.noKeysMessage"),
          action: createAction,
        }}
      />
      {openKey && <KeySheet apiKey={openKey} onClose={() => setOpenKey(null)} />}
    </>
  );
}
