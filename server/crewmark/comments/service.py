from uuid import UUID

from sqlalchemy import and_, or_
from sqlalchemy.dialects.postgresql import insert
from sqlmodel import col, select
from sqlmodel.ext.asyncio.session import AsyncSession

from crewmark.accounts.models import User
from crewmark.comments.models import Comment
from crewmark.comments.schemas import CommentInput, CommentOutput
from crewmark.comments.visibility import match_comment_readers, select_visible_comments
from crewmark.core.database import fetch_rows
from crewmark.core.errors import ConflictError
from crewmark.core.pagination import Keyset, Page, PageRequest, fetch_page
from crewmark.core.principal import MANAGER_ROLES, Principal, Role
from crewmark.core.schemas import Timestamp
from crewmark.notifications.models import NotificationType
from crewmark.submissions.announcements import create_event, match_participants
from crewmark.submissions.details import get_visible_submission
from crewmark.submissions.models import Submission

OLDEST_FIRST = Keyset(Comment.created_at, Comment.id, value_types=tuple[Timestamp, UUID])


async def list_comments(
    db: AsyncSession, principal: Principal, submission_id: UUID, paging: PageRequest
) -> Page[CommentOutput]:
    await get_visible_submission(db, principal, submission_id)
    statement = (
        select_visible_comments(principal)
        .where(Comment.submission_id == submission_id)
        .join(User, col(User.id) == Comment.author_id)
        .add_columns(col(User.name).label("author_name"))
    )
    return await fetch_page(
        db, statement, keyset=OLDEST_FIRST, paging=paging, item_type=CommentOutput
    )


async def announce_comment(
    db: AsyncSession, author: Principal, submission: Submission, comment: Comment
) -> None:
    """Notifies the participants, and the site's supervisors unless the author is a manager."""
    author_ids = select(Comment.author_id).where(Comment.submission_id == submission.id)
    recipients = or_(match_participants(submission), col(User.id).in_(author_ids))
    if author.role not in MANAGER_ROLES:
        recipients |= col(User.role) == Role.SUPERVISOR
    event = await create_event(db, author, submission)
    event.publish_change()
    await event.notify_readers(
        NotificationType.COMMENT_ADDED, and_(recipients, match_comment_readers(comment))
    )


async def create_comment(
    db: AsyncSession, author: Principal, submission_id: UUID, body: CommentInput
) -> CommentOutput:
    submission = await get_visible_submission(db, author, submission_id)
    comment = Comment(
        id=body.id,
        submission_id=submission.id,
        author_id=author.id,
        is_from_client=author.role is Role.CLIENT,
        body=body.body,
    )
    statement = insert(Comment).on_conflict_do_nothing().returning(col(Comment.id))
    if await fetch_rows(db, statement, comment.model_dump()):
        await announce_comment(db, author, submission, comment)
        return CommentOutput(**comment.model_dump(), author_name=author.name)
    stored = await db.get_one(Comment, body.id)
    identity = {"submission_id", "author_id", "body"}
    if stored.model_dump(include=identity) != comment.model_dump(include=identity):
        raise ConflictError("comment_conflict", f"comment id={body.id} has other content")
    return CommentOutput(**stored.model_dump(), author_name=author.name)
