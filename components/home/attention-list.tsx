import { router } from "expo-router";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { RowGroup } from "~/components/ui/card";
import { IconTile } from "~/components/ui/icon-tile";
import { ListRow } from "~/components/ui/list-row";
import { Section } from "~/components/ui/section";

import { useAttentionItems } from "./use-attention-items";

export function AttentionList(): ReactElement | null {
  const { t } = useTranslation();
  const items = useAttentionItems();
  if (items.length === 0) return null;
  return (
    <Section title={t("home.needsYou")}>
      <RowGroup>
        {items.map(({ title, subtitle, icon, tone, href }) => (
          <ListRow
            key={title}
            title={title}
            subtitle={subtitle}
            leading={<IconTile icon={icon} tone={tone} />}
            onPress={() => router.push(href)}
          />
        ))}
      </RowGroup>
    </Section>
  );
}
