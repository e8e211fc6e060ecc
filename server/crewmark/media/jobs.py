from datetime import timedelta
from typing import Any

from arq import cron
from sqlalchemy import delete, not_
from sqlmodel import col, select

from crewmark.core.clock import get_now
from crewmark.core.database import begin_transaction, fetch_rows
from crewmark.media.models import Media
from crewmark.media.storage import EncryptedFile

UNUSED_MEDIA_LIFETIME = timedelta(days=7)
BATCH_SIZE = 500


async def delete_unused_batch() -> int:
    expired_ids = (
        select(Media.id)
        .where(not_(col(Media.attached)), col(Media.created_at) < get_now() - UNUSED_MEDIA_LIFETIME)
        .limit(BATCH_SIZE)
        # Skips a file that a request is attaching or writing.
        .with_for_update(skip_locked=True)
    )
    statement = delete(Media).where(col(Media.id).in_(expired_ids))
    async with begin_transaction() as db:
        rows = await fetch_rows(db, statement.returning(col(Media.storage_key)))
    for row in rows:
        await EncryptedFile(row.storage_key).delete_file()
    return len(rows)


async def delete_unused_media(ctx: dict[Any, Any]) -> None:
    """A device that still needs a deleted file gets `media_missing` and uploads it again."""
    while await delete_unused_batch() >= BATCH_SIZE:
        pass


CRON_JOBS = [cron(delete_unused_media, minute=23)]
