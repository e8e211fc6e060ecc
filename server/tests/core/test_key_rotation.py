import pytest

from crewmark.core.encryption import UnknownKeyError, get_keyring
from crewmark.core.settings import get_settings
from crewmark.keys import rotation
from crewmark.keys.registry import register_active_key
from tests.support.factories import create_image, create_media, get_json

NEW_KEY = bytes([7] * 32)


def set_keys(keys):
    get_settings().encryption_keys = keys
    get_keyring.cache_clear()


@pytest.fixture
async def old_key():
    """The run's key, under which the shared database is encrypted again afterwards."""
    [key] = get_settings().encryption_keys
    await register_active_key()
    yield key
    set_keys([key, NEW_KEY])
    await rotation.rotate_keys()
    set_keys([key])


async def test_answers_and_files_open_without_the_old_key(old_key, employee, submission):
    media = await create_media(employee)
    set_keys([NEW_KEY, old_key])

    await rotation.rotate_keys()

    set_keys([NEW_KEY])
    await register_active_key()
    detail = await get_json(employee, f"/submissions/{submission['id']}")
    assert detail["answers"] == {"notes": "All clear"}
    assert (await employee.get(f"/media/{media['id']}")).content == create_image()


async def test_interrupted_rotation_resumes_where_it_stopped(old_key, employee, submission):
    await create_media(employee)
    set_keys([NEW_KEY, old_key])
    [file_key] = [
        item for item in rotation.list_encrypted_columns() if str(item) == "media.file_key"
    ]
    await rotation.rotate_column(file_key)

    counts = await rotation.rotate_keys()

    assert counts["media.file_key"] == 0
    assert counts["submission_revisions.answers"] > 0


async def test_start_with_a_wrong_key_fails(old_key):
    set_keys([NEW_KEY])

    with pytest.raises(UnknownKeyError):
        await register_active_key()
