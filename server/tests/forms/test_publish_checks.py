import pytest

from tests.support.factories import NOTES_FIELD, post_json

RESULT_FIELD = {"key": "result", "type": "choice", "label": "Result", "options": ["Pass", "Fail"]}


def build_field(field_type="text", key="subject", **settings):
    return {"key": key, "type": field_type, "label": "Subject", **settings}


def build_conditional(field_key, operator="equals", value="Fail"):
    return build_field(visibleWhen={"fieldKey": field_key, "operator": operator, "value": value})


def build_group(*children):
    return build_field("group", "rows", fields=children)


def build_trigger(field_key, equals):
    return {"onEvent": "fieldValue", "fieldKey": field_key, "equals": equals, "notifyRole": "admin"}


async def find_problems(admin, **body):
    draft = await post_json(admin, "/forms", {"title": "Walk", "fields": [RESULT_FIELD], **body})
    return (await admin.post(f"/forms/{draft['id']}/publish")).json()["fields"]


@pytest.mark.parametrize(
    ("fields", "expected_problem"),
    [
        ([build_field("choice", options=["A", "A"])], "duplicate_options"),
        ([build_field("choice", options=["A"], flaggedOptions=["B"])], "unknown_marked_option"),
        ([build_field("choice", options=["A"], unscoredOptions=["B"])], "unknown_marked_option"),
        ([build_field("recordLink")], "no_link_entity"),
        ([NOTES_FIELD, build_field("group", fields=[])], "empty_group"),
        ([build_field(fields=[NOTES_FIELD])], "children_outside_group"),
        ([build_group(NOTES_FIELD, build_field("group"))], "not_allowed_in_group"),
        ([build_group(NOTES_FIELD, build_field("page"))], "not_allowed_in_group"),
        ([build_conditional("deleted")], "condition_field_missing"),
        ([build_conditional("subject")], "condition_field_missing"),
        ([build_conditional("result"), RESULT_FIELD], "condition_field_missing"),
        ([build_group(RESULT_FIELD), build_conditional("result")], "condition_field_missing"),
        ([RESULT_FIELD, build_conditional("result", value="Maybe")], "condition_option_missing"),
        ([RESULT_FIELD, build_conditional("result", "lessThan")], "condition_incomplete"),
        ([NOTES_FIELD, build_conditional("notes", value=None)], "condition_incomplete"),
        ([build_field("number", "hours"), build_conditional("hours")], "condition_incomplete"),
    ],
)
async def test_publish_names_the_faulty_field(admin, fields, expected_problem):
    assert await find_problems(admin, fields=fields) == {"subject": expected_problem}


@pytest.mark.parametrize(
    ("settings", "expected_problems"),
    [
        ({"fields": [build_field("instruction")]}, {"settings.fields": "no_questions"}),
        ({"audienceRoles": []}, {"settings.audienceRoles": "empty_audience"}),
        ({"audienceRoles": ["client"]}, {"settings.audienceRoles": "client_in_audience"}),
        (
            {"confidential": True, "clientSignoff": True},
            {"settings.clientSignoff": "confidential_signoff"},
        ),
        (
            {"triggers": [build_trigger("deleted", "Fail")]},
            {"settings.triggers.0": "trigger_field_missing"},
        ),
        (
            {"triggers": [build_trigger("result", "Maybe")]},
            {"settings.triggers.0": "trigger_value_missing"},
        ),
    ],
)
async def test_publish_names_the_faulty_setting(admin, settings, expected_problems):
    assert await find_problems(admin, **settings) == expected_problems


async def test_condition_in_a_group_can_name_an_earlier_outer_field(admin):
    body = {"title": "Walk", "fields": [RESULT_FIELD, build_group(build_conditional("result"))]}
    draft = await post_json(admin, "/forms", body)

    assert (await admin.post(f"/forms/{draft['id']}/publish")).status_code == 200


@pytest.mark.parametrize(
    ("field_count", "option_count", "expected_status"),
    [(500, 1, 201), (501, 1, 422), (1, 1000, 201), (1, 1001, 422)],
)
async def test_size_limits(admin, field_count, option_count, expected_status):
    options = [str(index) for index in range(option_count)]
    fields = [build_field("choice", f"f{index}", options=options) for index in range(field_count)]

    response = await admin.post("/forms", json={"title": "Walk", "fields": fields})

    assert response.status_code == expected_status
