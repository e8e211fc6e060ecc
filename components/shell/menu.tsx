import { usePathname } from "expo-router";
import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Pressable, ScrollView, View } from "react-native";

import { Avatar } from "~/components/ui/avatar";
import type { ButtonAction } from "~/components/ui/button";
import { Icon, type IconName } from "~/components/ui/icon";
import { Text } from "~/components/ui/text";
import { joinDetails } from "~/lib/format/text";
import { mergeClasses } from "~/lib/theme/class-names";
import { useCurrentUser } from "~/providers/account";

import { useDestinations } from "./destinations";
import { openModule } from "./navigation";
import { SignOutSheet } from "./sign-out-sheet";

interface MenuItemProps extends ButtonAction {
  icon: IconName;
  color?: "primary" | "warning";
}

function MenuItem({ label, icon, color, onPress }: MenuItemProps): ReactElement {
  const isCurrent = color === "primary";
  return (
    <Pressable
      role="link"
      aria-current={isCurrent ? "page" : undefined}
      onPress={onPress}
      className={mergeClasses(
        "min-h-12 flex-row items-center gap-3 rounded-xl px-3 active:bg-control lg:min-h-[42px]",
        isCurrent && "bg-primary-tint",
      )}
    >
      <Icon name={icon} color={color ?? "muted"} />
      <Text variant={isCurrent ? "label" : "value"} color={color} className="flex-1">
        {label}
      </Text>
    </Pressable>
  );
}

export function AccountSummary(): ReactElement {
  const { t } = useTranslation();
  const user = useCurrentUser();
  return (
    <View className="flex-row items-center gap-3 p-3">
      <Avatar name={user.name} />
      <View className="flex-1">
        <Text variant="label" numberOfLines={1}>
          {user.name}
        </Text>
        <Text variant="caption" color="muted" numberOfLines={2}>
          {joinDetails(t(`roles.${user.role}`), user.organisationName)}
        </Text>
      </View>
    </View>
  );
}

export function Menu({ onNavigate }: { onNavigate?: () => void }): ReactElement {
  const { t } = useTranslation();
  const currentModule = `/${usePathname().split("/")[1]}`;
  const [isSigningOut, setIsSigningOut] = useState(false);
  return (
    <ScrollView role="navigation" contentContainerClassName="py-2">
      {useDestinations().map(({ name, href, icon }) => (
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
      <View className="h-3" />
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
