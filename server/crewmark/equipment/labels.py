"""A PDF of QR labels, laid out for A4 sheets of 21 labels of 63.5 by 38.1 mm."""

from dataclasses import dataclass
from io import BytesIO
from itertools import groupby
from uuid import UUID

import segno
from anyio import to_thread
from reportlab.lib.pagesizes import A4
from reportlab.lib.units import mm
from reportlab.lib.utils import simpleSplit
from reportlab.pdfbase.pdfmetrics import stringWidth
from reportlab.pdfgen.canvas import Canvas
from sqlmodel import col
from sqlmodel.ext.asyncio.session import AsyncSession

from crewmark.core.errors import InvalidInputError, NotFoundError
from crewmark.core.language import Language, TextContext, get_translation
from crewmark.core.principal import Principal
from crewmark.core.settings import get_settings
from crewmark.equipment.models import Equipment
from crewmark.equipment.visibility import select_visible_equipment
from crewmark.printing.style import BOLD_FONT, MUTED, NAVY, REGULAR_FONT, TEXT

SHEET_TITLE = "Equipment labels"
MAX_LABEL_COUNT = 1000
COLUMN_COUNT, ROW_COUNT = 3, 7
LEFT_MARGIN, TOP_MARGIN = 7.2 * mm, 15.1 * mm
COLUMN_PITCH, LABEL_HEIGHT = 66 * mm, 38.1 * mm
PADDING, CODE_SIZE, TEXT_WIDTH = 3.5 * mm, 26 * mm, 28 * mm
LINE_SPACING = 1.25


@dataclass(frozen=True)
class Label:
    url: str
    name: str
    serial: str
    tag: str


def draw_code(canvas: Canvas, content: str, left: float, top: float) -> None:
    matrix = segno.make_qr(content, error="m").matrix
    module_size = CODE_SIZE / len(matrix)
    path = canvas.beginPath()
    for row_index, row in enumerate(matrix):
        x, y = left, top - (row_index + 1) * module_size
        for is_dark, modules in groupby(row):
            width = len(list(modules)) * module_size
            if is_dark:
                path.rect(x, y, width, module_size)
            x += width
    canvas.setFillColor("black")
    canvas.drawPath(path, stroke=0, fill=1)


def wrap_text(text: str, font: str, size: float, max_line_count: int) -> list[str]:
    """Breaks at spaces, and inside a word that is wider than the label, such as an RFID tag."""
    lines = []
    for segment in simpleSplit(text, font, size, TEXT_WIDTH):
        line = ""
        for character in segment:
            if stringWidth(line + character, font, size) > TEXT_WIDTH:
                lines.append(line)
                line = ""
            line += character
        lines.append(line)
    if len(lines) > max_line_count:
        lines[max_line_count - 1] = lines[max_line_count - 1][:-1] + "…"
    return lines[:max_line_count]


def draw_label(canvas: Canvas, label: Label, left: float, top: float) -> None:
    y = top - (LABEL_HEIGHT - CODE_SIZE) / 2
    draw_code(canvas, label.url, left + PADDING, y)
    for text, font, size, colour, max_line_count in (
        (label.serial, BOLD_FONT, 11, NAVY, 2),
        (label.name, REGULAR_FONT, 8, TEXT, 3),
        (label.tag, REGULAR_FONT, 7, MUTED, 2),
    ):
        canvas.setFont(font, size)
        canvas.setFillColor(colour)
        for line in wrap_text(text, font, size, max_line_count):
            y -= size * LINE_SPACING
            canvas.drawString(left + CODE_SIZE + 2 * PADDING, y, line)
        y -= 1 * mm


def render_labels(labels: list[Label], language: Language) -> bytes:
    output = BytesIO()
    canvas = Canvas(output, pagesize=A4)
    canvas.setTitle(get_translation(SHEET_TITLE, language, TextContext.LABEL_SHEET))
    for index, label in enumerate(labels):
        row, column = divmod(index % (COLUMN_COUNT * ROW_COUNT), COLUMN_COUNT)
        if index and (row, column) == (0, 0):
            canvas.showPage()
        top = A4[1] - TOP_MARGIN - row * LABEL_HEIGHT
        draw_label(canvas, label, LEFT_MARGIN + column * COLUMN_PITCH, top)
    canvas.save()
    return output.getvalue()


async def create_label_sheet(
    db: AsyncSession,
    manager: Principal,
    language: Language,
    *,
    site_id: UUID | None,
    item_id: UUID | None,
) -> bytes:
    """A code holds the item's address, which stays valid when its tag or name changes."""
    statement = select_visible_equipment(manager).where(
        col(Equipment.id) == item_id if item_id else col(Equipment.active)
    )
    if site_id:
        statement = statement.where(Equipment.site_id == site_id)
    statement = statement.order_by(Equipment.serial, Equipment.name).limit(MAX_LABEL_COUNT + 1)
    items = (await db.exec(statement)).all()
    if not items:
        raise NotFoundError("Equipment")
    if len(items) > MAX_LABEL_COUNT:
        raise InvalidInputError(
            "too_many_labels", f"more than {MAX_LABEL_COUNT} items match; narrow by siteId"
        )
    base_url = f"{get_settings().app_url}/equipment"
    labels = [
        Label(f"{base_url}/{item.id}", item.name, item.serial, item.tag_id or "") for item in items
    ]
    return await to_thread.run_sync(render_labels, labels, language)
