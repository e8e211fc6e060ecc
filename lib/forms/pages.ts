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

export function countQuestions(fields: FormField[]): number {
  return fields.filter(({ type }) => type !== "page" && type !== "instruction").length;
}
