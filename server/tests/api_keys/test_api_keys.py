from uuid import UUID

import pytest
from limits import RateLimitItemPerHour

from crewmark.accounts.models import User
from crewmark.api_keys.models import ApiKey, ApiKeyScope
from crewmark.api_keys.service import RATE_LIMITS
from crewmark.core.database import begin_transaction
from tests.support.equipment import build_event, create_key_client
from tests.support.factories import get_json, list_ids


@pytest.fixture
async def device(admin):
    return await create_key_client(admin)


async def send_event(client):
    return await client.post("/device-events", json=build_event())


async def test_secret_is_neither_stored_nor_listed(admin, device):
    async with begin_transaction() as db:
        stored = await db.get_one(ApiKey, UUID(device.key["id"]))

    assert device.key["secret"] not in stored.model_dump_json()
    assert device.key["secret"] not in (await admin.get("/api-keys")).text


async def test_refused_request_counts_as_a_use(admin, device):
    await device.post("/device-events", json={})

    [key] = (await get_json(admin, "/api-keys"))["items"]

    assert key["lastUsedAt"] is not None


async def test_revoked_key_returns_401(admin, device):
    await admin.post(f"/api-keys/{device.key['id']}/revoke")

    assert (await send_event(device)).status_code == 401


async def test_key_of_a_deactivated_creator_returns_401(admin, device):
    async with begin_transaction() as db:
        (await db.get_one(User, UUID(admin.user["id"]))).active = False

    assert (await send_event(device)).status_code == 401


async def test_key_without_the_scope_returns_403(admin):
    assert (await send_event(await create_key_client(admin, "readReports"))).status_code == 403


@pytest.mark.parametrize("path", ["/api-keys", "/equipment", "/device-events/unmatched"])
async def test_key_does_not_work_as_a_user_token(device, path):
    assert (await device.get(path)).status_code == 401


async def test_request_over_the_rate_limit_returns_429(device, monkeypatch):
    monkeypatch.setitem(RATE_LIMITS, ApiKeyScope.SEND_DEVICE_EVENTS, RateLimitItemPerHour(1))
    await send_event(device)

    response = await send_event(device)

    assert response.status_code == 429
    assert int(response.headers["Retry-After"]) > 0


async def test_another_organisation_neither_lists_nor_revokes_the_key(other_admin, device):
    assert await list_ids(other_admin, "/api-keys") == []
    assert (await other_admin.post(f"/api-keys/{device.key['id']}/revoke")).status_code == 404


async def test_supervisor_cannot_create_a_key(supervisor):
    response = await supervisor.post("/api-keys", json={"name": "Key", "scopes": ["readReports"]})

    assert response.status_code == 403
