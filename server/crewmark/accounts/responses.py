"""The response of every route that starts or renews a session."""

from uuid import UUID

from fastapi import Response
from sqlmodel.ext.asyncio.session import AsyncSession

from crewmark.accounts.schemas import SessionOutput, SessionUser
from crewmark.accounts.sessions import SESSION_LIFETIME, TokenAudience, encode_token, load_principal
from crewmark.core.settings import get_settings

REFRESH_COOKIE = "crewmark_refresh"


def set_refresh_cookie(response: Response, value: str, max_age_seconds: int) -> None:
    # Without a Path, a browser scopes the cookie to `/auth` under any proxy prefix.
    response.set_cookie(
        REFRESH_COOKIE,
        value,
        max_age=max_age_seconds,
        path=None,
        httponly=True,
        samesite="strict",
        secure=get_settings().app_url.startswith("https:"),
    )


async def build_session_output(
    db: AsyncSession, response: Response, session_id: UUID
) -> SessionOutput:
    principal = await load_principal(db, session_id)
    refresh_token = encode_token(session_id, TokenAudience.REFRESH)
    set_refresh_cookie(response, refresh_token, int(SESSION_LIFETIME.total_seconds()))
    return SessionOutput(
        token=encode_token(session_id, TokenAudience.API),
        user=SessionUser.model_validate(principal),
    )
