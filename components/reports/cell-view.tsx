import type { ReactElement } from "react";

import { Badge } from "~/components/ui/badge";
import { Text } from "~/components/ui/text";
import type { Tone } from "~/components/ui/tones";
import type { ReportColumn } from "~/lib/api/generated";

import { formatCell, type Cell } from "./labels";

const MAX_LINE_COUNT = 3;
const ENUM_TONES: Record<string, Tone> = {
  acknowledged: "success",
  approved: "success",
  closed: "success",
  done: "success",
  inService: "success",
  ok: "success",
  signedOff: "success",
  due: "primary",
  open: "primary",
  submitted: "primary",
  doneLate: "warning",
  expiring: "warning",
  outstanding: "warning",
  expired: "danger",
  high: "danger",
  missed: "danger",
  outOfService: "danger",
  rejected: "danger",
};

export function CellView({
  column,
  cell,
  isAlignedRight,
}: {
  column: ReportColumn;
  cell: Cell;
  isAlignedRight?: boolean;
}): ReactElement {
  const text = formatCell(column, cell);
  if (typeof cell === "string" && column.type === "enum") {
    return <Badge label={text} tone={ENUM_TONES[cell]} />;
  }
  if (typeof cell === "string" && column.type === "choice" && column.flaggedOptions.length > 0) {
    if (column.flaggedOptions.includes(cell))
      return <Badge label={text} tone="danger" icon="close" />;
    if (column.unscoredOptions.includes(cell)) return <Badge label={text} />;
    return <Badge label={text} tone="success" icon="check" />;
  }
  return (
    <Text
      variant="caption"
      color={text ? "foreground" : "muted"}
      numberOfLines={MAX_LINE_COUNT}
      className={isAlignedRight ? "shrink text-right" : "shrink"}
    >
      {text || "–"}
    </Text>
  );
}
