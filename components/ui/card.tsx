import { cva, type VariantProps } from "class-variance-authority";
import { Children, type PropsWithChildren, type ReactElement } from "react";
import { View, type ViewProps } from "react-native";

import { mergeClasses } from "~/lib/theme/class-names";

const cardVariants = cva("overflow-hidden rounded-2xl border", {
  variants: {
    variant: {
      plain: "border-border bg-surface",
      muted: "border-border bg-canvas",
      danger: "border-danger-border bg-surface",
    },
  },
  defaultVariants: { variant: "plain" },
});

type CardProps = ViewProps & VariantProps<typeof cardVariants>;

export function Card({ variant, className, ...props }: CardProps): ReactElement {
  return (
    <View className={mergeClasses(cardVariants({ variant }), "gap-3 p-4", className)} {...props} />
  );
}

/** A card of a few rows with dividers. A list that can grow belongs in `RecordList`. */
export function RowGroup({
  variant,
  children,
}: PropsWithChildren<VariantProps<typeof cardVariants>>): ReactElement {
  return (
    <View className={cardVariants({ variant })}>
      {Children.toArray(children).map((child, index) => (
        <View
          key={(child as ReactElement).key}
          className={index > 0 ? "border-t border-border" : ""}
        >
          {child}
        </View>
      ))}
    </View>
  );
}
