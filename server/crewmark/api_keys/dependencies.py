"""Route dependencies that accept an API key as well as a user's token."""

from dataclasses import dataclass
from typing import Annotated

from fastapi import Depends
from sqlmodel.ext.asyncio.session import AsyncSession

from crewmark.accounts.dependencies import BearerCredentials, get_session_id
from crewmark.accounts.sessions import load_principal
from crewmark.api_keys.models import ApiKeyScope
from crewmark.api_keys.service import SECRET_PREFIX, authenticate_api_key
from crewmark.core.database import Database
from crewmark.core.principal import Principal, Role


@dataclass(frozen=True)
class Reader:
    """For an API key, `principal` is its creator, and confidential forms must be left out."""

    principal: Principal
    is_api_key: bool


async def authenticate_caller(
    db: AsyncSession, bearer: BearerCredentials, scope: ApiKeyScope
) -> Reader:
    if bearer and bearer.credentials.startswith(SECRET_PREFIX):
        return Reader(await authenticate_api_key(bearer.credentials, scope), is_api_key=True)
    return Reader(await load_principal(db, await get_session_id(bearer)), is_api_key=False)


async def authenticate_report_reader(db: Database, bearer: BearerCredentials) -> Reader:
    return await authenticate_caller(db, bearer, ApiKeyScope.READ_REPORTS)


async def authenticate_event_sender(db: Database, bearer: BearerCredentials) -> Principal:
    caller = await authenticate_caller(db, bearer, ApiKeyScope.SEND_DEVICE_EVENTS)
    caller.principal.require_role(Role.ADMIN)
    return caller.principal


ReportReader = Annotated[Reader, Depends(authenticate_report_reader)]
EventSender = Annotated[Principal, Depends(authenticate_event_sender)]
