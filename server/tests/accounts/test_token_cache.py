from types import SimpleNamespace

from crewmark.accounts import sessions
from crewmark.core.clock import get_now


async def test_verified_token_is_refused_once_it_expires(admin, monkeypatch):
    (await admin.get("/sites")).raise_for_status()
    expiry = get_now() + sessions.SESSION_LIFETIME
    monkeypatch.setattr(sessions, "time", SimpleNamespace(time=expiry.timestamp))

    response = await admin.get("/sites")

    assert response.status_code == 401
