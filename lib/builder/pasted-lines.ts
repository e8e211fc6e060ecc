/** Turns text copied from Word or Excel into labels and options. */

// A marker needs a space after it, so that "1.5 m guardrail" and "-5 °C" keep their numbers.
const NUMBERING =
  /^(?:\(?(?:\d{1,3}(?:\.\d{1,3})*|[a-z]|[ivx]{2,5})[.)]|\d{1,3}(?:\.\d{1,3}){2,})\s+/i;
const TIGHT_NUMBERING = /^\d{1,3}[.)](?=\p{L})/u;
// "2.1 Tyres" is numbering; "1.5 m guardrail" is a measurement.
const SECTION_NUMBERING = /^\d{1,2}\.\d{1,2}\s+(?=\p{Lu}\p{L})/u;
// Word's Symbol and Wingdings bullets arrive in the private use area.
const BULLET = /^(?:[•◦▪▫■□●○‣⁃·§☐☑☒✓✔❑➢\uf000-\uf0ff]\s*|(?:[-–—*]|\[[ x]?\])\s+)/i;
const MARKER_CELL = /^(?:[^\p{L}]*|\(?[a-z][.)]?|\(?[ivx]+[.)])$/iu;
// Excel quotes a cell that holds a line break.
const QUOTED_CELL = /(^|\t)"((?:[^"\t]|"")*\n(?:[^"\t]|"")*)"(?=\t|$)/gm;

/** Replaces the characters that the API refuses in a single line. */
export function removeControlCharacters(text: string): string {
  return text.replace(/[\p{Cc}\u2028\u2029]+/gu, " ");
}

function splitRows(text: string): string[] {
  return text
    .replace(/\r\n?/g, "\n")
    .replace(
      QUOTED_CELL,
      (_, separator: string, cell: string) =>
        separator + cell.replaceAll("\n", " ").replaceAll('""', '"'),
    )
    .split("\n");
}

function parseRow(row: string): string {
  const cells = row
    .split("\t")
    .map((cell) => removeControlCharacters(cell).trim())
    .filter(Boolean);
  const cell = cells.find((candidate) => !MARKER_CELL.test(candidate)) ?? cells.at(-1) ?? "";
  return [BULLET, NUMBERING, TIGHT_NUMBERING, SECTION_NUMBERING, BULLET]
    .reduce((label, marker) => label.replace(marker, ""), cell)
    .replace(/\s+/g, " ");
}

/** One label for each line or spreadsheet row, from its first cell that is not a marker. */
export function parseChecklist(text: string): string[] {
  return splitRows(text)
    .map(parseRow)
    .filter((label) => /\p{L}/u.test(label));
}

/** Unlike a label, an option may be only a number or a symbol. Repeated options are dropped. */
export function parseOptions(text: string): string[] {
  return [...new Set(splitRows(text).map(parseRow))].filter(Boolean);
}
