import pytest
from reportlab.pdfgen.textobject import PDFTextObject

from crewmark.printing.text import escape_markup
from tests.support.factories import (
    NOTES_FIELD,
    PHOTO_FIELD,
    create_employee,
    create_image,
    create_media,
    publish_form,
    submit_form,
)
from tests.support.reviews import advance_to_status

OPERATOR_FIELD = {
    "key": "operator",
    "type": "recordLink",
    "label": "Operator",
    "linkEntity": "employee",
    "requiredCourses": ["Forklift licence"],
}


@pytest.fixture
def read_pdf_text(monkeypatch):
    """Records text as it is drawn, because the file holds it as glyph indexes of a font subset."""
    fragments = []
    format_text = PDFTextObject._formatText

    def record_text(self, text):
        fragments.append(text)
        return format_text(self, text)

    async def read_text(client, submission):
        fragments.clear()
        response = await client.get(f"/submissions/{submission['id']}/pdf")
        assert response.content.startswith(b"%PDF")
        return "".join(fragments)

    monkeypatch.setattr(PDFTextObject, "_formatText", record_text)
    return read_text


@pytest.mark.parametrize(
    ("text", "expected"),
    [
        ("<b>a</b> & c", "&lt;b&gt;a&lt;/b&gt; &amp; c"),
        ("Jose\u0301 Łoś\nЖ", "José Łoś<br/>Ж"),
        ("李\x00", "[U+674E][U+0000]"),
    ],
)
def test_markup_shows_text_literally(text, expected):
    assert escape_markup(text) == expected


@pytest.mark.parametrize(
    "expected", ["Northgate", "Site walk", "North Yard", "Sam Okafor", "All clear", "Page 1 of"]
)
async def test_pdf_identifies_the_submission(employee, submission, read_pdf_text, expected):
    assert expected in await read_pdf_text(employee, submission)


async def test_pdf_names_a_vendors_company(admin, vendor_user, site, read_pdf_text):
    form = await publish_form(admin, audienceRoles=["vendor"])
    submission = await submit_form(vendor_user, form, site)

    assert "Tom Berg, Apex Scaffold" in await read_pdf_text(admin, submission)


@pytest.mark.parametrize("expected", ["Llenado por", "Enviado por Sam Okafor", "Página 1 de"])
async def test_pdf_is_in_the_language_of_the_request(employee, submission, read_pdf_text, expected):
    employee.headers["Accept-Language"] = "es"

    assert expected in await read_pdf_text(employee, submission)


@pytest.mark.parametrize(
    ("language", "expected"),
    [("en", "12,345.5 kg"), ("es-MX", "12,345.5 kg"), ("es-CL", "12.345,5 kg")],
)
async def test_number_follows_the_locale(admin, site, read_pdf_text, language, expected):
    field = {"key": "load", "type": "number", "label": "Load", "unit": "kg"}
    form = await publish_form(admin, fields=[field])
    submission = await submit_form(admin, form, site, answers={"load": 12345.5})
    admin.headers["Accept-Language"] = language

    assert expected in await read_pdf_text(admin, submission)


async def test_markup_in_an_answer_stays_text(employee, form, site, read_pdf_text):
    submission = await submit_form(employee, form, site, answers={"notes": "<b>José</i> & co"})

    assert "<b>José</i> & co" in await read_pdf_text(employee, submission)


async def test_missing_glyph_is_explained(employee, form, site, read_pdf_text):
    text = await read_pdf_text(
        employee, await submit_form(employee, form, site, answers={"notes": "李"})
    )

    assert "[U+674E]" in text
    assert "font lacks" in text


@pytest.mark.parametrize("unit", ["ж", "ж ", "ж\n\n\n\n\n\n\n"], ids=["word", "words", "lines"])
async def test_long_answer_flows_over_pages(employee, form, site, read_pdf_text, unit):
    count = 10_000 // len(unit)
    submission = await submit_form(employee, form, site, answers={"notes": unit * count})

    text = await read_pdf_text(employee, submission)

    assert text.count("ж") == count
    # The total is drawn once, after the last page.
    assert text.count("Page ") > 2
    assert text.endswith(str(text.count("Page ")))


async def test_pdf_embeds_photos_map_and_signatures(admin, client_user, site):
    fields = [PHOTO_FIELD, {"key": "fix", "type": "gps", "label": "Fix"}]
    form = await publish_form(admin, fields=fields, clientSignoff=True)
    photos = [await create_media(admin, create_image(size=(width, 90))) for width in (60, 70, 80)]
    fix = {"lat": 53, "lng": -2, "accuracyM": 5, "at": "2026-01-01T00:00:00Z"}
    answers = {"photos": [photo["id"] for photo in photos], "fix": fix}
    submission = await submit_form(admin, form, site, answers=answers)
    await advance_to_status(submission, "signedOff", admin, client_user)

    response = await client_user.get(f"/submissions/{submission['id']}/pdf")

    assert response.content.count(b"/Subtype /Image") == 5


async def test_hidden_question_is_left_out(admin, site, read_pdf_text):
    condition = {"fieldKey": "notes", "operator": "equals", "value": "Broken"}
    hidden = {"key": "why", "type": "text", "label": "Why broken?", "visibleWhen": condition}
    form = await publish_form(admin, fields=[NOTES_FIELD, hidden])

    assert "Why broken?" not in await read_pdf_text(admin, await submit_form(admin, form, site))


@pytest.mark.parametrize("staff_text", ["Add a photo", "No record of Forklift licence"])
async def test_client_copy_omits_staff_content(admin, client_user, site, read_pdf_text, staff_text):
    form = await publish_form(admin, fields=[OPERATOR_FIELD])
    answers = {"operator": (await create_employee(admin, site))["id"]}
    first = await submit_form(admin, form, site, answers=answers)
    await advance_to_status(first, "rejected", admin)
    second = await submit_form(admin, form, site, id=first["id"], revision=2, answers=answers)
    await advance_to_status(second, "approved", admin)

    assert staff_text in await read_pdf_text(admin, second)
    assert staff_text not in await read_pdf_text(client_user, second)
