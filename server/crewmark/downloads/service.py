"""A file is readable by its uploader and by whoever may read a record that uses it."""

from uuid import UUID

from sqlalchemy import or_
from sqlmodel import col, select
from sqlmodel.ext.asyncio.session import AsyncSession

from crewmark.core.database import fetch_record
from crewmark.core.principal import Principal
from crewmark.media.models import Media
from crewmark.submissions.visibility import match_submission_media

# Each returns an EXISTS clause for (principal, media_id).
MEDIA_ACCESS_RULES = [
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
