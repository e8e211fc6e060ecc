"""Factories for inspections, device events and API keys."""

from datetime import UTC, datetime, timedelta

from tests.support.clients import create_client
from tests.support.factories import get_json, post_json, publish_form, submit_form

MACHINE_FIELD = {
    "key": "machine",
    "type": "recordLink",
    "label": "Machine",
    "linkEntity": "equipment",
}
BRAKES_FIELD = {
    "key": "brakes",
    "type": "choice",
    "label": "Brakes",
    "options": ["Pass", "Fail"],
    "flaggedOptions": ["Fail"],
}


def format_instant(**offset):
    """Now plus `offset`, in whole seconds, as the API formats it."""
    return (datetime.now(UTC) + timedelta(**offset)).strftime("%Y-%m-%dT%H:%M:%SZ")


async def publish_inspection_form(admin):
    return await publish_form(admin, title="Pre-use check", fields=[MACHINE_FIELD, BRAKES_FIELD])


async def inspect_item(client, form, item, brakes="Pass", **overrides):
    answers = {"machine": item["id"], "brakes": brakes}
    return await submit_form(client, form, {"id": item["siteId"]}, answers=answers, **overrides)


async def set_service_status(manager, item, *, out_of_service, reason="Hydraulic leak"):
    body = {"outOfService": out_of_service, "reason": reason}
    return await post_json(manager, f"/equipment/{item['id']}/service-status", body)


async def get_item(client, item):
    return await get_json(client, f"/equipment/{item['id']}")


async def list_history(client, item, **params):
    return (await get_json(client, f"/equipment/{item['id']}/history", **params))["items"]


def build_event(**overrides):
    event = {
        "source": "rfid",
        "deviceId": "Gate 1",
        "tagId": "04:A2:1B",
        "at": "2024-03-01T08:00:00Z",
    }
    return event | overrides


async def create_key_client(admin, scope="sendDeviceEvents"):
    """`client.key` holds the response that created the key."""
    key = await post_json(admin, "/api-keys", {"name": "Gate readers", "scopes": [scope]})
    client = create_client(admin.app, key["secret"])
    client.key = key
    return client
