"""Revocable sessions and the JWTs that name them."""

import time
from datetime import timedelta
from enum import StrEnum
from functools import cache, lru_cache
from uuid import UUID

import jwt
from sqlalchemy import bindparam, delete, func, update
from sqlmodel import col
from sqlmodel.ext.asyncio.session import AsyncSession

from crewmark.accounts.models import AuthSession, User
from crewmark.accounts.principals import SELECT_ACTIVE_PRINCIPALS, build_principal
from crewmark.core.clock import get_now
from crewmark.core.database import add_record, fetch_rows, mark_prepared
from crewmark.core.errors import UnauthorizedError
from crewmark.core.principal import Principal
from crewmark.core.settings import get_settings

SESSION_LIFETIME = timedelta(days=30)
JWT_ALGORITHM = "HS256"
MAX_CACHED_TOKENS = 10_000

SELECT_SESSION_PRINCIPAL = mark_prepared(
    SELECT_ACTIVE_PRINCIPALS.join(AuthSession, col(AuthSession.user_id) == User.id).where(
        col(AuthSession.id) == bindparam("session_id"), col(AuthSession.expires_at) > func.now()
    )
)


class TokenAudience(StrEnum):
    """Keeps the browser's refresh cookie from working as a Bearer token."""

    API = "api"
    REFRESH = "refresh"


@cache
def get_signing_key() -> jwt.Key:
    return jwt.Key.load(get_settings().jwt_secret.get_secret_value(), JWT_ALGORITHM)


def encode_token(session_id: UUID, audience: TokenAudience) -> str:
    claims = {"sid": str(session_id), "aud": audience, "exp": get_now() + SESSION_LIFETIME}
    return jwt.encode(claims, get_signing_key(), JWT_ALGORITHM)


@lru_cache(maxsize=MAX_CACHED_TOKENS)
def verify_token(token: str, audience: TokenAudience) -> tuple[UUID, int]:
    """Return the session id and the expiry time. Revocation is checked on the session's row."""
    try:
        claims = jwt.decode(token, get_signing_key(), [JWT_ALGORITHM], audience=audience)
    except jwt.InvalidTokenError as error:
        raise UnauthorizedError("unauthorized", "token is missing, invalid or expired") from error
    return UUID(claims["sid"]), claims["exp"]


def decode_token(token: str | None, audience: TokenAudience) -> UUID:
    session_id, expires_at = verify_token(token or "", audience)
    if expires_at <= time.time():
        raise UnauthorizedError("unauthorized", "token has expired")
    return session_id


async def create_session(db: AsyncSession, user_id: UUID) -> UUID:
    session = AuthSession(user_id=user_id, expires_at=get_now() + SESSION_LIFETIME)
    return (await add_record(db, session)).id


async def load_principal(db: AsyncSession, session_id: UUID) -> Principal:
    rows = await fetch_rows(db, SELECT_SESSION_PRINCIPAL, {"session_id": session_id})
    if not rows:
        raise UnauthorizedError("unauthorized", "session is revoked or expired")
    return build_principal(rows[0])


async def extend_session(db: AsyncSession, session_id: UUID) -> None:
    await db.exec(
        update(AuthSession)
        .where(col(AuthSession.id) == session_id, col(AuthSession.expires_at) > func.now())
        .values(expires_at=get_now() + SESSION_LIFETIME)
    )


async def set_push_token(db: AsyncSession, session_id: UUID, token: str) -> None:
    await db.exec(
        update(AuthSession).where(col(AuthSession.id) == session_id).values(push_token=token)
    )


async def revoke_session(db: AsyncSession, session_id: UUID) -> None:
    await db.exec(delete(AuthSession).where(col(AuthSession.id) == session_id))


async def revoke_user_sessions(db: AsyncSession, user_id: UUID) -> None:
    await db.exec(delete(AuthSession).where(col(AuthSession.user_id) == user_id))
