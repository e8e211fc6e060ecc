import asyncio
from uuid import uuid4

import pytest

from tests.support.accounts import put_user
from tests.support.clients import create_member
from tests.support.documents import create_document, post_acknowledgement, publish_version
from tests.support.factories import get_json, list_notification_types, post_json, read_json


@pytest.fixture
async def document(admin):
    return await create_document(admin)


async def get_acknowledged(client):
    [item] = (await get_json(client, "/documents"))["items"]
    return item["acknowledged"]


async def list_names(manager, document, **params):
    page = await get_json(manager, f"/documents/{document['id']}/audience", **params)
    return [item["userName"] for item in page["items"]]


async def list_counts_by_version(admin, document):
    page = await get_json(admin, f"/documents/{document['id']}/versions")
    return {item["version"]: item["acknowledgementCount"] for item in page["items"]}


async def test_acknowledgement_counts_only_for_its_user(employee, supervisor, document):
    await post_acknowledgement(employee, document)

    assert (await get_acknowledged(employee), await get_acknowledged(supervisor)) == (True, False)


async def test_acceptance_7_new_version_asks_again(admin, document, employee):
    read_json(await post_acknowledgement(employee, document))

    await publish_version(admin, document)

    assert await get_acknowledged(employee) is False
    assert await list_notification_types(employee) == ["documentPublished"]


async def test_late_acknowledgement_counts_for_version_1_only(admin, employee, document):
    await publish_version(admin, document)

    await post_acknowledgement(employee, document, documentVersion=1)

    assert await get_acknowledged(employee) is False
    assert await list_counts_by_version(admin, document) == {1: 1, 2: 0}


async def test_late_acknowledgement_of_an_archived_document_is_kept(admin, employee, document):
    await post_json(admin, f"/documents/{document['id']}/archive")

    await post_acknowledgement(employee, document)

    assert await list_counts_by_version(admin, document) == {1: 1}


async def test_concurrent_repeats_store_one_acknowledgement(admin, employee, document):
    responses = await asyncio.gather(*(post_acknowledgement(employee, document) for _ in range(10)))

    assert len({read_json(response)["at"] for response in responses}) == 1
    assert await list_counts_by_version(admin, document) == {1: 1}


async def test_repeat_from_a_second_device_returns_that_device_id(employee, document):
    await post_acknowledgement(employee, document, id=str(uuid4()))
    client_id = str(uuid4())

    response = await post_acknowledgement(employee, document, id=client_id)

    assert response.json()["id"] == client_id


async def test_device_time_is_kept(admin, employee, document):
    first = read_json(await post_acknowledgement(admin, document))

    second = read_json(await post_acknowledgement(employee, document, at=first["at"]))

    assert second["at"] == first["at"] != second["receivedAt"]


async def test_device_time_in_the_future_becomes_the_receive_time(employee, document):
    stored = read_json(await post_acknowledgement(employee, document, at="2090-01-01T00:00:00Z"))

    assert stored["at"] == stored["receivedAt"]


@pytest.mark.parametrize("version", [2, 3], ids=["scheduled", "unknown"])
async def test_version_that_has_not_taken_effect_returns_409(admin, employee, document, version):
    await publish_version(admin, document, effectiveOn="2095-01-01")

    response = await post_acknowledgement(employee, document, documentVersion=version)

    assert response.status_code == 409


async def test_admin_sees_who_has_and_has_not_acknowledged(admin, supervisor, employee, document):
    await post_acknowledgement(employee, document)

    assert await list_names(admin, document, acknowledged=True) == ["Sam Okafor"]
    assert await list_names(admin, document, acknowledged=False) == ["Alex Kim", "Dana Reyes"]


async def test_progress_counts_the_audience_and_its_acknowledgements(
    admin, supervisor, employee, document
):
    await post_acknowledgement(employee, document)

    assert await get_json(admin, f"/documents/{document['id']}/progress") == {
        "audienceCount": 3,
        "acknowledgedCount": 1,
    }


async def test_supervisor_sees_only_people_at_their_sites(
    admin, supervisor, employee, other_site, vendor_user
):
    await create_member(admin, "employee", sites=[other_site], name="Lee Tran")
    document = await create_document(admin, audienceCompanyIds=[vendor_user.user["companyId"]])

    assert await list_names(supervisor, document) == ["Dana Reyes", "Sam Okafor", "Tom Berg"]


@pytest.mark.parametrize(("search", "expected"), [("okaf", ["Sam Okafor"]), ("%", [])])
async def test_audience_is_searched_by_name(admin, employee, document, search, expected):
    assert await list_names(admin, document, search=search) == expected


async def test_employee_listing_the_audience_returns_403(employee, document):
    assert (await employee.get(f"/documents/{document['id']}/audience")).status_code == 403


async def test_reminder_goes_to_outstanding_people_at_the_supervisors_sites(
    admin, document, supervisor, employee, site, other_site
):
    finished = await create_member(admin, "employee", sites=[site])
    await create_member(admin, "employee", sites=[other_site])
    await post_acknowledgement(finished, document)

    receipt = await post_json(supervisor, f"/documents/{document['id']}/reminders")

    assert receipt == {"remindedCount": 1}
    assert await list_notification_types(employee) == ["documentReminder"]


async def test_second_reminder_on_one_day_notifies_nobody(admin, employee, document):
    await post_json(admin, f"/documents/{document['id']}/reminders")

    assert await post_json(admin, f"/documents/{document['id']}/reminders") == {"remindedCount": 0}


@pytest.mark.parametrize(("version", "expected_count"), [(1, 2), (2, 0)])
async def test_acknowledging_the_current_version_marks_notifications_read(
    admin, employee, document, version, expected_count
):
    await publish_version(admin, document)

    await post_acknowledgement(employee, document, documentVersion=version)

    assert await get_json(employee, "/notifications/unread") == {"count": expected_count}


def get_version_path(document, version):
    return f"/documents/{document['id']}/versions/{version}/acknowledgements"


async def list_version_user_ids(admin, document, version, **params):
    page = await get_json(admin, get_version_path(document, version), **params)
    return [item["id"] for item in page["items"]]


async def test_each_version_lists_its_own_acknowledgements(admin, document, employee, supervisor):
    read_json(await post_acknowledgement(employee, document))
    read_json(await post_acknowledgement(supervisor, await publish_version(admin, document)))

    user_ids = [await list_version_user_ids(admin, document, version) for version in (1, 2)]

    assert user_ids == [[employee.user["id"]], [supervisor.user["id"]]]


async def test_version_lists_a_deactivated_user(admin, document, employee):
    read_json(await post_acknowledgement(employee, document))
    read_json(await put_user(admin, employee, active=False))

    assert await list_version_user_ids(admin, document, 1) == [employee.user["id"]]


async def test_version_acknowledgements_are_searched_by_name(admin, document, employee):
    read_json(await post_acknowledgement(employee, document))

    assert await list_version_user_ids(admin, document, 1, search="no such name") == []


@pytest.mark.parametrize(("version", "expected_status"), [(2, 404), (0, 422), (2**70, 422)])
async def test_unknown_version_has_no_acknowledgements(admin, document, version, expected_status):
    response = await admin.get(get_version_path(document, version))

    assert response.status_code == expected_status


async def test_supervisor_cannot_list_version_acknowledgements(supervisor, document):
    assert (await supervisor.get(get_version_path(document, 1))).status_code == 403


async def test_other_organisation_cannot_list_version_acknowledgements(other_admin, document):
    assert (await other_admin.get(get_version_path(document, 1))).status_code == 404
