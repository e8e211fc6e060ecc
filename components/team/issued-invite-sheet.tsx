import { setStringAsync } from "expo-clipboard";
import { Image } from "expo-image";
import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { Button } from "~/components/ui/button";
import { RowGroup } from "~/components/ui/card";
import { DetailRow } from "~/components/ui/detail-row";
import { Sheet } from "~/components/ui/sheet";
import type { IssuedInvite } from "~/lib/api/generated";

const QR_CODE_STYLE = { width: 220, height: 220, alignSelf: "center", borderRadius: 12 } as const;

export function IssuedInviteSheet({
  invite,
  onClose,
}: {
  invite: IssuedInvite;
  onClose: () => void;
}): ReactElement {
  const { t } = useTranslation();
  const [isCopied, setIsCopied] = useState(false);
  const footer = (
    <>
      <Button
        variant="outline"
        icon={isCopied ? "check" : "content-copy"}
        label={t(isCopied ? "team.copied" : "team.copyLink")}
        onPress={() => setStringAsync(invite.link).then(setIsCopied)}
        className="flex-1"
      />
      <Button label={t("common.done")} onPress={onClose} className="flex-1" />
    </>
  );
  return (
    <Sheet
      title={t("team.invited", { name: invite.name })}
      description={t("team.invitedMessage", { email: invite.email })}
      footer={footer}
      onClose={onClose}
    >
      <Image
        source={{ uri: invite.qrCode }}
        accessibilityLabel={t("team.qrCode")}
        cachePolicy="none"
        style={QR_CODE_STYLE}
      />
      <RowGroup>
        <DetailRow label={t("account.joinCode")}>{invite.code}</DetailRow>
        <DetailRow label={t("team.link")}>{invite.link}</DetailRow>
      </RowGroup>
    </Sheet>
  );
}
