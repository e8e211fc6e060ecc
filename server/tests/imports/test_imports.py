import asyncio
from datetime import date
from io import BytesIO
from zipfile import ZIP_DEFLATED, ZipFile

import pytest
from openpyxl import Workbook

from tests.support.factories import create_employee, create_equipment, get_json
from tests.support.imports import list_problems, post_file, preview_file, save_workbook

pytestmark = pytest.mark.usefixtures("site", "other_site")

HEADER = "Name,Job title,Site,Badge tag,Hired on\n"
ROSTER = HEADER + (
    'Inés Muñoz,"Rigger, lead",North Yard,000981,2018-05-23\n'
    "Jürgen Weiß,Welder,Harbour,2E7,2022-10-03\n"
)
EXPECTED_ROSTER = [
    ("Inés Muñoz", "Rigger, lead", "000981", "2018-05-23"),
    ("Jürgen Weiß", "Welder", "2E7", "2022-10-03"),
]
SAVED_BY_EXCEL = (
    "Crew, spring;;;;\r\n;;;;\r\nNAME;job title ;Site;Badge Tag;Hired On\r\n"
    "Inés Muñoz;Rigger, lead;NORTH YARD ;000981;23.05.2018\r\n;;;;\r\n"
    "Jürgen Weiß;Welder;harbour;2E7;03.10.2022\r\n"
)
SPANISH = (
    "Nombre(s);Apellidos;Cargo;Obra;N.º de credencial;Fecha de alta\r\n"
    "Inés;Muñoz;Rigger, lead;North Yard;000981;23 de mayo de 2018\r\n"
    "Jürgen;Weiß;Welder;Harbour;2E7;03-oct-22\r\n"
)
TRAINING = "Employee,Course,Completed,Expires\nLee Tran,First aid,03/04/2020,03/04/2023\n"


def create_workbook():
    workbook = Workbook()
    workbook.active.append(["Read me first"])
    sheet = workbook.create_sheet()
    sheet.append(HEADER.strip().split(","))
    sheet.append(["Inés Muñoz", "Rigger, lead", "North Yard", 981, date(2018, 5, 23)])
    sheet.append(["Jürgen Weiß", "Welder", "Harbour", "2E7", date(2022, 10, 3)])
    sheet["D2"].number_format = "000000"
    return save_workbook(workbook)


def create_zip(content):
    output = BytesIO()
    with ZipFile(output, "w", ZIP_DEFLATED) as archive:
        archive.writestr("xl/sharedStrings.xml", content)
    return output.getvalue()


async def list_roster(admin):
    items = (await get_json(admin, "/roster"))["items"]
    return [(item["name"], item["jobTitle"], item["badgeTag"], item["hiredOn"]) for item in items]


@pytest.mark.parametrize(
    "content",
    [
        ROSTER.encode(),
        ROSTER.encode("utf-8-sig"),
        SAVED_BY_EXCEL.encode("cp1252"),
        SAVED_BY_EXCEL.replace(";", "\t").encode("utf-16"),
        create_workbook(),
        SPANISH.encode("cp1252"),
    ],
    ids=["clean", "byte order mark", "saved by Excel", "Unicode text", "workbook", "Spanish"],
)
async def test_file_reads_like_the_clean_one(admin, content):
    await post_file(admin, "employees", content)

    assert await list_roster(admin) == EXPECTED_ROSTER


@pytest.mark.parametrize(
    ("content", "expected_name"),
    [
        ("Site,First name,Last name\nHarbour,Min,Na", "Min Na"),
        ("Site,Full name,Last name\nHarbour,Ana Costa,COSTA", "Ana Costa"),
        ("Obra,Apellido paterno,Apellido materno,Nombre\nHarbour,Paz,Paz,Eva", "Eva Paz Paz"),
        ("Site,First name,Last name\nHarbour,Thomas,Thomas", "Thomas Thomas"),
        (
            "Obra,Nombre,Apellido paterno,Apellido materno\nHarbour,Juan Martín,López,Martín",
            "Juan Martín López Martín",
        ),
    ],
)
async def test_last_name_columns_complete_the_name(admin, content, expected_name):
    preview = await preview_file(admin, "employees", content)

    assert preview["changes"][0]["values"] == {"name": expected_name, "site": "Harbour"}


async def test_name_without_accents_leaves_the_employee_unchanged(admin, site):
    await create_employee(admin, site, name="Inés Muñoz")

    preview = await preview_file(admin, "employees", "Name,Site\nINES MUNOZ,North Yard\n")

    assert (preview["addedCount"], preview["unchangedCount"]) == (0, 1)


async def test_spanish_training_is_credited_without_accents(admin, site):
    await create_employee(admin, site, name="Inés Muñoz")
    content = "Trabajador,Curso,Fecha,Vencimiento\nInes Munoz,Altura,4 ene 2020,No vence\n"

    [change] = (await preview_file(admin, "training", content))["changes"]

    assert (change["label"], change["values"]["completedOn"]) == ("Inés Muñoz", "2020-01-04")


async def test_preview_writes_nothing(admin):
    preview = await preview_file(admin, "employees", ROSTER)

    assert (preview["addedCount"], await list_roster(admin)) == (2, [])


