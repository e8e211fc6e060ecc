from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query

from crewmark.accounts.dependencies import CurrentUser, SessionId
from crewmark.accounts.sessions import set_push_token
from crewmark.core.database import Database
from crewmark.core.pagination import Page, Paging
from crewmark.inbox import service
from crewmark.inbox.schemas import InboxItem, PushTokenInput, UnreadCount

router = APIRouter(prefix="/notifications", tags=["notifications"])


@router.get("")
async def list_notifications(
    db: Database,
    principal: CurrentUser,
    paging: Paging,
    unread_only: Annotated[bool, Query(alias="unreadOnly")] = False,
) -> Page[InboxItem]:
    return await service.list_notifications(db, principal, paging, unread_only=unread_only)


@router.get("/unread")
async def count_unread_notifications(db: Database, principal: CurrentUser) -> UnreadCount:
    """Counts up to 100."""
    return await service.count_unread(db, principal)


@router.put("/push-token", status_code=204)
async def register_push_token(
    db: Database, _: CurrentUser, session_id: SessionId, body: PushTokenInput
) -> None:
    await set_push_token(db, session_id, body.token)


@router.post("/read", status_code=204)
async def mark_all_notifications_read(db: Database, principal: CurrentUser) -> None:
    await service.mark_all_read(db, principal)


@router.post("/{id}/read", status_code=204)
async def mark_notification_read(db: Database, principal: CurrentUser, id: UUID) -> None:
    await service.mark_read(db, principal, id)
