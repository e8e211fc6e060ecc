"""Requests that sign in or change a user. They return the response, which may be a refusal."""

from tests.support.clients import PASSWORD


async def post_login(client, email, password=PASSWORD):
    return await client.post("/auth/login", json={"email": email, "password": password})


async def put_user(admin, member, **changes):
    body = {**member.user, "active": True, **changes}
    return await admin.put(f"/users/{member.user['id']}", json=body)
