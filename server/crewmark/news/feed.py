"""Reads posts and records who has read them."""

from datetime import timedelta
from typing import Any
from uuid import UUID

from sqlalchemy import ColumnElement, Select, and_, case, func, literal, select, true
from sqlalchemy.dialects.postgresql import insert
from sqlmodel import SQLModel, col
from sqlmodel.ext.asyncio.session import AsyncSession

from crewmark.accounts.models import User
from crewmark.core.clock import get_now
from crewmark.core.database import fetch_rows
from crewmark.core.errors import NotFoundError
from crewmark.core.live_events import TargetType, announce_change
from crewmark.core.pagination import Keyset, Page, PageRequest, fetch_page
from crewmark.core.principal import Principal, Role
from crewmark.core.schemas import Timestamp
from crewmark.news.models import NewsPost, NewsReadReceipt
from crewmark.news.schemas import NewsOutput
from crewmark.news.visibility import select_visible_news
from crewmark.notifications.targets import mark_targets_read
from crewmark.organisations.models import Site

# Keeps a new starter from facing years of unread posts.
MAX_UNREAD_AGE = timedelta(days=30)
NEWEST_FIRST = Keyset(
    NewsPost.posted_at, NewsPost.id, value_types=tuple[Timestamp, UUID], descending=True
)
IS_RECEIPT_OF_POST = col(NewsReadReceipt.post_id) == NewsPost.id


def match_unread(principal: Principal) -> ColumnElement[bool]:
    receipt = select(1).where(IS_RECEIPT_OF_POST, col(NewsReadReceipt.user_id) == principal.id)
    return and_(
        col(NewsPost.author_id) != principal.id,
        col(NewsPost.posted_at) > get_now() - MAX_UNREAD_AGE,
        ~receipt.exists(),
    )


def select_news_outputs(principal: Principal) -> Select[*tuple[Any, ...]]:
    sees_count = true() if principal.role is Role.ADMIN else col(NewsPost.author_id) == principal.id
    read_count = select(func.count()).where(IS_RECEIPT_OF_POST).scalar_subquery()
    return (
        select_visible_news(principal)
        .with_only_columns(
            *SQLModel.metadata.tables["news_posts"].columns,
            col(User.name).label("author_name"),
            col(Site.name).label("site_name"),
            match_unread(principal).label("unread"),
            case((sees_count, read_count)).label("read_count"),
        )
        .join_from(NewsPost, User, col(User.id) == NewsPost.author_id)
        .outerjoin(Site, col(Site.id) == NewsPost.site_id)
    )


async def list_posts(
    db: AsyncSession, principal: Principal, paging: PageRequest, *, unread_only: bool
) -> Page[NewsOutput]:
    statement = select_news_outputs(principal)
    if unread_only:
        statement = statement.where(match_unread(principal))
    return await fetch_page(db, statement, keyset=NEWEST_FIRST, paging=paging, item_type=NewsOutput)


async def get_post(db: AsyncSession, principal: Principal, post_id: UUID) -> NewsOutput:
    rows = await fetch_rows(db, select_news_outputs(principal).where(col(NewsPost.id) == post_id))
    if not rows:
        raise NotFoundError("NewsPost")
    return NewsOutput.model_validate(rows[0]._asdict())


async def mark_posts_read(db: AsyncSession, principal: Principal, post_ids: list[UUID]) -> None:
    """Ignores ids that `principal` cannot see: a post read offline may have been removed since."""
    receipts = (
        select_visible_news(principal)
        .where(col(NewsPost.id).in_(post_ids), NewsPost.author_id != principal.id)
        .with_only_columns(col(NewsPost.id), literal(principal.id), literal(get_now()))
    )
    statement = (
        insert(NewsReadReceipt)
        .from_select(["post_id", "user_id", "read_at"], receipts)
        .on_conflict_do_nothing()
        .returning(col(NewsReadReceipt.post_id))
    )
    if await fetch_rows(db, statement):
        announce_change(db, principal.org_id, TargetType.NEWS, user_ids=[principal.id])
        await mark_targets_read(db, principal, post_ids)
