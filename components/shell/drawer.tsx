import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import Animated, { SlideInRight } from "react-native-reanimated";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { AppModal } from "~/components/ui/app-modal";
import { IconButton } from "~/components/ui/icon-button";
import { Backdrop } from "~/components/ui/sheet";

import { AccountSummary, Menu } from "./menu";

const PANEL_STYLE = { flex: 1, width: "80%", maxWidth: 340, alignSelf: "flex-end" } as const;

/** The menu button and the drawer that it opens from the right. */
export function DrawerButton(): ReactElement {
  const { t } = useTranslation();
  const { top, bottom } = useSafeAreaInsets();
  const [isOpen, setIsOpen] = useState(false);
  const closeDrawer = (): void => setIsOpen(false);
  return (
    <>
      <IconButton icon="menu" label={t("shell.menu")} onPress={() => setIsOpen(true)} />
      {isOpen && (
        <AppModal transparent label={t("shell.menu")} onClose={closeDrawer}>
          <Backdrop onPress={closeDrawer} />
          <Animated.View entering={SlideInRight.duration(180)} style={PANEL_STYLE}>
            <View
              onAccessibilityEscape={closeDrawer}
              className="flex-1 bg-surface px-3"
              style={{ paddingTop: top + 8, paddingBottom: bottom }}
            >
              <View className="border-b border-border pb-1">
                <AccountSummary />
              </View>
              <Menu onNavigate={closeDrawer} />
            </View>
          </Animated.View>
        </AppModal>
      )}
    </>
  );
}
