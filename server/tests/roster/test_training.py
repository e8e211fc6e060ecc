import pytest

from tests.support.factories import (
    create_company,
    create_employee,
    create_media,
    create_training_record,
    get_json,
    post_json,
)
from tests.support.training import add_expiring_record, get_badge, get_day, list_names

DETAILS = {"courseName": "First aid", "completedOn": "2020-01-01"}


async def list_courses_held(client, **params):
    records = (await get_json(client, "/certifications", **params))["records"]
    return [record["courseName"] for record in records]


async def test_correction_changes_the_badge(supervisor, worker):
    record = await add_expiring_record(supervisor, worker, -5)
    body = {**DETAILS, "expiresOn": get_day(supervisor, 365).isoformat()}

    await supervisor.put(f"/training-records/{record['id']}", json=body)

    assert await get_badge(supervisor, worker) == "ok"


async def test_correction_keeps_a_certificate_of_another_uploader(admin, supervisor, worker):
    media = await create_media(admin, kind="document")
    record = await add_expiring_record(admin, worker, 50, certificateMediaId=media["id"])

    response = await supervisor.put(f"/training-records/{record['id']}", json=record)

    assert response.json()["certificateMediaId"] == media["id"]


async def test_deleting_a_renewal_restores_the_earlier_record(supervisor, worker):
    await add_expiring_record(supervisor, worker, -5)
    renewal = await add_expiring_record(supervisor, worker, 400, completedOn="2023-01-01")

    await supervisor.delete(f"/training-records/{renewal['id']}")

    assert await get_badge(supervisor, worker) == "expired"


@pytest.mark.parametrize(
    ("dates", "expected_fields"),
    [
        ({"expiresOn": "2019-12-31"}, {"expiresOn": "early_expiry"}),
        ({"completedOn": "2999-01-01"}, {"completedOn": "future_date"}),
    ],
)
async def test_impossible_dates_return_422(admin, worker, dates, expected_fields):
    body = {**DETAILS, **dates, "employeeId": worker["id"]}

    assert (await admin.post("/training-records", json=body)).json()["fields"] == expected_fields


async def test_class_adds_a_record_for_each_employee(supervisor, worker, own_entry):
    body = {**DETAILS, "employeeIds": [worker["id"], own_entry["id"]]}

    await post_json(supervisor, "/training-classes", body)

    assert await list_names(supervisor, "/roster", search="first aid") == ["Lee Tran", "Sam Okafor"]


async def test_class_with_an_employee_of_another_site_adds_nothing(
    admin, supervisor, worker, other_site
):
    other_employee = await create_employee(admin, other_site)
    body = {**DETAILS, "employeeIds": [worker["id"], other_employee["id"]]}

    response = await supervisor.post("/training-classes", json=body)

    assert response.status_code == 404
    assert await list_courses_held(admin, employeeId=worker["id"]) == []


async def test_employee_reads_their_own_certifications(admin, employee, own_entry, worker):
    await add_expiring_record(admin, own_entry, 5)
    await add_expiring_record(admin, worker, 5, courseName="Hot work")

    assert await list_courses_held(employee) == ["First aid"]


async def test_employee_cannot_add_their_own_training(employee, own_entry):
    body = {**DETAILS, "employeeId": own_entry["id"]}

    assert (await employee.post("/training-records", json=body)).status_code == 403


async def test_colleague_cannot_read_a_certificate_file(admin, employee, own_entry, worker):
    media = await create_media(admin, kind="document")
    await add_expiring_record(admin, worker, 50, certificateMediaId=media["id"])

    assert (await employee.get(f"/media/{media['id']}")).status_code == 404


async def test_supervisor_reads_a_certificate_that_a_vendor_uploaded(vendor_user, supervisor):
    media = await create_media(vendor_user, kind="document")

    await create_training_record(
        vendor_user, companyId=vendor_user.user["companyId"], certificateMediaId=media["id"]
    )

    assert (await supervisor.get(f"/media/{media['id']}")).status_code == 200


async def test_vendor_cannot_add_records_for_other_holders(admin, vendor_user, worker):
    company = await create_company(admin, "vendor")

    for holder in ({"companyId": company["id"]}, {"employeeId": worker["id"]}):
        response = await vendor_user.post("/training-records", json=DETAILS | holder)
        assert response.status_code == 404


async def test_courses_are_listed_once_in_their_usual_spelling(admin, worker):
    for course_name in ("First aid", "FIRST AID", "First aid", "Hot work"):
        await add_expiring_record(admin, worker, 50, courseName=course_name)

    assert await list_names(admin, "/courses") == ["First aid", "Hot work"]
