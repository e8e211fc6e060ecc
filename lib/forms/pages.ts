import type { FormField } from "~/lib/api/generated";

export interface FormPage {
  title: string;
  fields: FormField[];
}

/** Splits the visible fields at each `page` field. A page without visible fields is left out. */
export function splitIntoPages(fields: FormField[], visiblePaths: string[]): FormPage[] {
  const visible = new Set(visiblePaths);
  const pages: FormPage[] = [{ title: "", fields: [] }];
  for (const field of fields.filter(({ key }) => visible.has(key))) {
    if (field.type === "page") pages.push({ title: field.label, fields: [] });
    else pages.at(-1)?.fields.push(field);
  }
  return pages.filter((page) => page.fields.length > 0);
}

export function findPageIndex(pages: FormPage[], path: string): number {
  const [key] = path.split(".");
  return pages.findIndex((page) => page.fields.some((field) => field.key === key));
}

export function isQuestion({ type }: FormField): boolean {
  return type !== "page" && type !== "instruction";
}

export function countQuestions(fields: FormField[]): number {
  return fields.filter(isQuestion).length;
}

export interface FieldBlock {
  field: FormField;
  followUps: FormField[];
}

/** Attaches to each choice that can be flagged the fields directly after it that depend on it. */
export function splitIntoBlocks(fields: FormField[]): FieldBlock[] {
  const blocks: FieldBlock[] = [];
  for (const field of fields) {
    const block = blocks.at(-1);
    const parents = block?.field.flaggedOptions?.length ? [block.field, ...block.followUps] : [];
    const isFollowUp = parents.some(({ key }) => key === field.visibleWhen?.fieldKey);
    if (isFollowUp) block?.followUps.push(field);
    else blocks.push({ field, followUps: [] });
  }
  return blocks;
}
