import pytest

from crewmark.core.language import parse_accept_language
from tests.support.clients import generate_email

SPANISH_HEADERS = {"Accept-Language": "es"}


@pytest.mark.parametrize(
    ("header", "expected"),
    [
        ("", "en"),
        ("es", "es"),
        ("ES-419", "es-419"),
        ("es-Latn-AR-u-nu-latn", "es-AR"),
        ("en-GB,es;q=0.9", "en-GB"),
        ("en;q=0.5, es-MX;q=0.8", "es-MX"),
        ("pt-BR,es;q=0.7", "es"),
        ("es;q=0", "en"),
        ("es;q=high", "en"),
        ("fr,*", "en"),
    ],
)
def test_accept_language_selects_the_supported_language_of_highest_weight(header, expected):
    assert parse_accept_language(header).tag == expected


@pytest.mark.parametrize(
    ("header", "expected"),
    [
        ("", "12,345.5"),
        ("en-DE", "12,345.5"),
        ("es-419", "12,345.5"),
        ("es-MX", "12,345.5"),
        ("es-AR", "12.345,5"),
        ("es", "12.345,5"),
    ],
)
def test_spanish_number_has_the_separators_of_its_region(header, expected):
    assert parse_accept_language(header).format_number(12345.5, ",") == expected


async def test_invite_mail_is_in_the_language_of_the_request(admin, mail_sink):
    body = {"name": "Begoña {link}", "email": generate_email(), "role": "admin"}

    await admin.post("/invites", json=body, headers=SPANISH_HEADERS)

    assert mail_sink.bodies[body["email"]][-1].startswith("Hola, Begoña {link}:")


async def test_reset_mail_is_in_the_language_of_the_request(anonymous, admin, mail_sink):
    email = admin.user["email"]

    await anonymous.post("/auth/reset", json={"email": email}, headers=SPANISH_HEADERS)

    assert "elegir una nueva contraseña" in mail_sink.bodies[email][-1]
