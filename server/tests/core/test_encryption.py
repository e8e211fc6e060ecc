import pytest
from anyio import run_process
from pydantic import ValidationError

from crewmark.core.encryption import Keyring, UnknownKeyError
from crewmark.core.settings import Settings, get_settings
from tests.support.factories import create_image, create_media, post_json, submit_form

ANSWER = "hydraulic-leak-marker"
REASON = "reject-reason-marker"
PHOTO = create_image()
OLD_KEY, NEW_KEY = bytes(32), bytes([1] * 32)


@pytest.mark.parametrize(
    "plaintext", [ANSWER.encode(), REASON.encode(), PHOTO[-64:]], ids=["answer", "reason", "photo"]
)
async def test_plaintext_is_not_stored(database_url, employee, supervisor, form, site, plaintext):
    media = await create_media(employee, PHOTO)
    answers = {"notes": ANSWER, "photos": [media["id"]]}
    submission = await submit_form(employee, form, site, answers=answers)
    rejection = {"revision": 1, "reason": REASON}
    await post_json(supervisor, f"/submissions/{submission['id']}/reject", rejection)

    dump = (await run_process(["pg_dump", database_url])).stdout
    files = [path.read_bytes() for path in get_settings().media_directory.glob("*/*")]

    assert submission["id"].encode() in dump
    assert files
    assert not any(plaintext in data or plaintext.hex().encode() in data for data in [dump, *files])


def test_earlier_key_still_decrypts():
    value = Keyring([OLD_KEY]).encrypt_value(b"answer")

    assert Keyring([NEW_KEY, OLD_KEY]).decrypt_value(value) == b"answer"


def test_missing_key_raises():
    value = Keyring([OLD_KEY]).encrypt_value(b"answer")

    with pytest.raises(UnknownKeyError):
        Keyring([NEW_KEY]).decrypt_value(value)


@pytest.mark.parametrize("variable", ["JWT_SECRET", "ENCRYPTION_KEYS"])
def test_secrets_have_no_default(monkeypatch, variable):
    monkeypatch.delenv(variable)

    with pytest.raises(ValidationError, match=variable.lower()):
        Settings()
