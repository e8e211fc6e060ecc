import asyncio
from uuid import UUID

import pytest

from crewmark.accounts.sessions import TokenAudience, decode_token, load_principal
from crewmark.core.database import add_record, begin_transaction
from crewmark.device_events.visibility import select_visible_device_events
from crewmark.tags.models import Tag
from tests.support.equipment import build_event, create_key_client, format_instant, list_history
from tests.support.factories import (
    create_employee,
    create_equipment,
    get_json,
    post_json,
    read_json,
)


@pytest.fixture
async def item(admin, site):
    return await create_equipment(admin, site, tagId="04-a2 1b")


async def send_events(client, body):
    return await post_json(client, "/device-events", body)


async def list_devices(client, item):
    return [entry["deviceId"] for entry in await list_history(client, item)]


async def list_unmatched(admin):
    page = await get_json(admin, "/device-events/unmatched")
    return [(group["tag"], group["eventCount"]) for group in page["items"]]


async def set_tag(admin, item, tag):
    read_json(await admin.put(f"/equipment/{item['id']}", json=item | {"tagId": tag}))


async def test_acceptance_11_event_with_a_matching_tag_is_in_the_history(admin, employee, item):
    await send_events(await create_key_client(admin), build_event(lat=53.4794, lng=-2.2571))

    [entry] = await list_history(employee, item)

    assert (entry["deviceId"], entry["lat"], entry["lng"]) == ("Gate 1", 53.4794, -2.2571)


async def test_repeat_in_another_notation_stores_nothing(admin):
    await send_events(admin, build_event())

    receipt = await send_events(admin, build_event(tagId="04a21b", at="2024-03-01T09:00:00+01:00"))

    assert receipt == {"storedCount": 0, "duplicateCount": 1}


async def test_concurrent_overlapping_batches_store_each_event_once(admin):
    events = [build_event(deviceId=f"Gate {index}") for index in range(1000)]

    receipts = await asyncio.gather(
        *(send_events(admin, events[::step]) for step in (1, -1, 1, -1))
    )

    assert sum(receipt["storedCount"] for receipt in receipts) == 1000


async def test_another_organisation_stores_the_same_event_apart(admin, other_admin, item):
    await send_events(other_admin, build_event())

    assert await list_devices(admin, item) == []
    assert (await send_events(admin, build_event()))["storedCount"] == 1


@pytest.mark.parametrize(
    ("overrides", "expected_path"),
    [
        ({"source": "sonar"}, "1.source"),
        ({"deviceId": "a\x00b"}, "1.deviceId"),
        ({"at": "2024-03-01T08:00:00"}, "1.at"),
        ({"lat": 91, "lng": 0}, "1.lat"),
        ({"lat": 53}, "1.lng"),
    ],
)
async def test_invalid_event_is_named_and_its_batch_is_not_stored(
    admin, item, overrides, expected_path
):
    response = await admin.post("/device-events", json=[build_event(), build_event(**overrides)])

    assert (response.status_code, list(response.json()["fields"])) == (422, [expected_path])
    assert await list_devices(admin, item) == []


async def test_batch_of_1001_returns_422(admin):
    assert (await admin.post("/device-events", json=[build_event()] * 1001)).status_code == 422


async def test_supervisor_cannot_send_events(supervisor):
    assert (await supervisor.post("/device-events", json=build_event())).status_code == 403


async def test_last_seen_is_the_latest_past_event_whatever_the_arrival_order(admin, item):
    for device_id, hours in (("Latest", -1), ("Earlier", -2), ("Wrong clock", 48)):
        await send_events(admin, build_event(deviceId=device_id, at=format_instant(hours=hours)))

    last_seen = await get_json(admin, f"/equipment/{item['id']}/last-seen")

    assert last_seen["event"]["deviceId"] == "Latest"


