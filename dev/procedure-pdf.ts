const PAGE_RESOURCES =
  "<< /Font << /Regular << /Type /Font /Subtype /Type1 /BaseFont /Helvetica >> " +
  "/Bold << /Type /Font /Subtype /Type1 /BaseFont /Helvetica-Bold >> >> >>";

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
  const definitions = [
    "<< /Type /Catalog /Pages 2 0 R >>",
    "<< /Type /Pages /Count 1 /Kids [3 0 R] /MediaBox [0 0 420 595] >>",
    `<< /Type /Page /Parent 2 0 R /Contents 4 0 R /Resources ${PAGE_RESOURCES} >>`,
    `<< /Length ${drawing.length} >>\nstream\n${drawing}\nendstream`,
    `<< /Title (${title}) >>`,
  ].map((definition, index) => `${index + 1} 0 obj\n${definition}\nendobj\n`);
  const parts = ["%PDF-1.4\n", ...definitions];
  const getOffset = (partIndex: number): number => parts.slice(0, partIndex).join("").length;
  const trailer = [
    `xref\n0 ${parts.length}\n0000000000 65535 f `,
    ...definitions.map((_, index) => `${`${getOffset(index + 1)}`.padStart(10, "0")} 00000 n `),
    `trailer\n<< /Size ${parts.length} /Root 1 0 R /Info 5 0 R >>`,
    `startxref\n${getOffset(parts.length)}\n%%EOF\n`,
  ];
  return new TextEncoder().encode(parts.join("") + trailer.join("\n"));
}
