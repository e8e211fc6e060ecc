"""HTTP clients that are signed in. `client.user` holds the session's user."""

import secrets
from functools import cache
from uuid import UUID

from httpx2 import ASGITransport, AsyncClient

from crewmark.accounts.credentials import password_hasher
from crewmark.accounts.models import User
from crewmark.accounts.schemas import SessionUser
from crewmark.accounts.sessions import TokenAudience, create_session, encode_token, load_principal
from crewmark.core.database import add_record, begin_transaction
from crewmark.core.principal import Role
from crewmark.organisations.models import Organisation

PASSWORD = "correct horse battery"


@cache
def get_password_hash():
    return password_hasher.hash(PASSWORD)


def generate_email():
    return f"user-{secrets.token_hex(6)}@northgate.example"


def create_client(app, token=None):
    # A distinct client address keeps rate limits from carrying over between tests.
    transport = ASGITransport(app, client=(secrets.token_hex(8), 0))
    headers = {"Authorization": f"Bearer {token}"} if token else {}
    client = AsyncClient(transport=transport, base_url="http://localhost", headers=headers)
    client.app = app
    return client


async def create_user_client(app, **columns):
    async with begin_transaction() as db:
        user = User(email=generate_email(), password_hash=get_password_hash(), **columns)
        session_id = await create_session(db, (await add_record(db, user)).id)
        principal = await load_principal(db, session_id)
    client = create_client(app, encode_token(session_id, TokenAudience.API))
    client.user = SessionUser.model_validate(principal).model_dump(mode="json", by_alias=True)
    return client


async def register_admin(app, timezone="UTC"):
    async with begin_transaction() as db:
        organisation = await add_record(db, Organisation(name="Northgate", timezone=timezone))
    return await create_user_client(app, org_id=organisation.id, role=Role.ADMIN, name="Alex Kim")


async def create_member(admin, role, *, sites=(), company=None, name="Lee Tran"):
    return await create_user_client(
        admin.app,
        org_id=UUID(admin.user["orgId"]),
        role=Role(role),
        name=name,
        site_ids=[UUID(site["id"]) for site in sites],
        company_id=UUID(company["id"]) if company else None,
    )
