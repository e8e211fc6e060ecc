import pytest

from crewmark.forms.starters.library import STARTER_FORMS
from tests.support.factories import (
    create_employee,
    create_equipment,
    create_image,
    create_media,
    get_json,
    post_json,
    submit_form,
)

DATE_ANSWERS = {"date": "2027-01-11", "time": "08:30", "dateTime": "2027-01-11T08:30"}
GPS_FIX = {"lat": 53.48, "lng": -2.26, "accuracyM": 8, "at": "2027-01-11T08:30:00Z"}


async def build_answer(client, field, record_ids):
    match field["type"]:
        case "text":
            return "Checked"
        case "number":
            return field["min"]
        case "date":
            return DATE_ANSWERS[field["dateMode"]]
        case "choice":
            return field["options"][:1] if field["multiple"] else field["options"][0]
        case "checkbox":
            return True
        case "gps":
            return GPS_FIX
        case "recordLink":
            return record_ids[field["linkEntity"]]
        case "photo":
            return [(await create_media(client))["id"]]
        case "signature" | "file":
            kind = "document" if field["type"] == "file" else "signature"
            return (await create_media(client, create_image("PNG"), kind=kind))["id"]
        case "group":
            return [await build_answers(client, field["fields"], record_ids)]
    return None


async def build_answers(client, fields, record_ids):
    answers = {field["key"]: await build_answer(client, field, record_ids) for field in fields}
    return {key: answer for key, answer in answers.items() if answer is not None}


@pytest.mark.parametrize("starter_id", [starter.id for starter in STARTER_FORMS])
async def test_starter_form_is_published_filled_and_accepted(
    admin, employee, vendor_user, site, starter_id
):
    starters = (await get_json(admin, "/forms/starters"))["items"]
    draft = await post_json(
        admin, "/forms", next(item for item in starters if item["id"] == starter_id)
    )
    form = await post_json(admin, f"/forms/{draft['id']}/publish")
    submitter = vendor_user if form["audienceRoles"] == ["vendor"] else employee
    record_ids = {
        "employee": (await create_employee(admin, site))["id"],
        "equipment": (await create_equipment(admin, site))["id"],
    }
    answers = await build_answers(submitter, form["fields"], record_ids)

    submission = await submit_form(submitter, form, site, answers=answers)

    assert submission["status"] == "submitted"


async def test_library_offers_eight_forms_and_creates_none(admin):
    starters = await get_json(admin, "/forms/starters")

    assert (len(starters["items"]), (await get_json(admin, "/forms/summaries"))["items"]) == (8, [])


async def test_incident_and_insurance_starters_are_confidential(admin):
    starters = (await get_json(admin, "/forms/starters"))["items"]

    assert {starter["title"] for starter in starters if starter["confidential"]} == {
        "Incident report",
        "Vendor insurance declaration",
    }
