import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import Animated, { SlideInRight } from "react-native-reanimated";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { AppModal } from "~/components/ui/app-modal";
import { Backdrop } from "~/components/ui/backdrop";
import { IconButton } from "~/components/ui/icon-button";
import { useUnreadCount } from "~/services/notifications";

import { BellButton } from "./bell-button";
import { AccountSummary, Menu } from "./menu";

const PANEL_STYLE = { flex: 1, width: "85%", maxWidth: 320, alignSelf: "flex-end" } as const;

interface DrawerButtonProps {
  /** True when the header has no bell: the drawer holds it, and the button shows its count. */
  hasBell: boolean;
}

/** The menu button and the drawer that it opens from the right. */
export function DrawerButton({ hasBell }: DrawerButtonProps): ReactElement {
  const { t } = useTranslation();
  const { top, bottom } = useSafeAreaInsets();
  const [isOpen, setIsOpen] = useState(false);
  const unreadCount = useUnreadCount();
  const closeDrawer = (): void => setIsOpen(false);
  return (
    <>
      <IconButton
        icon="menu"
        label={t("shell.menu")}
        count={hasBell ? unreadCount : 0}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <AppModal transparent animationType="fade" label={t("shell.menu")} onClose={closeDrawer}>
          <Backdrop onPress={closeDrawer} />
          <Animated.View entering={SlideInRight.duration(180)} style={PANEL_STYLE}>
            <View
              onAccessibilityEscape={closeDrawer}
              className="flex-1 bg-surface px-3"
              style={{ paddingTop: top + 8, paddingBottom: bottom }}
            >
              <View className="flex-row items-center border-b border-border pb-1">
                <View className="flex-1">
                  <AccountSummary />
                </View>
                {hasBell && <BellButton onNavigate={closeDrawer} />}
              </View>
              <Menu onNavigate={closeDrawer} />
            </View>
          </Animated.View>
        </AppModal>
      )}
    </>
  );
}
