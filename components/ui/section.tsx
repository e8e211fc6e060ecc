import type { PropsWithChildren, ReactElement } from "react";
import { View } from "react-native";

import { Button, type ButtonAction } from "./button";
import { Text } from "./text";

export function Section({
  title,
  action,
  children,
}: PropsWithChildren<{ title: string; action?: ButtonAction }>): ReactElement {
  return (
    <View className="gap-2.5 pt-1.5">
      <View className="flex-row items-center justify-between gap-3">
        <Text role="heading" aria-level={2} variant="heading" className="min-w-0 shrink">
          {title}
        </Text>
        {action && <Button {...action} variant="link" size="compact" className="-my-3" />}
      </View>
      {children}
    </View>
  );
}
