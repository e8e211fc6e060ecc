import type { PropsWithChildren, ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { KeyboardAwareScrollView } from "react-native-keyboard-controller";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { LanguagePicker } from "~/components/settings/language-picker";
import { navigateBack } from "~/components/shell/navigation";
import { IconButton } from "~/components/ui/icon-button";
import { Logo } from "~/components/ui/logo";
import { Text } from "~/components/ui/text";
import { useDocumentTitle } from "~/lib/theme/web-document";

const KEYBOARD_CLEARANCE = 100;

interface AccountScreenProps {
  title: string;
  subtitle: string;
  hasBackButton?: boolean;
}

/** The frame of the screens before sign-in. */
export function AccountScreen({
  title,
  subtitle,
  hasBackButton = true,
  children,
}: PropsWithChildren<AccountScreenProps>): ReactElement {
  const { t } = useTranslation();
  const { top, bottom } = useSafeAreaInsets();
  useDocumentTitle(title);
  return (
    <View role="main" className="flex-1 bg-background lg:bg-canvas" style={{ paddingTop: top }}>
      <KeyboardAwareScrollView
        bottomOffset={KEYBOARD_CLEARANCE}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={{ flexGrow: 1, paddingBottom: bottom }}
      >
        <View className="grow items-center lg:justify-center lg:py-8">
          <View className="w-full max-w-[460px] grow gap-4 px-6 pb-4 pt-2 lg:grow-0 lg:rounded-3xl lg:border lg:border-border lg:bg-surface lg:px-10 lg:pb-10 lg:pt-4">
            <View className="-mx-2 -mb-4 min-h-12 flex-row items-center lg:-mx-6">
              {hasBackButton && (
                <IconButton
                  icon="chevron-left"
                  label={t("common.back")}
                  onPress={() => navigateBack("/sign-in")}
                />
              )}
              <View className="flex-1 items-end">
                <LanguagePicker variant="link" />
              </View>
            </View>
            {/* Collapses on a short phone, so that the buttons stay in view. */}
            <View className="-mb-4 max-h-10 grow" />
            <View className="items-center gap-2 pb-2">
              <Logo size={hasBackButton ? 56 : 84} />
              <Text role="heading" variant="title" className="pt-2 text-center">
                {title}
              </Text>
              <Text variant="caption" color="muted" className="text-center">
                {subtitle}
              </Text>
            </View>
            {children}
          </View>
        </View>
      </KeyboardAwareScrollView>
    </View>
  );
}