async def test_importing_a_file_twice_at_once_adds_it_once(admin):
    content = ROSTER + "Bo Lind,,Harbour,,\nBo Lind,,North Yard,,\n"

    responses = await asyncio.gather(*(post_file(admin, "employees", content) for _ in range(2)))

    assert sorted(response.json()["unchangedCount"] for response in responses) == [0, 4]


async def test_tag_identifies_the_employee_to_update(admin, site):
    await create_employee(admin, site, name="Lee Tran", badgeTag="04:a2")

    await post_file(admin, "employees", HEADER + "Lee Tran-Ward,,Harbour,04A2,\n")

    assert await list_roster(admin) == [("Lee Tran-Ward", "Forklift operator", "04A2", None)]


async def test_same_name_with_another_tag_is_another_person(admin, site):
    await create_employee(admin, site, name="Lee Tran", badgeTag="1")

    preview = await preview_file(admin, "employees", HEADER + "Lee Tran,,North Yard,2,\n")

    assert (preview["addedCount"], preview["updatedCount"]) == (1, 0)


async def test_imported_tag_is_reserved(admin, site):
    await post_file(admin, "employees", ROSTER)

    response = await admin.post(
        "/equipment", json={"name": "Lift", "siteId": site["id"], "tagId": "2e7"}
    )

    assert response.status_code == 409


@pytest.mark.parametrize(
    ("row", "expected_code"),
    [
        (",Welder,Harbour,,", "required"),
        ("Bo,Welder,Harbor,,", "unknownSite"),
        ("Bo,Welder,Harbour,000-981,", "repeated"),
        ("Bo,Welder,Harbour,FL-07,", "tagTaken"),
        ("Bo,Welder,Harbour,1.23457E+11,", "roundedId"),
        ("Bo,Welder,Harbour,,2021-02-29", "invalidDate"),
        ("Bo,#REF!,Harbour,,", "invalidText"),
        ("Bo,#¡VALOR!,Harbour,,", "invalidText"),
        ("Bo,#N/D,Harbour,,", "invalidText"),
        ("Bo,Welder, senior,Harbour,7,2020-01-01", "extraCells"),
    ],
)
async def test_problem_is_listed_by_row(admin, site, row, expected_code):
    await create_equipment(admin, site, tagId="FL-07")

    assert list_problems(await preview_file(admin, "employees", ROSTER + row)) == [
        (4, expected_code)
    ]


async def test_chosen_columns_replace_unknown_headers(admin):
    preview = await preview_file(
        admin, "employees", "Wo,Wer\nHarbour,Bo\n", columns=["name:1", "site:0"]
    )

    assert preview["changes"][0]["values"] == {"name": "Bo", "site": "Harbour"}


async def test_ambiguous_dates_ask_for_the_order(admin):
    preview = await preview_file(admin, "training", TRAINING)

    assert (preview["ambiguousDate"], preview["canApply"]) == ("03/04/2020", False)


@pytest.mark.parametrize(
    ("order", "expected"), [("dayFirst", "2020-04-03"), ("monthFirst", "2020-03-04")]
)
async def test_date_order_decides_the_date(admin, site, order, expected):
    await create_employee(admin, site)

    preview = await preview_file(admin, "training", TRAINING, dateOrder=order)

    assert preview["changes"][0]["values"]["completedOn"] == expected


async def test_training_imported_twice_is_unchanged(admin, site):
    await create_employee(admin, site)
    await post_file(admin, "training", TRAINING, dateOrder="dayFirst")

    preview = await preview_file(admin, "training", TRAINING.upper(), dateOrder="dayFirst")

    assert (preview["addedCount"], preview["unchangedCount"]) == (0, 1)


async def test_training_for_a_shared_name_is_ambiguous(admin, site, other_site):
    await create_employee(admin, site)
    await create_employee(admin, other_site)

    preview = await preview_file(admin, "training", TRAINING, dateOrder="dayFirst")

    assert list_problems(preview) == [(2, "ambiguous")]


@pytest.mark.parametrize(
    ("content", "expected_code"),
    [
        (HEADER, "import_empty"),
        (HEADER + '"Bo,Welder,Harbour\nAl,Welder,Harbour\n', "import_quotes"),
        (HEADER + "Bo,,Harbour,,\n" * 20_001, "import_too_many_rows"),
        (create_zip(bytes(60 * 1024 * 1024)), "import_too_large"),
        (create_zip(b"not a workbook"), "import_unreadable"),
        (b"\xd0\xcf\x11\xe0 an old workbook", "import_unreadable"),
    ],
    ids=["empty", "open quote", "20,001 rows", "zip bomb", "other zip", "xls"],
)
async def test_unusable_file_gets_its_cause(admin, content, expected_code):
    assert (await post_file(admin, "employees/preview", content)).json()["code"] == expected_code


async def test_file_over_10_mebibytes_returns_413(admin):
    assert (await post_file(admin, "employees", bytes(10 * 1024 * 1024 + 1))).status_code == 413


async def test_supervisor_cannot_import(supervisor):
    assert (await post_file(supervisor, "employees", ROSTER)).status_code == 403


async def test_training_with_another_badge_is_not_credited_to_a_namesake(admin, site):
    await create_employee(admin, site, badgeTag="B1")
    content = "Employee,Badge,Course,Completed\nLee Tran,B2,First aid,2020-04-03\n"

    assert list_problems(await preview_file(admin, "training", content)) == [(2, "unknownEmployee")]
