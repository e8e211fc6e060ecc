import type { FormDefinition, FormField } from "~/lib/api/generated";

export const MAX_OPTION_COUNT = 1000;

/** Sets a choice's options. When one was renamed, its flags, conditions and triggers follow. */
export function replaceOptions(
  definition: FormDefinition,
  { key, options: previousOptions }: FormField,
  options: string[],
): FormDefinition {
  const previous = previousOptions ?? [];
  const removed = previous.filter((option) => !options.includes(option));
  const added = options.filter((option) => !previous.includes(option));
  const isRename = removed.length === 1 && added.length === 1;
  const renameOption = <Value>(value: Value): Value | string =>
    isRename && value === removed[0] ? (added[0] ?? value) : value;
  const retainOptions = (marked: string[] | null | undefined): string[] | undefined =>
    marked?.map(renameOption).filter((option) => options.includes(option));

  function updateField(field: FormField): FormField {
    if (field.key === key) {
      return {
        ...field,
        options,
        flaggedOptions: retainOptions(field.flaggedOptions),
        unscoredOptions: retainOptions(field.unscoredOptions),
      };
    }
    const { visibleWhen, fields } = field;
    const updated = fields ? { ...field, fields: fields.map(updateField) } : field;
    if (visibleWhen?.fieldKey !== key) return updated;
    return { ...updated, visibleWhen: { ...visibleWhen, value: renameOption(visibleWhen.value) } };
  }

  return {
    ...definition,
    fields: definition.fields.map(updateField),
    triggers: definition.triggers?.map((trigger) =>
      trigger.fieldKey === key ? { ...trigger, equals: renameOption(trigger.equals) } : trigger,
    ),
  };
}
