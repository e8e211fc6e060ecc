import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Screen } from "~/components/shell/screen";
import { SegmentedControl } from "~/components/ui/segmented-control";

import { ApiKeyList } from "./api-key-list";
import { NewKeySheet } from "./new-key-sheet";
import { UnmatchedTagList } from "./unmatched-tag-list";

const TABS = ["keys", "unmatched"] as const;

export function IntegrationsScreen(): ReactElement {
  const { t } = useTranslation();
  const [tab, setTab] = useState<(typeof TABS)[number]>("keys");
  const [isCreating, setIsCreating] = useState(false);
  const createKey = {
    label: t("integrations.createKey"),
    icon: "plus",
    onPress: () => setIsCreating(true),
  } as const;
  return (
    <Screen
      title={t("modules.integrations")}
      layout="list"
      primaryAction={tab === "keys" ? createKey : undefined}
    >
      <View className="lg:max-w-md">
        <SegmentedControl
          options={TABS.map((value) => ({ value, label: t(`integrations.tabs.${value}`) }))}
          value={tab}
          onChange={setTab}
        />
      </View>
      {tab === "keys" ? <ApiKeyList createAction={createKey} /> : <UnmatchedTagList />}
      {isCreating && <NewKeySheet onClose={() => setIsCreating(false)} />}
    </Screen>
  );
}
