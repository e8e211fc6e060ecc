import type { ReactElement } from "react";

import { IconTile } from "~/components/ui/icon-tile";
import { ListRow } from "~/components/ui/list-row";
import type { Certification } from "~/lib/api/generated";

import { CertificationBadge, STATUS_APPEARANCES } from "./compliance-badge";
import { useExpiry } from "./use-expiry";

export function CertificationRow({
  record,
  onPress,
}: {
  record: Certification;
  onPress: () => void;
}): ReactElement {
  const { getStatus, describeExpiry } = useExpiry();
  const status = getStatus(record.expiresOn);
  const icon = record.certificateMediaId ? "file-certificate-outline" : "school-outline";
  return (
    <ListRow
      title={record.courseName}
      subtitle={describeExpiry(record.expiresOn)}
      leading={<IconTile icon={icon} tone={STATUS_APPEARANCES[status].tone} />}
      trailing={<CertificationBadge status={status} />}
      onPress={onPress}
    />
  );
}
