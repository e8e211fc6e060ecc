import { memo, useEffect, useRef, type ComponentType, type ReactElement } from "react";
import { useController } from "react-hook-form";
import { View } from "react-native";

import type { FieldType, FormField } from "~/lib/api/generated";
import { describeViolation } from "~/lib/format/violations";
import type { ViolationCode } from "~/lib/forms/value-rules";

import {
  CheckboxAnswer,
  DateAnswer,
  NumberAnswer,
  PhotoAnswer,
  TextAnswer,
} from "./fields/basic-inputs";
import { ChoiceAnswer } from "./fields/choice-answer";
import type { InputProps } from "./fields/input-props";
import { useFillEnvironment } from "./fill-context";

const INPUTS = {
  text: TextAnswer,
  number: NumberAnswer,
  date: DateAnswer,
  choice: ChoiceAnswer,
  checkbox: CheckboxAnswer,
  photo: PhotoAnswer,
} as Partial<Record<FieldType, ComponentType<InputProps<unknown>>>>;

interface FieldViewProps {
  field: FormField;
  path: string;
  isScrollTarget: boolean;
}

export const FieldView = memo(function FieldView({
  field,
  path,
  isScrollTarget,
}: FieldViewProps): ReactElement {
  const { form, scrollToView } = useFillEnvironment();
  const view = useRef<View>(null);
  const { field: controller, fieldState } = useController({ control: form.control, name: path });
  const violation = fieldState.error?.type as ViolationCode | undefined;
  const Input = INPUTS[field.type];

  useEffect(() => {
    if (isScrollTarget && view.current) scrollToView(view.current);
  }, [isScrollTarget, scrollToView]);

  const frame = {
    label: field.label,
    helpText: field.helpText,
    isRequired: field.required,
    error: violation && describeViolation(field, violation),
  };
  return (
    <View ref={view} collapsable={false}>
      {Input && (
        <Input
          {...{ field, path, frame }}
          value={controller.value}
          onChange={controller.onChange}
        />
      )}
    </View>
  );
});
