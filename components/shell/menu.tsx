import { usePathname } from "expo-router";
import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { ScrollView, View } from "react-native";

import { Avatar } from "~/components/ui/avatar";
import type { ButtonAction } from "~/components/ui/button";
import { Icon, type IconName } from "~/components/ui/icon";
import { LinkPressable } from "~/components/ui/link-pressable";
import { Text } from "~/components/ui/text";
import { joinDetails } from "~/lib/format/text";
import { mergeClasses } from "~/lib/theme/class-names";
import { useCurrentUser } from "~/providers/account";

import { useDestinations, type DestinationGroup } from "./destinations";
import { getModulePath, openModule } from "./navigation";
import { SignOutSheet } from "./sign-out-sheet";

// The summary does not scroll, so its height comes out of the menu's.
const MAX_SUMMARY_FONT_SCALE = 1.3;

interface MenuItemProps extends ButtonAction {
  icon: IconName;
  color?: "primary" | "warning";
}

function MenuItem({ label, icon, color, onPress }: MenuItemProps): ReactElement {
  const isCurrent = color === "primary";
  return (
    <LinkPressable
      aria-current={isCurrent ? "page" : undefined}
      onPress={onPress}
      className={mergeClasses(
        "min-h-12 flex-row items-center gap-3 rounded-xl px-3 py-1 active:bg-control web:hover:bg-control web:lg:min-h-9",
        isCurrent && "bg-primary-tint",
      )}
    >
      <Icon name={icon} color={color ?? "muted"} />
      <Text
        variant={isCurrent ? "label" : "value"}
        color={color}
        className="flex-1 lg:text-[0.9375rem]"
      >
        {label}
      </Text>
    </LinkPressable>
  );
}

export function AccountSummary(): ReactElement {
  const { t } = useTranslation();
  const user = useCurrentUser();
  return (
    <View className="flex-row items-center gap-3 p-3">
      <Avatar name={user.name} />
      <View className="flex-1">
        <Text variant="label" numberOfLines={1} maxFontSizeMultiplier={MAX_SUMMARY_FONT_SCALE}>
          {user.name}
        </Text>
        <Text
          variant="caption"
          color="muted"
          numberOfLines={2}
          maxFontSizeMultiplier={MAX_SUMMARY_FONT_SCALE}
        >
          {joinDetails(t(`roles.${user.role}`), user.organisationName)}
        </Text>
      </View>
    </View>
  );
}

interface MenuProps {
  onNavigate?: () => void;
}

function MenuGroup({
  group,
  title,
  onNavigate,
}: MenuProps & { group: DestinationGroup; title?: string }): ReactElement {
  const { t } = useTranslation();
  const currentModule = getModulePath(usePathname());
  const destinations = useDestinations(group);
  return (
    <>
      {title && destinations.length > 0 ? (
        <Text variant="smallStrong" color="muted" className="px-3 pb-1 pt-3">
          {title}
        </Text>
      ) : null}
      {destinations.map(({ name, href, icon }) => (
        <MenuItem
          key={name}
          label={t(`modules.${name}`)}
          icon={icon}
          color={href === currentModule ? "primary" : undefined}
          onPress={() => {
            onNavigate?.();
            openModule(href);
          }}
        />
      ))}
    </>
  );
}

export function Menu({ onNavigate }: MenuProps): ReactElement {
  const { t } = useTranslation();
  const [isSigningOut, setIsSigningOut] = useState(false);
  return (
    <ScrollView role="navigation" contentContainerClassName="py-2">
      <MenuGroup group="work" onNavigate={onNavigate} />
      <MenuGroup group="records" title={t("shell.records")} onNavigate={onNavigate} />
      <MenuGroup group="administration" title={t("shell.administration")} onNavigate={onNavigate} />
      <View className="mx-3 my-2 border-t border-border" />
      <MenuGroup group="account" onNavigate={onNavigate} />
      <MenuItem
        label={t("shell.signOut")}
        icon="logout"
        color="warning"
        onPress={() => setIsSigningOut(true)}
      />
      {isSigningOut && <SignOutSheet onClose={() => setIsSigningOut(false)} />}
    </ScrollView>
  );
}
