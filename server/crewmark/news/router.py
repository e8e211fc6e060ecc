from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query

from crewmark.accounts.dependencies import CurrentManager, CurrentUser
from crewmark.core.database import Database
from crewmark.core.pagination import Page, Paging
from crewmark.news import feed, service
from crewmark.news.schemas import NewsContent, NewsInput, NewsOutput, NewsReadInput

router = APIRouter(prefix="/news", tags=["news"])


@router.get("")
async def list_news(
    db: Database,
    principal: CurrentUser,
    paging: Paging,
    unread_only: Annotated[bool, Query(alias="unreadOnly")] = False,
) -> Page[NewsOutput]:
    return await feed.list_posts(db, principal, paging, unread_only=unread_only)


@router.post("", status_code=201)
async def create_news_post(db: Database, author: CurrentManager, body: NewsInput) -> NewsOutput:
    return await service.create_post(db, author, body)


@router.post("/read", status_code=204)
async def mark_news_read(db: Database, principal: CurrentUser, body: NewsReadInput) -> None:
    await feed.mark_posts_read(db, principal, body.post_ids)


@router.get("/{id}")
async def get_news_post(db: Database, principal: CurrentUser, id: UUID) -> NewsOutput:
    return await feed.get_post(db, principal, id)


@router.put("/{id}")
async def update_news_post(
    db: Database, manager: CurrentManager, id: UUID, body: NewsContent
) -> NewsOutput:
    return await service.update_post(db, manager, id, body)


@router.delete("/{id}", status_code=204)
async def remove_news_post(db: Database, manager: CurrentManager, id: UUID) -> None:
    await service.remove_post(db, manager, id)
