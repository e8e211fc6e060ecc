import { encodePdf } from "../pdf";

/** A one-page landscape PDF with a heading and lines of ASCII text. */
export function createCertificatePdf(heading: string, lines: string[]): Uint8Array {
  const content = [
    "0 0.13 0.49 RG 0 0.13 0.49 rg 4 w 24 24 547 372 re S",
    `BT /Bold 28 Tf 64 300 Td (${heading}) Tj /Regular 16 Tf 0 -24 Td`,
    ...lines.map((line) => `0 -32 Td (${line}) Tj`),
    "ET",
  ].join("\n");
  return encodePdf(heading, 595, 420, content);
}
