import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { CAN_SCAN, LabelCamera } from "~/components/equipment/label-camera";
import { Button } from "~/components/ui/button";
import { Notice } from "~/components/ui/notice";
import { Sheet } from "~/components/ui/sheet";

const INVITE_LINK_PATTERN = /\/join\?code=([\w-]+)$/;

function ScanInviteSheet({
  onScan,
  onClose,
}: {
  onScan: (code: string) => void;
  onClose: () => void;
}): ReactElement {
  const { t } = useTranslation();
  const [isUnrecognised, setIsUnrecognised] = useState(false);

  function readInviteLink(link: string): void {
    const code = INVITE_LINK_PATTERN.exec(link)?.[1];
    setIsUnrecognised(!code);
    if (!code) return;
    onClose();
    onScan(code);
  }

  return (
    <Sheet title={t("team.scan.action")} onClose={onClose}>
      <LabelCamera subject="team" onScan={readInviteLink} />
      {isUnrecognised && <Notice message={t("team.scan.notInvite")} />}
    </Sheet>
  );
}

/** Reports the code in an invite's QR code. Renders nothing where scanning is unavailable. */
export function ScanInviteButton({
  onScan,
}: {
  onScan: (code: string) => void;
}): ReactElement | null {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  if (!CAN_SCAN) return null;
  return (
    <>
      <Button
        variant="outline"
        icon="qrcode-scan"
        label={t("team.scan.action")}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && <ScanInviteSheet onScan={onScan} onClose={() => setIsOpen(false)} />}
    </>
  );
}
