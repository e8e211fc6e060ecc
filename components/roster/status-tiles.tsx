import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Pressable, View } from "react-native";

import { Icon } from "~/components/ui/icon";
import { Text } from "~/components/ui/text";
import { TONES } from "~/components/ui/tones";
import type { ComplianceStatus, RosterSummary } from "~/lib/api/generated";
import { formatNumber } from "~/lib/format/numbers";
import { useIsNarrow } from "~/lib/hooks/use-is-narrow";

import { STATUS_APPEARANCES } from "./compliance-badge";

const STATUSES = ["ok", "expiring", "expired"] as const;

interface StatusTilesProps {
  summary: RosterSummary | undefined;
  value: ComplianceStatus | undefined;
  onChange: (status: ComplianceStatus | undefined) => void;
}

/** The count of each badge. Pressing a tile filters by it, and pressing it again clears that. */
export function StatusTiles({ summary, value, onChange }: StatusTilesProps): ReactElement {
  const { t } = useTranslation();
  const labelVariant = useIsNarrow() ? "smallStrong" : "captionStrong";
  return (
    <View className="flex-row gap-2 lg:gap-3">
      {STATUSES.map((status) => {
        const { background, color } = TONES[STATUS_APPEARANCES[status].tone];
        const isSelected = status === value;
        const outline = isSelected ? "border-primary" : "border-transparent";
        return (
          <Pressable
            key={status}
            role="button"
            aria-pressed={isSelected}
            accessibilityState={{ selected: isSelected }}
            onPress={() => onChange(isSelected ? undefined : status)}
            className={`flex-1 rounded-2xl border-2 px-2.5 py-2 lg:px-4 active:opacity-70 ${background} ${outline}`}
          >
            <View className="flex-row items-center justify-between">
              <Text variant="title" color={color} maxFontSizeMultiplier={1.3}>
                {summary ? formatNumber(summary[status] ?? 0) : "–"}
              </Text>
              {isSelected && <Icon name="filter" size={18} color={color} />}
            </View>
            <Text variant={labelVariant} color={color} maxFontSizeMultiplier={1.3}>
              {t(`roster.counts.${status}`)}
            </Text>
          </Pressable>
        );
      })}
    </View>
  );
}
