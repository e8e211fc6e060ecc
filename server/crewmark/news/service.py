from uuid import UUID

from sqlalchemy import delete
from sqlmodel import col, select
from sqlmodel.ext.asyncio.session import AsyncSession

from crewmark.accounts.models import User
from crewmark.core.clock import get_now
from crewmark.core.database import add_record, fetch_record
from crewmark.core.errors import ForbiddenError, InvalidInputError
from crewmark.core.live_events import TargetType, announce_change
from crewmark.core.principal import STAFF_ROLES, Principal, Role
from crewmark.news.feed import get_post
from crewmark.news.models import NewsPost, NewsScope
from crewmark.news.schemas import NewsContent, NewsInput, NewsOutput
from crewmark.news.visibility import select_visible_news
from crewmark.notifications.models import Notification, NotificationType
from crewmark.notifications.sending import Message, match_recipients, notify_users
from crewmark.organisations.references import check_site_ids


async def check_scope(db: AsyncSession, author: Principal, body: NewsInput) -> None:
    if (body.scope is NewsScope.SITE) != (body.site_id is not None):
        raise InvalidInputError(
            "invalid_input",
            "siteId must be given with scope=site, and only then",
            fields={"siteId": "invalid" if body.site_id else "required"},
        )
    if body.site_id is None:
        author.require_role(Role.ADMIN)
        return
    await check_site_ids(db, author.org_id, [body.site_id], field="siteId")
    if not author.has_site(body.site_id):
        raise ForbiddenError("forbidden", f"siteId={body.site_id} is not a site of the caller")


async def create_post(db: AsyncSession, author: Principal, body: NewsInput) -> NewsOutput:
    await check_scope(db, author, body)
    post = NewsPost(org_id=author.org_id, author_id=author.id, **body.model_dump())
    await add_record(db, post)
    message = Message(
        type=NotificationType.NEWS_POSTED,
        target_type=TargetType.NEWS,
        target_id=post.id,
        subject=post.title,
        person_name=author.name,
    )
    recipients = match_recipients(
        roles=STAFF_ROLES, site_ids=[post.site_id] if post.site_id else [], excluded_id=author.id
    )
    announce_change(db, post.org_id, TargetType.NEWS, post.id, site_id=post.site_id)
    await notify_users(db, post.org_id, recipients, message, push=post.push)
    return await get_post(db, author, post.id)


async def fetch_post(db: AsyncSession, principal: Principal, post_id: UUID) -> NewsPost:
    return await fetch_record(db, select_visible_news(principal).where(NewsPost.id == post_id))


async def update_post(
    db: AsyncSession, principal: Principal, post_id: UUID, body: NewsContent
) -> NewsOutput:
    post = await fetch_post(db, principal, post_id)
    if post.author_id != principal.id:
        raise ForbiddenError("forbidden", f"only its author may edit post id={post_id}")
    if (post.title, post.body) != (body.title, body.body):
        post.sqlmodel_update(body.model_dump() | {"edited_at": get_now()})
        announce_change(db, post.org_id, TargetType.NEWS, post.id, site_id=post.site_id)
    return await get_post(db, principal, post_id)


async def remove_post(db: AsyncSession, principal: Principal, post_id: UUID) -> None:
    """Also deletes the post's notifications, which hold its title."""
    post = await fetch_post(db, principal, post_id)
    if post.author_id != principal.id:
        principal.require_role(Role.ADMIN)
    post.removed = True
    # The user and time conditions let the inbox index find the rows.
    statement = delete(Notification).where(
        col(Notification.user_id).in_(select(User.id).where(User.org_id == post.org_id)),
        col(Notification.created_at) >= post.posted_at,
        col(Notification.target_id) == post.id,
    )
    reader_ids = [*(await db.exec(statement.returning(col(Notification.user_id)))).scalars()]
    # Nobody may read the post any more, so the events cannot name it.
    for target_type in (TargetType.NEWS, TargetType.NOTIFICATION):
        announce_change(db, post.org_id, target_type, user_ids=[post.author_id, *reader_ids])
