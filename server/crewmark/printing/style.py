"""The fonts and colours of PDFs and images. Importing it registers the fonts with ReportLab."""

from pathlib import Path

from reportlab.pdfbase import pdfmetrics
from reportlab.pdfbase.ttfonts import TTFont

REGULAR_FONT = "Inter-Regular"
BOLD_FONT = "Inter-SemiBold"
FONT_PATHS = {
    name: Path(__file__).parent / "fonts" / f"{name}.ttf" for name in (REGULAR_FONT, BOLD_FONT)
}

NAVY = "#00227C"
ORANGE = "#EC7414"
TEXT = "#0F172A"
MUTED = "#5B6780"
BORDER = "#E2E8F0"
CANVAS = "#F6F8FC"
SUCCESS = "#166534"
WARNING = "#9A3412"
DANGER = "#B91C1C"
DANGER_TINT = "#FEF2F2"

for font_name, font_path in FONT_PATHS.items():
    pdfmetrics.registerFont(TTFont(font_name, font_path))
