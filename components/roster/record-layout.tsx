import type { PropsWithChildren, ReactElement, ReactNode } from "react";
import { View } from "react-native";

import { Avatar } from "~/components/ui/avatar";
import { Card } from "~/components/ui/card";
import { Text } from "~/components/ui/text";

interface RecordLayoutProps {
  name: string;
  subtitle: string;
  badges: ReactNode;
  /** Beside `children` on a wide screen, and after them on a phone. */
  details: ReactNode;
}

/** The body of an employee's or a company's screen. */
export function RecordLayout({
  name,
  subtitle,
  badges,
  details,
  children,
}: PropsWithChildren<RecordLayoutProps>): ReactElement {
  return (
    <>
      <Card className="flex-row items-start lg:items-center">
        <Avatar name={name} />
        <View className="flex-1 gap-2 lg:flex-row lg:items-center">
          <View className="lg:flex-1">
            <Text role="heading" aria-level={2} variant="heading">
              {name}
            </Text>
            <Text variant="caption" color="muted">
              {subtitle}
            </Text>
          </View>
          <View className="flex-row flex-wrap gap-2">{badges}</View>
        </View>
      </Card>
      <View className="gap-3 lg:flex-row lg:items-start lg:gap-6">
        <View className="gap-3 lg:flex-1">{children}</View>
        <View className="gap-3 lg:w-2/5">{details}</View>
      </View>
    </>
  );
}
