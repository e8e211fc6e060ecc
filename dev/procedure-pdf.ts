import { encodePdf } from "./pdf";

/** An A5 page with numbered steps. Text is ASCII without parentheses, one line per step. */
export function createProcedurePdf(title: string, version: number, steps: string[]): Uint8Array {
  const drawing = [
    "0 0.13 0.49 rg 0 495 420 100 re f 0.93 0.45 0.08 rg 0 491 420 4 re f",
    `1 g BT /Bold 20 Tf 32 542 Td (${title}) Tj`,
    `/Regular 11 Tf 0 -22 Td (Northgate - Version ${version}) Tj ET`,
    "0.06 0.09 0.16 rg BT /Regular 12 Tf 30 TL 32 480 Td",
    ...steps.map((step, index) => `(${index + 1}.  ${step}) '`),
    "ET",
  ].join("\n");
  return encodePdf(title, 420, 595, drawing);
}
