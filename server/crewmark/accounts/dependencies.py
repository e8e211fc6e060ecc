"""Route dependencies that authenticate the caller and check the role."""

from typing import Annotated
from uuid import UUID

from fastapi import Depends, Request
from fastapi.security import HTTPAuthorizationCredentials, HTTPBearer

from crewmark.accounts.sessions import TokenAudience, decode_token, load_principal
from crewmark.core.database import Database, begin_transaction
from crewmark.core.principal import MANAGER_ROLES, STAFF_ROLES, Principal, Role

BearerCredentials = Annotated[
    HTTPAuthorizationCredentials | None, Depends(HTTPBearer(auto_error=False))
]


async def get_session_id(bearer: BearerCredentials) -> UUID:
    return decode_token(bearer.credentials if bearer else None, TokenAudience.API)


SessionId = Annotated[UUID, Depends(get_session_id)]


async def authenticate_user(db: Database, session_id: SessionId) -> Principal:
    return await load_principal(db, session_id)


async def authenticate_user_without_transaction(session_id: SessionId) -> Principal:
    """Opens no request transaction, so that a slow upload or rendering holds no connection."""
    async with begin_transaction() as db:
        return await load_principal(db, session_id)


CurrentUser = Annotated[Principal, Depends(authenticate_user)]
CurrentUserWithoutTransaction = Annotated[Principal, Depends(authenticate_user_without_transaction)]


class RoleGuard:
    def __init__(self, *roles: Role) -> None:
        self.roles = roles

    async def __call__(self, principal: CurrentUser) -> Principal:
        principal.require_role(*self.roles)
        return principal


CurrentAdmin = Annotated[Principal, Depends(RoleGuard(Role.ADMIN))]
CurrentManager = Annotated[Principal, Depends(RoleGuard(*MANAGER_ROLES))]
CurrentStaff = Annotated[Principal, Depends(RoleGuard(*STAFF_ROLES))]


async def get_client_address(request: Request) -> str:
    return request.client.host if request.client else "unix-socket"


ClientAddress = Annotated[str, Depends(get_client_address)]
