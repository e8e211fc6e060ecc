from datetime import timedelta
from typing import Any

from arq import cron, func
from sqlmodel import col, select

from crewmark.core.clock import get_now
from crewmark.core.database import begin_transaction
from crewmark.reports.archives.building import (
    build_archive,
    delete_stored_file,
    match_claimable_archives,
)
from crewmark.reports.archives.service import enqueue_archive
from crewmark.reports.models import Archive, ArchiveStatus

BUILD_TIMEOUT = timedelta(hours=3)


async def enqueue_missed_archives(ctx: dict[Any, Any]) -> None:
    """Covers a request made while Redis was down, and a build whose worker stopped."""
    async with begin_transaction() as db:
        archive_ids = (await db.exec(select(Archive.id).where(match_claimable_archives()))).all()
    for archive_id in archive_ids:
        await enqueue_archive(archive_id)


async def delete_expired_archives(ctx: dict[Any, Any]) -> None:
    async with begin_transaction() as db:
        statement = select(Archive).where(
            Archive.status == ArchiveStatus.READY, col(Archive.expires_at) <= get_now()
        )
        for archive in (await db.exec(statement)).all():
            await delete_stored_file(archive)
            archive.status = ArchiveStatus.EXPIRED


CRON_JOBS = [cron(enqueue_missed_archives), cron(delete_expired_archives, minute=23)]
FUNCTIONS = [func(build_archive, name="build_archive", timeout=BUILD_TIMEOUT)]
