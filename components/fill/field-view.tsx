import { memo, type ComponentType, type ReactElement } from "react";
import { useController } from "react-hook-form";

import { RecordLinkAnswer } from "~/components/record-links/record-link-answer";
import type { FieldType, FormField } from "~/lib/api/generated";
import { describeViolation } from "~/lib/format/violations";

import { CheckboxAnswer, Instruction, NumberAnswer, TextAnswer } from "./fields/basic-inputs";
import { ChoiceAnswer } from "./fields/choice-answer";
import { DateAnswer } from "./fields/date-answer";
import { GpsAnswer } from "./fields/gps-answer";
import type { InputProps } from "./fields/input-props";
import { FileAnswer, PhotoAnswer, SignatureAnswer, VideoAnswer } from "./fields/media-answers";
import { useFillEnvironment } from "./fill-context";
import { ScrollTarget } from "./scroll-target";

const INPUTS = {
  instruction: Instruction,
  text: TextAnswer,
  number: NumberAnswer,
  date: DateAnswer,
  choice: ChoiceAnswer,
  checkbox: CheckboxAnswer,
  photo: PhotoAnswer,
  video: VideoAnswer,
  gps: GpsAnswer,
  signature: SignatureAnswer,
  recordLink: RecordLinkAnswer,
  file: FileAnswer,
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
  const { form } = useFillEnvironment();
  const { field: controller, fieldState } = useController({ control: form.control, name: path });
  const violation = fieldState.error?.type;
  const Input = INPUTS[field.type];

  function changeValue(value: unknown): void {
    // Before the first Submit nothing revalidates, so an error from the server would stay.
    if (violation && !form.formState.isSubmitted) form.clearErrors(path);
    controller.onChange(value);
  }

  const frame = {
    label: field.label,
    helpText: field.helpText,
    isRequired: field.required,
    error: violation && describeViolation(field, violation),
  };
  return (
    <ScrollTarget isActive={isScrollTarget}>
      {Input && (
        <Input {...{ field, path, frame }} value={controller.value} onChange={changeValue} />
      )}
    </ScrollTarget>
  );
});
