/** Joins the non-empty parts of a subtitle. */
export function joinDetails(...parts: (string | null | undefined | false)[]): string {
  return parts.filter(Boolean).join(" · ");
}

export function getFirstName(name: string): string {
  return name.trim().split(/\s+/)[0] ?? name;
}

/** Lower case and without accents, for matching. */
export function normaliseSearchText(text: string): string {
  return text
    .normalize("NFD")
    .replace(/[\u0300-\u036f]/g, "")
    .toLowerCase()
    .trim();
}

export function matchesSearch(text: string, search: string): boolean {
  return normaliseSearchText(text).includes(normaliseSearchText(search));
}
