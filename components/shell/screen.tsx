import { usePathname } from "expo-router";
import {
  useState,
  type PropsWithChildren,
  type ReactElement,
  type ReactNode,
  type Ref,
} from "react";
import { RefreshControl, View } from "react-native";
import {
  KeyboardAwareScrollView,
  KeyboardStickyView,
  type KeyboardAwareScrollViewRef,
} from "react-native-keyboard-controller";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { Button, ButtonScaleLimitContext, type ButtonAction } from "~/components/ui/button";
import { ForbiddenListContext } from "~/components/ui/forbidden-list";
import { IconButton } from "~/components/ui/icon-button";
import { UnavailableState } from "~/components/ui/query-state";
import { useIsWide } from "~/lib/hooks/use-is-wide";
import { useDocumentTitle } from "~/lib/theme/web-document";

import { BackButton, PhoneHeader, WideHeader, type HeaderProps } from "./screen-header";

// Keeps the focused input and its error clear of the bottom bar.
const KEYBOARD_CLEARANCE = 120;
// Lets two buttons share the bottom bar of a phone.
const MAX_FOOTER_FONT_SCALE = 1.5;
const HIDDEN_STYLE = { display: "none" } as const;

interface ScreenProps extends HeaderProps {
  /** A round floating button on a phone, and a header button on a wide screen. */
  primaryAction?: ButtonAction;
  /** The buttons of the bottom bar, which stays above the keyboard. */
  footer?: ReactNode;
  /** `reading` scrolls a narrow column, `scroll` the full width; `list` leaves it to a child. */
  layout?: "reading" | "scroll" | "list";
  /** Names the browser's tab in place of `title`. */
  documentTitle?: string;
  onRefresh?: () => Promise<unknown>;
  scrollRef?: Ref<KeyboardAwareScrollViewRef>;
}

/** The frame of every signed-in screen: header, body, main action and safe areas. */
export function Screen({
  primaryAction: requestedAction,
  footer,
  layout = "reading",
  onRefresh,
  scrollRef,
  documentTitle,
  children,
  ...header
}: PropsWithChildren<ScreenProps>): ReactElement {
  const isWide = useIsWide();
  const { top, bottom, left, right } = useSafeAreaInsets();
  const [isNested] = useState(usePathname().split("/").length > 2);
  const [isRefreshing, setIsRefreshing] = useState(false);
  const [isForbidden, setIsForbidden] = useState(false);
  const primaryAction = isForbidden ? undefined : requestedAction;
  useDocumentTitle(documentTitle ?? header.title);
  const columnClasses = `w-full px-4 lg:px-8 ${layout === "reading" ? "lg:max-w-[820px]" : ""}`;
  const bottomClearance = (footer ? 16 : bottom + 24) + (primaryAction && !isWide ? 72 : 0);

  function refreshContent(): void {
    setIsRefreshing(true);
    void onRefresh?.().finally(() => setIsRefreshing(false));
  }

  return (
    <View
      role="main"
      className="flex-1 bg-background lg:bg-canvas"
      style={{ paddingTop: top, paddingLeft: left, paddingRight: right }}
    >
      {isWide ? (
        <WideHeader
          {...header}
          leading={header.leading ?? (isNested && <BackButton />)}
          actions={
            <>
              {header.actions}
              {primaryAction && <Button size="compact" icon="plus" {...primaryAction} />}
            </>
          }
        />
      ) : (
        <PhoneHeader {...header} />
      )}
      <View className="flex-1">
        {layout === "list" ? (
          <>
            {isForbidden && <UnavailableState reason="forbidden" />}
            {/* The list stays mounted, so that it can report when its query succeeds. */}
            <View
              className={`flex-1 gap-3 ${columnClasses}`}
              style={isForbidden ? HIDDEN_STYLE : undefined}
            >
              <ForbiddenListContext value={setIsForbidden}>{children}</ForbiddenListContext>
            </View>
          </>
        ) : (
          <KeyboardAwareScrollView
            ref={scrollRef}
            bottomOffset={KEYBOARD_CLEARANCE}
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={{ flexGrow: 1, paddingBottom: bottomClearance }}
            refreshControl={
              onRefresh && <RefreshControl refreshing={isRefreshing} onRefresh={refreshContent} />
            }
          >
            <View className={`grow gap-3 ${columnClasses}`}>{children}</View>
          </KeyboardAwareScrollView>
        )}
        {primaryAction && !isWide && (
          <View className="absolute right-4" style={{ bottom: (footer ? 0 : bottom) + 20 }}>
            <IconButton variant="floating" {...primaryAction} icon={primaryAction.icon ?? "plus"} />
          </View>
        )}
      </View>
      {footer ? (
        <KeyboardStickyView offset={{ opened: bottom }}>
          <View
            className="border-t border-border bg-background pt-3"
            style={{ paddingBottom: bottom + 12 }}
          >
            <View className={`flex-row gap-3 ${columnClasses}`}>
              <ButtonScaleLimitContext value={MAX_FOOTER_FONT_SCALE}>
                {footer}
              </ButtonScaleLimitContext>
            </View>
          </View>
        </KeyboardStickyView>
      ) : null}
    </View>
  );
}
