const PAGE_RESOURCES =
  "<< /Font << /Regular << /Type /Font /Subtype /Type1 /BaseFont /Helvetica >> " +
  "/Bold << /Type /Font /Subtype /Type1 /BaseFont /Helvetica-Bold >> >> >>";

/** A one-page PDF. `drawing` is an ASCII content stream with the fonts /Regular and /Bold. */
export function encodePdf(
  title: string,
  width: number,
  height: number,
  drawing: string,
): Uint8Array {
  const definitions = [
    "<< /Type /Catalog /Pages 2 0 R >>",
    `<< /Type /Pages /Count 1 /Kids [3 0 R] /MediaBox [0 0 ${width} ${height}] >>`,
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
