from datetime import date
from io import BytesIO

import pytest
from openpyxl import load_workbook

from tests.support.imports import preview_file, save_workbook


async def fetch_template(admin, kind, language):
    response = await admin.get(f"/imports/{kind}/template", headers={"Accept-Language": language})
    return load_workbook(BytesIO(response.content))


async def test_template_has_headers_in_the_requested_language(admin):
    workbook = await fetch_template(admin, "employees", "es-MX")

    assert list(workbook.active.values) == [
        ("Nombre *", "Puesto", "Obra *", "Número de credencial", "Fecha de ingreso")
    ]


@pytest.mark.parametrize("language", ["en", "es"])
@pytest.mark.parametrize(
    ("kind", "row"),
    [
        ("employees", ["Bo Lind", "Welder", "Harbour", "007", date(2020, 1, 2)]),
        ("training", ["Lee Tran", "007", "First aid", date(2020, 1, 2), date(2023, 1, 2)]),
        ("equipment", ["Pump", "0077", "A1", "Harbour", "Pre-use check", "7"]),
    ],
)
async def test_every_column_of_a_filled_template_is_matched(admin, language, kind, row):
    workbook = await fetch_template(admin, kind, language)
    workbook.active.append(row)

    preview = await preview_file(admin, kind, save_workbook(workbook))

    indexes = [match["columnIndex"] for match in preview["matches"]]
    assert [index for index in indexes if index is not None] == list(range(len(row)))