async def test_event_without_a_tag_matches_by_its_device(admin, site):
    van = await create_equipment(admin, site, tagId="TRK-9")

    await send_events(admin, build_event(source="fleetGps", deviceId="trk9", tagId=None))

    assert await list_devices(admin, van) == ["trk9"]


async def test_unmatched_events_are_grouped_by_tag_latest_first(admin, item):
    tags_and_hours = [("04A21B", -1), ("aa-01", -5), ("AA01", -4), ("BB02", -2)]
    events = [
        build_event(tagId=tag, at=format_instant(hours=hours)) for tag, hours in tags_and_hours
    ]

    await send_events(admin, events)

    assert await list_unmatched(admin) == [("BB02", 1), ("AA01", 2)]


async def test_assigning_a_tag_attaches_its_earlier_events(admin, site):
    item = await create_equipment(admin, site)
    await send_events(admin, build_event())

    body = {"tag": "04:A2:1B", "entity": "equipment", "recordId": item["id"]}
    await admin.post("/tag-assignments", json=body)

    assert await list_devices(admin, item) == ["Gate 1"]
    assert await list_unmatched(admin) == []


async def test_tag_row_written_directly_attaches_its_earlier_events(admin, site):
    item = await create_equipment(admin, site)
    await send_events(admin, build_event())

    async with begin_transaction() as db:
        org_id = UUID(admin.user["orgId"])
        await add_record(db, Tag(org_id=org_id, tag_key="04A21B", equipment_id=UUID(item["id"])))

    assert await list_devices(admin, item) == ["Gate 1"]


async def test_moved_tag_leaves_earlier_events_with_its_former_holder(admin, site, item):
    await set_tag(admin, item, None)
    successor = await create_equipment(admin, site, tagId="04A21B")

    after = build_event(deviceId="After", at=format_instant(minutes=1))
    await send_events(admin, [after, build_event(deviceId="Before")])

    assert await list_devices(admin, item) == ["Before"]
    assert await list_devices(admin, successor) == ["After"]


async def test_released_tag_is_unmatched_only_from_then_on(admin, item):
    await set_tag(admin, item, "NEW-1")

    await send_events(admin, [build_event(), build_event(at=format_instant(minutes=1))])

    assert await list_unmatched(admin) == [("04:A2:1B", 1)]


async def test_supervisor_reads_badge_events_at_their_site(admin, supervisor, site):
    worker = await create_employee(admin, site, badgeTag="04A21B")

    await send_events(admin, build_event())

    assert len((await get_json(supervisor, f"/roster/{worker['id']}/device-events"))["items"]) == 1


async def test_employee_cannot_read_their_own_badge_events(admin, employee, site):
    worker = await create_employee(admin, site, userId=employee.user["id"])

    assert (await employee.get(f"/roster/{worker['id']}/device-events")).status_code == 403


async def test_badge_events_at_another_site_return_404(admin, supervisor, other_site):
    worker = await create_employee(admin, other_site)

    assert (await supervisor.get(f"/roster/{worker['id']}/device-events")).status_code == 404


async def list_visible_tags(client):
    token = client.headers["Authorization"].removeprefix("Bearer ")
    async with begin_transaction() as db:
        principal = await load_principal(db, decode_token(token, TokenAudience.API))
        return {event.tag_key for event in await db.exec(select_visible_device_events(principal))}


async def test_visible_events_follow_the_role(
    admin, supervisor, employee, client_user, site, other_site
):
    await create_equipment(admin, site, tagId="ITEM")
    await create_equipment(admin, other_site, tagId="FAR")
    await create_employee(admin, site, badgeTag="BADGE", userId=employee.user["id"])

    await send_events(admin, [build_event(tagId=tag) for tag in ("ITEM", "FAR", "BADGE", "LOST")])

    assert await list_visible_tags(admin) == {"ITEM", "FAR", "BADGE", "LOST"}
    assert await list_visible_tags(supervisor) == {"ITEM", "BADGE"}
    assert await list_visible_tags(employee) == {"ITEM"}
    assert await list_visible_tags(client_user) == set()
