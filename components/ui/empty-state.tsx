import type { ReactElement } from "react";
import { View } from "react-native";

import { Button, type ButtonAction } from "./button";
import { Icon, type IconName } from "./icon";
import { Text } from "./text";

export interface EmptyStateProps {
  icon: IconName;
  title: string;
  message: string;
  action?: ButtonAction;
}

export function EmptyState({ icon, title, message, action }: EmptyStateProps): ReactElement {
  return (
    <View className="grow items-center justify-center gap-2 px-6 py-12">
      <View className="mb-3 h-[104px] w-[104px] items-center justify-center rounded-full bg-primary-tint">
        <Icon name={icon} size={48} />
      </View>
      <Text role="heading" aria-level={2} variant="heading" className="text-center">
        {title}
      </Text>
      <Text color="muted" className="max-w-xs text-center">
        {message}
      </Text>
      {action && <Button {...action} className="mt-3" />}
    </View>
  );
}
