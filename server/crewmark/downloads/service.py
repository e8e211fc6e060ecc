"""A file is readable by its uploader and by whoever may read a record that uses it."""

from collections.abc import Callable
from uuid import UUID

from sqlalchemy import ColumnElement, or_
from sqlmodel import col, select
from sqlmodel.ext.asyncio.session import AsyncSession

from crewmark.actions.visibility import match_action_media
from crewmark.core.database import fetch_record
from crewmark.core.principal import Principal
from crewmark.documents.visibility import match_document_media
from crewmark.media.models import Media
from crewmark.roster.visibility import match_certificate_media
from crewmark.submissions.visibility import match_submission_media

MEDIA_ACCESS_RULES: list[Callable[[Principal, UUID], ColumnElement[bool]]] = [
    match_action_media,
    match_certificate_media,
    match_document_media,
    match_submission_media,
]


async def get_visible_media(db: AsyncSession, principal: Principal, media_id: UUID) -> Media:
    is_readable = or_(
        col(Media.owner_id) == principal.id,
        *(match_media(principal, media_id) for match_media in MEDIA_ACCESS_RULES),
    )
    statement = select(Media).where(
        Media.id == media_id, Media.org_id == principal.org_id, Media.uploaded, is_readable
    )
    return await fetch_record(db, statement)
