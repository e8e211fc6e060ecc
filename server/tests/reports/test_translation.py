from codecs import BOM_UTF8

import pytest

from crewmark.reports.names import COLUMN_NAMES, OPTION_NAMES
from crewmark.reports.schemas import Entity
from tests.support.factories import get_json, publish_form, submit_form
from tests.support.reports import export_csv

SPANISH_HEADERS = {"Accept-Language": "es-AR"}


@pytest.fixture
async def query(admin, check_form, site):
    await submit_form(admin, check_form, site, answers={"hours": 1234.5, "clean": True})
    return {"source": check_form["id"], "columns": ["hours", "clean", "flaggedAnswers", "status"]}


@pytest.mark.parametrize(
    ("headers", "expected"),
    [
        ({}, '"Hours","Clean","Flagged answers","Status"\r\n1234.5,true,0,submitted\r\n'),
        (
            {"Accept-Language": "en-GB"},
            '"Hours","Clean","Flagged answers","Status"\r\n1234.5,true,0,submitted\r\n',
        ),
        (SPANISH_HEADERS, '"Hours","Clean","Hallazgos","Estado"\r\n1234.5,Sí,0,Enviado\r\n'),
    ],
    ids=["none", "english", "spanish"],
)
async def test_csv_is_in_the_language_of_the_request(admin, query, headers, expected):
    response = await admin.post("/reports/export?format=csv", json=query, headers=headers)

    assert response.content == BOM_UTF8 + expected.encode()


async def test_csv_translates_a_checkbox_in_a_group(admin, site):
    checkbox = {"key": "tied", "type": "checkbox", "label": "Status"}
    group = {"key": "loads", "type": "group", "label": "Loads", "fields": [checkbox]}
    form = await publish_form(admin, fields=[group])
    await submit_form(admin, form, site, answers={"loads": [{"tied": True}, {"tied": False}]})
    admin.headers.update(SPANISH_HEADERS)

    rows = await export_csv(admin, form["id"], columns=["tied"])

    assert rows == [{"Loads: Status": "1: Sí\n2: No"}]


async def test_json_export_ignores_the_language(admin, query):
    response = await admin.post("/reports/export?format=json", json=query, headers=SPANISH_HEADERS)

    assert response.json() == [
        {"hours": 1234.5, "clean": True, "flaggedAnswers": 0, "status": "submitted"}
    ]


async def test_source_names_its_columns_and_options_in_the_language_of_the_request(admin):
    response = await admin.get("/reports/sources/equipment", headers=SPANISH_HEADERS)

    (status,) = (column for column in response.json()["columns"] if column["key"] == "status")
    assert (status["name"], status["optionNames"]) == (
        "Estado",
        {"inService": "En servicio", "outOfService": "Fuera de servicio"},
    )


async def test_etag_of_another_language_does_not_match(admin):
    etag = (await admin.get("/reports/sources/equipment")).headers["ETag"]

    headers = {**SPANISH_HEADERS, "If-None-Match": etag}
    response = await admin.get("/reports/sources/equipment", headers=headers)

    assert response.status_code == 200
    assert "Accept-Language" in response.headers["Vary"]


async def test_names_cover_exactly_the_built_in_columns_and_options(admin):
    sources = [await get_json(admin, f"/reports/sources/{entity}") for entity in Entity]

    columns = [column for source in sources for column in source["columns"]]
    assert {column["key"] for column in columns} == set(COLUMN_NAMES)
    assert {option for column in columns for option in column["options"]} == set(OPTION_NAMES)
