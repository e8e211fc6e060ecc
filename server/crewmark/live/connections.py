import asyncio
from dataclasses import dataclass, field
from enum import IntEnum
from uuid import UUID

from sqlalchemy import Uuid, any_, bindparam, func
from sqlalchemy.dialects.postgresql import ARRAY
from sqlmodel import col
from sqlmodel.ext.asyncio.session import AsyncSession

from crewmark.accounts.models import AuthSession, User
from crewmark.accounts.principals import SELECT_ACTIVE_PRINCIPALS
from crewmark.core.database import fetch_rows
from crewmark.core.principal import Principal

MAX_PENDING_MESSAGES = 500

SELECT_SESSION_PRINCIPALS = (
    SELECT_ACTIVE_PRINCIPALS.add_columns(col(AuthSession.id).label("session_id"))
    .join(AuthSession, col(AuthSession.user_id) == User.id)
    .where(
        col(AuthSession.id) == any_(bindparam("session_ids", type_=ARRAY(Uuid))),
        col(AuthSession.expires_at) > func.now(),
    )
)


class CloseCode(IntEnum):
    TRY_AGAIN_LATER = 1013
    UNAUTHORIZED = 4401


@dataclass(eq=False)
class Connection:
    """One socket's identity and its outgoing messages, which a close code ends."""

    session_id: UUID
    principal: Principal
    outgoing: asyncio.Queue[str | CloseCode] = field(default_factory=asyncio.Queue)
    is_closing: bool = False

    def send_message(self, message: str) -> None:
        if self.outgoing.qsize() >= MAX_PENDING_MESSAGES:
            self.close_socket(CloseCode.TRY_AGAIN_LATER)
        elif not self.is_closing:
            self.outgoing.put_nowait(message)

    def close_socket(self, code: CloseCode) -> None:
        if not self.is_closing:
            self.is_closing = True
            self.outgoing.put_nowait(code)


async def reload_principals(db: AsyncSession, connections: list[Connection]) -> None:
    """Update each connection's role and sites, and close those whose session has ended."""
    if not connections:
        return
    session_ids = [connection.session_id for connection in connections]
    rows = await fetch_rows(db, SELECT_SESSION_PRINCIPALS, {"session_ids": session_ids})
    principals = {row.session_id: Principal(*row[:-1]) for row in rows}
    for connection in connections:
        if principal := principals.get(connection.session_id):
            connection.principal = principal
        else:
            connection.close_socket(CloseCode.UNAUTHORIZED)
