import type { ReactElement } from "react";

import { Card } from "~/components/ui/card";
import { Text } from "~/components/ui/text";

/** The empty state of one section of a screen. */
export function EmptyNote({ message }: { message: string }): ReactElement {
  return (
    <Card variant="muted">
      <Text variant="caption" color="muted">
        {message}
      </Text>
    </Card>
  );
}
