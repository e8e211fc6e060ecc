/** Immutable edits of a form's fields. The tree has two levels: fields, and a group's children. */
import { randomUUID } from "expo-crypto";

import type { FormField } from "~/lib/api/generated";
import { isQuestion } from "~/lib/forms/pages";

export const MAX_FIELD_COUNT = 500;

/** An index among the children of the group `parentKey`, or among the top-level fields. */
export interface FieldPosition {
  parentKey: string | null;
  index: number;
}

export interface FieldLocation extends FieldPosition {
  field: FormField;
  siblings: FormField[];
}

export function generateFieldKey(): string {
  return `f${randomUUID().replaceAll("-", "").slice(0, 12)}`;
}

export function flattenFields(fields: FormField[]): FormField[] {
  return fields.flatMap((field) => [field, ...(field.fields ?? [])]);
}

export function locateField(
  siblings: FormField[],
  key: string | null | undefined,
  parentKey: string | null = null,
): FieldLocation | undefined {
  for (const [index, field] of siblings.entries()) {
    if (field.key === key) return { field, siblings, index, parentKey };
    const location = field.fields && locateField(field.fields, key, field.key);
    if (location) return location;
  }
  return undefined;
}

function spliceFields(
  fields: FormField[],
  { parentKey, index }: FieldPosition,
  deleteCount: number,
  inserted: FormField[],
): FormField[] {
  const splice = (siblings: FormField[]): FormField[] => [
    ...siblings.slice(0, index),
    ...inserted,
    ...siblings.slice(index + deleteCount),
  ];
  if (parentKey === null) return splice(fields);
  return fields.map((field) =>
    field.key === parentKey ? { ...field, fields: splice(field.fields ?? []) } : field,
  );
}

export function insertFields(
  fields: FormField[],
  position: FieldPosition,
  inserted: FormField[],
): FormField[] {
  return spliceFields(fields, position, 0, inserted);
}

/** An empty `replacements` removes the field. */
export function replaceField(
  fields: FormField[],
  key: string,
  replacements: FormField[],
): FormField[] {
  const location = locateField(fields, key);
  return location ? spliceFields(fields, location, 1, replacements) : fields;
}

/** Moves a field to `index` among its siblings. */
export function moveField(fields: FormField[], key: string, index: number): FormField[] {
  const location = locateField(fields, key);
  if (!location || index < 0 || index >= location.siblings.length) return fields;
  return insertFields(replaceField(fields, key, []), { ...location, index }, [location.field]);
}

/** The copy has new keys, and conditions between a group's children follow them. */
export function copyField(source: FormField): FormField {
  const newKeys = new Map(flattenFields([source]).map(({ key }) => [key, generateFieldKey()]));
  const mapKey = (key: string): string => newKeys.get(key) ?? key;
  const rekeyField = ({ key, visibleWhen, fields, ...settings }: FormField): FormField => ({
    ...settings,
    key: mapKey(key),
    visibleWhen: visibleWhen && { ...visibleWhen, fieldKey: mapKey(visibleWhen.fieldKey) },
    fields: fields?.map(rekeyField),
  });
  return rekeyField(source);
}

/** A condition can name an earlier sibling or, inside a group, a field before the group. */
export function listConditionSources(fields: FormField[], key: string): FormField[] {
  const location = locateField(fields, key);
  if (!location) return [];
  const outerSources = location.parentKey ? listConditionSources(fields, location.parentKey) : [];
  return [...outerSources, ...location.siblings.slice(0, location.index).filter(isQuestion)];
}
