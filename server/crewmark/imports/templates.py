"""Empty workbooks with the headers that an import recognises."""

from io import BytesIO

from crewmark.core.language import Language
from crewmark.imports.columns import COLUMN_SPECS
from crewmark.imports.rows import DATE_FIELDS, LAST_NAME_FIELDS
from crewmark.imports.schemas import ImportKind

XLSX_MEDIA_TYPE = "application/vnd.openxmlformats-officedocument.spreadsheetml.sheet"
COLUMN_WIDTH = 26
DATE_FORMAT = "yyyy-mm-dd"
# Stops a spreadsheet from dropping an id's leading zeros or rounding its last digits.
TEXT_FORMAT = "@"


def create_template(kind: ImportKind, language: Language) -> bytes:
    """Blocks; call it in a thread."""
    from openpyxl import Workbook
    from openpyxl.styles import Font

    workbook = Workbook()
    sheet = workbook.worksheets[0]
    sheet.title = "Crewmark"
    sheet.freeze_panes = "A2"
    specs = [spec for spec in COLUMN_SPECS[kind] if spec.field not in LAST_NAME_FIELDS]
    for number, spec in enumerate(specs, start=1):
        header = sheet.cell(1, number, spec.list_headers(language)[0] + " *" * spec.required)
        header.font = Font(name="Calibri", size=11, bold=True)
        column = sheet.column_dimensions[header.column_letter]
        column.width = COLUMN_WIDTH
        column.number_format = DATE_FORMAT if spec.field in DATE_FIELDS else TEXT_FORMAT
    output = BytesIO()
    workbook.save(output)
    return output.getvalue()
