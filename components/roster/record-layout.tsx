import type { PropsWithChildren, ReactElement, ReactNode } from "react";
import { View } from "react-native";

import { Avatar } from "~/components/ui/avatar";
import { Card } from "~/components/ui/card";
import { Text } from "~/components/ui/text";

interface RecordLayoutProps {
  name: string;
  subtitle: string;
  badge: ReactNode;
  /** Beside `children` on a wide screen, and after them on a phone. */
  details: ReactNode;
}

/** The body of an employee's or a company's screen. */
export function RecordLayout({
  name,
  subtitle,
  badge,
  details,
  children,
}: PropsWithChildren<RecordLayoutProps>): ReactElement {
  return (
    <>
      <Card className="flex-row items-center">
        <Avatar name={name} />
        <View className="flex-1">
          <Text variant="heading">{name}</Text>
          <Text variant="caption" color="muted">
            {subtitle}
          </Text>
        </View>
        {badge}
      </Card>
      <View className="gap-3 lg:flex-row lg:items-start lg:gap-6">
        <View className="gap-3 lg:flex-1">{children}</View>
        <View className="gap-3 lg:w-2/5">{details}</View>
      </View>
    </>
  );
}
