import secrets
from datetime import timedelta
from hashlib import sha256
from uuid import UUID

from limits import RateLimitItemPerMinute
from sqlmodel import col, select
from sqlmodel.ext.asyncio.session import AsyncSession
from sqlmodel.sql.expression import SelectOfScalar

from crewmark.accounts.models import User
from crewmark.accounts.principals import SELECT_ACTIVE_PRINCIPALS, build_principal
from crewmark.api_keys.models import ApiKey, ApiKeyScope
from crewmark.api_keys.schemas import ApiKeyInput, ApiKeyOutput, CreatedApiKey
from crewmark.audit.models import AuditResource, AuditVerb
from crewmark.audit.recording import record_audit_entry
from crewmark.core.clock import get_now
from crewmark.core.database import add_record, begin_transaction, fetch_record, fetch_rows
from crewmark.core.errors import ForbiddenError, UnauthorizedError
from crewmark.core.pagination import Keyset, Page, PageRequest, fetch_page
from crewmark.core.principal import Principal
from crewmark.core.rate_limit import consume_rate_limit
from crewmark.core.schemas import Timestamp

SECRET_PREFIX = "cmk_"
SECRET_BYTES = 24
SHOWN_PREFIX_LENGTH = 10
LAST_USE_RESOLUTION = timedelta(minutes=1)
RATE_LIMITS = {
    ApiKeyScope.SEND_DEVICE_EVENTS: RateLimitItemPerMinute(1200),
    ApiKeyScope.READ_REPORTS: RateLimitItemPerMinute(60),
}
NEWEST_FIRST = Keyset(
    ApiKey.created_at, ApiKey.id, value_types=tuple[Timestamp, UUID], descending=True
)


def hash_secret(secret: str) -> str:
    """A secret holds 192 random bits, so it needs no slow hash."""
    return sha256(secret.encode()).hexdigest()


def select_visible_api_keys(admin: Principal) -> SelectOfScalar[ApiKey]:
    return select(ApiKey).where(ApiKey.org_id == admin.org_id)


async def list_api_keys(
    db: AsyncSession, admin: Principal, paging: PageRequest
) -> Page[ApiKeyOutput]:
    statement = (
        select_visible_api_keys(admin)
        .join(User, col(User.id) == ApiKey.created_by)
        .add_columns(col(User.name).label("creator_name"), col(User.active).label("creator_active"))
    )
    return await fetch_page(
        db, statement, keyset=NEWEST_FIRST, paging=paging, item_type=ApiKeyOutput
    )


async def create_api_key(db: AsyncSession, admin: Principal, body: ApiKeyInput) -> CreatedApiKey:
    secret = SECRET_PREFIX + secrets.token_hex(SECRET_BYTES)
    key = ApiKey(
        org_id=admin.org_id,
        name=body.name,
        prefix=secret[:SHOWN_PREFIX_LENGTH],
        secret_hash=hash_secret(secret),
        scopes=[scope for scope in ApiKeyScope if scope in body.scopes],
        created_by=admin.id,
    )
    return CreatedApiKey(id=(await add_record(db, key)).id, secret=secret)


async def revoke_api_key(db: AsyncSession, admin: Principal, key_id: UUID) -> None:
    key = await fetch_record(db, select_visible_api_keys(admin).where(ApiKey.id == key_id))
    key.revoked_at = key.revoked_at or get_now()
    record_audit_entry(db, admin, AuditResource.API_KEY, AuditVerb.REVOKED, key.name)


async def authenticate_api_key(secret: str, scope: ApiKeyScope) -> Principal:
    """Return the key's creator.

    Uses its own transaction, so that a refused request still counts as a use, and a long one
    holds no lock on the key.
    """
    async with begin_transaction() as db:
        statement = select(ApiKey).where(
            ApiKey.secret_hash == hash_secret(secret), col(ApiKey.revoked_at).is_(None)
        )
        key = (await db.exec(statement)).first()
        if key is None:
            raise UnauthorizedError("unauthorized", "API key is unknown or revoked")
        creators = await fetch_rows(
            db, SELECT_ACTIVE_PRINCIPALS.where(col(User.id) == key.created_by)
        )
        if not creators:
            raise UnauthorizedError("unauthorized", "the creator of the API key is deactivated")
        now = get_now()
        if key.last_used_at is None or now - key.last_used_at > LAST_USE_RESOLUTION:
            key.last_used_at = now
    if scope not in key.scopes:
        raise ForbiddenError("forbidden", f"API key lacks scope={scope}")
    await consume_rate_limit(RATE_LIMITS[scope], "api-key", str(key.id), scope)
    return build_principal(creators[0])
