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
      <View className="flex-row flex-wrap items-center justify-between gap-x-3 gap-y-1">
        <Text role="heading" aria-level={2} variant="heading" className="max-w-full">
          {title}
        </Text>
        {action && <Button {...action} variant="link" size="compact" className="-mx-1 -my-3" />}
      </View>
      {children}
    </View>
  );
}
