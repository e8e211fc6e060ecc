import pytest

from crewmark.forms.starters.library import STARTER_FORMS
from tests.support.factories import get_json, post_json


@pytest.fixture
async def spanish_starters(admin):
    admin.headers["Accept-Language"] = "es"
    return {form["id"]: form for form in (await get_json(admin, "/forms/starters"))["items"]}


async def test_starter_forms_are_in_the_language_of_the_request(spanish_starters):
    assert spanish_starters["toolboxTalk"]["title"] == "Charla de seguridad"


@pytest.mark.parametrize("starter", STARTER_FORMS, ids=lambda form: form.id)
async def test_spanish_starter_form_can_be_published(admin, spanish_starters, starter):
    draft = await post_json(admin, "/forms", spanish_starters[starter.id])

    form = await post_json(admin, f"/forms/{draft['id']}/publish")

    assert form["version"] == 1
