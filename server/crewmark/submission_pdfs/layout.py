"""The page frame and the building blocks of a submission's PDF."""

from collections.abc import Sequence
from io import BytesIO
from typing import Any

from reportlab.lib.colors import HexColor
from reportlab.lib.pagesizes import A4
from reportlab.lib.styles import ParagraphStyle
from reportlab.pdfgen.canvas import Canvas
from reportlab.platypus import (
    CondPageBreak,
    Flowable,
    Image,
    LongTable,
    Paragraph,
    SimpleDocTemplate,
    Table,
)

from crewmark.printing.style import (
    BOLD_FONT,
    BORDER,
    DANGER,
    MUTED,
    NAVY,
    ORANGE,
    REGULAR_FONT,
    SUCCESS,
    TEXT,
    WARNING,
)
from crewmark.printing.text import CODE_POINT_PATTERN, escape_markup, replace_missing_glyphs
from crewmark.submission_pdfs.content import PdfContent

PAGE_WIDTH, PAGE_HEIGHT = A4
MARGIN = 48
# ReportLab's frames add this much on each side.
FRAME_PADDING = 6
CONTENT_WIDTH = PAGE_WIDTH - 2 * MARGIN
LABEL_WIDTH = 170
CELL_PADDING = 6
VALUE_WIDTH = CONTENT_WIDTH - LABEL_WIDTH - 2 * CELL_PADDING
MIN_SECTION_HEIGHT = 110
MAX_CELL_LINE_COUNT = 25

BODY = ParagraphStyle(
    "body", fontName=REGULAR_FONT, fontSize=10, leading=14, textColor=HexColor(TEXT)
)
LABEL = ParagraphStyle("label", BODY, textColor=HexColor(MUTED))
STRONG = ParagraphStyle("strong", BODY, fontName=BOLD_FONT)
PASSED = ParagraphStyle("passed", STRONG, textColor=HexColor(SUCCESS))
FLAGGED = ParagraphStyle("flagged", STRONG, textColor=HexColor(DANGER))
CAUTION = ParagraphStyle("caution", BODY, textColor=HexColor(WARNING))
TITLE = ParagraphStyle(
    "title", STRONG, fontSize=20, leading=25, textColor=HexColor(NAVY), spaceAfter=10
)
HEADING = ParagraphStyle(
    "heading",
    STRONG,
    fontSize=13,
    leading=17,
    textColor=HexColor(NAVY),
    spaceBefore=18,
    spaceAfter=6,
)


def create_paragraph(text: str, style: ParagraphStyle = BODY) -> Paragraph:
    return Paragraph(escape_markup(text), style)


def create_text_cells(text: str) -> list[Flowable]:
    """Breaking one paragraph over pages takes time quadratic in its number of line breaks."""
    lines = text.strip().split("\n")
    return [
        create_paragraph("\n".join(lines[start : start + MAX_CELL_LINE_COUNT]))
        for start in range(0, len(lines), MAX_CELL_LINE_COUNT)
    ]


def create_heading(text: str, min_height: float = MIN_SECTION_HEIGHT) -> list[Flowable]:
    """Starts a page when less than `min_height` is left."""
    return [CondPageBreak(min_height), create_paragraph(text, HEADING)]


def create_image(content: bytes, max_width: float, max_height: float) -> Image:
    return Image(BytesIO(content), max_width, max_height, kind="proportional", hAlign="LEFT")


