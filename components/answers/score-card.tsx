import type { PropsWithChildren, ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Badge } from "~/components/ui/badge";
import { Card } from "~/components/ui/card";
import { Text } from "~/components/ui/text";
import { formatScore } from "~/lib/format/numbers";
import { useIsWide } from "~/lib/hooks/use-is-wide";

/** Renders nothing for a form without scored answers. `children` are further badges. */
export function ScoreCard({
  score,
  flagCount,
  children,
}: PropsWithChildren<{ score: number | null; flagCount: number }>): ReactElement | null {
  const { t } = useTranslation();
  const isWide = useIsWide();
  if (score === null) return null;
  return (
    <Card variant={isWide ? "plain" : "muted"} className="flex-row items-center justify-between">
      <View>
        <Text variant="caption" color="muted">
          {t("answers.score")}
        </Text>
        <Text variant="title">{formatScore(score)}</Text>
      </View>
      <View className="shrink items-end gap-1.5">
        {flagCount > 0 && (
          <Badge
            tone="danger"
            icon="flag-outline"
            label={t("answers.failedItems", { count: flagCount })}
          />
        )}
        {children}
      </View>
    </Card>
  );
}
