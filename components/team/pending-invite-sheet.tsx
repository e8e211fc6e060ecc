import { isPast } from "date-fns/isPast";
import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { Button } from "~/components/ui/button";
import { RowGroup } from "~/components/ui/card";
import { ConfirmSheet } from "~/components/ui/confirm-sheet";
import { DetailRow } from "~/components/ui/detail-row";
import { Sheet } from "~/components/ui/sheet";
import type { InviteOutput } from "~/lib/api/generated";
import { formatDate } from "~/lib/format/dates";
import { describeError } from "~/lib/format/errors";
import { useResendInvite, useRevokeInvite } from "~/services/users";

import { IssuedInviteSheet } from "./issued-invite-sheet";

export function PendingInviteSheet({
  invite,
  onClose,
}: {
  invite: InviteOutput;
  onClose: () => void;
}): ReactElement {
  const { t } = useTranslation();
  const resend = useResendInvite();
  const revoke = useRevokeInvite();
  const [isRevoking, setIsRevoking] = useState(false);
  const path = { id: invite.id };
  const footer = (
    <>
      <Button
        variant="dangerOutline"
        label={t("team.revoke")}
        onPress={() => setIsRevoking(true)}
        className="flex-1"
      />
      <Button
        icon="qrcode"
        label={t("team.resend")}
        isLoading={resend.isPending}
        onPress={() => resend.mutate({ path })}
        className="flex-1"
      />
    </>
  );
  return (
    <Sheet
      title={invite.name}
      description={t("team.resendHint")}
      footer={footer}
      error={resend.error ? describeError(resend.error) : undefined}
      onClose={onClose}
    >
      <RowGroup>
        <DetailRow label={t("account.email")}>{invite.email}</DetailRow>
        <DetailRow label={t("team.role")}>{t(`roles.${invite.role}`)}</DetailRow>
        <DetailRow label={t(isPast(invite.expiresAt) ? "team.expired" : "team.worksUntil")}>
          {formatDate(invite.expiresAt)}
        </DetailRow>
      </RowGroup>
      {resend.data && <IssuedInviteSheet invite={resend.data} onClose={onClose} />}
      {isRevoking && (
        <ConfirmSheet
          isDestructive
          title={t("team.revokeTitle", { name: invite.name })}
          description={t("team.revokeMessage")}
          confirmLabel={t("team.revoke")}
          isLoading={revoke.isPending}
          onConfirm={() => revoke.mutate({ path }, { onSuccess: onClose })}
          onClose={() => setIsRevoking(false)}
          error={revoke.error ? describeError(revoke.error) : undefined}
        />
      )}
    </Sheet>
  );
}