def create_row(
    label: str,
    cells: Sequence[Flowable],
    background: str | None = None,
    label_style: ParagraphStyle = LABEL,
) -> Table:
    """A label beside its value. Each cell is a table row, and a long one flows over pages."""
    rows: list[list[Any]] = [["", cell] for cell in cells]
    rows[0][0] = create_paragraph(label, label_style)
    style: list[Any] = [
        ("FONTNAME", (0, 0), (-1, -1), REGULAR_FONT),
        ("VALIGN", (0, 0), (-1, -1), "TOP"),
        ("TOPPADDING", (0, 0), (-1, 0), CELL_PADDING),
        ("TOPPADDING", (0, 1), (-1, -1), 0),
        ("BOTTOMPADDING", (0, 0), (-1, -1), CELL_PADDING),
        ("LINEBELOW", (0, -1), (-1, -1), 0.5, BORDER),
    ]
    if background:
        style.append(("BACKGROUND", (0, 0), (-1, -1), background))
    widths = [LABEL_WIDTH, CONTENT_WIDTH - LABEL_WIDTH]
    # Splitting a row that fits on one page would separate a label from its image.
    heights = [rows[0][0].wrap(LABEL_WIDTH - 2 * CELL_PADDING, PAGE_HEIGHT)[1]]
    heights += [cell.wrap(VALUE_WIDTH, PAGE_HEIGHT)[1] for cell in cells]
    return LongTable(rows, widths, style=style, splitInRow=int(max(heights) > PAGE_HEIGHT / 2))


class PageFrame:
    """Draws each page's header and footer. The page count is a form, defined after the last one."""

    def __init__(self, content: PdfContent, has_missing_glyphs: bool) -> None:
        submission = content.submission
        self.translate_text = content.translate_text
        self.header = replace_missing_glyphs(f"{content.organisation_name} · {submission.title}")
        self.footer = content.translate_text(
            "Reference {id} · Times are in {timezone}", id=submission.id, timezone=content.timezone
        )
        self.has_missing_glyphs = has_missing_glyphs

    def draw_page(self, canvas: Canvas, _: object) -> None:
        canvas.saveState()
        canvas.setFillColor(NAVY)
        canvas.rect(0, PAGE_HEIGHT - 8, PAGE_WIDTH, 8, stroke=0, fill=1)
        canvas.setFillColor(ORANGE)
        canvas.rect(MARGIN, PAGE_HEIGHT - 8, 48, 8, stroke=0, fill=1)
        header = self.header
        while canvas.stringWidth(header, BOLD_FONT, 9) > CONTENT_WIDTH:
            header = header.removesuffix("…")[:-1] + "…"
        canvas.setFillColor(MUTED)
        canvas.setFont(BOLD_FONT, 9)
        canvas.drawString(MARGIN, PAGE_HEIGHT - 38, header)
        canvas.setFont(REGULAR_FONT, 8)
        canvas.drawString(MARGIN, 32, self.footer)
        if self.has_missing_glyphs:
            note = self.translate_text(
                "[U+…] is the Unicode number of a character that this document's font lacks."
            )
            canvas.drawString(MARGIN, 21, note)
        canvas.translate(PAGE_WIDTH - MARGIN - 14, 32)
        page_label = self.translate_text("Page {number} of ", number=canvas.getPageNumber())
        canvas.drawRightString(0, 0, page_label)
        canvas.doForm("page_count")
        canvas.restoreState()


class CountingCanvas(Canvas):
    def save(self) -> None:
        page_count = self.getPageNumber() - 1
        self.beginForm("page_count")
        self.setFillColor(MUTED)
        self.setFont(REGULAR_FONT, 8)
        self.drawString(0, 0, str(page_count))
        self.endForm()
        super().save()


def build_document(story: list[Flowable], content: PdfContent, *, source_text: str) -> bytes:
    """`source_text` is the users' text in `story`, which decides whether to explain `[U+…]`."""
    output = BytesIO()
    side_margin = MARGIN - FRAME_PADDING
    document = SimpleDocTemplate(
        output,
        pagesize=A4,
        leftMargin=side_margin,
        rightMargin=side_margin,
        topMargin=MARGIN,
        bottomMargin=MARGIN,
        title=content.submission.title,
        author=content.organisation_name,
        creator="Crewmark",
        lang=content.locale.language.value,
    )
    has_missing_glyphs = CODE_POINT_PATTERN.search(replace_missing_glyphs(source_text)) is not None
    frame = PageFrame(content, has_missing_glyphs)
    document.build(story, frame.draw_page, frame.draw_page, canvasmaker=CountingCanvas)
    return output.getvalue()
