"""Requests, lists and opens audit archives. `building` makes their files."""

from functools import partial
from uuid import UUID

from sqlalchemy import func
from sqlmodel import col
from sqlmodel.ext.asyncio.session import AsyncSession

from crewmark.accounts.models import User
from crewmark.core.clock import get_now
from crewmark.core.database import add_record, fetch_record, fetch_rows
from crewmark.core.errors import ConflictError, InvalidInputError
from crewmark.core.language import Locale
from crewmark.core.pagination import Keyset, Page, PageRequest, fetch_page
from crewmark.core.principal import Principal
from crewmark.core.redis import get_redis, send_after_commit
from crewmark.core.schemas import Timestamp
from crewmark.media.storage import EncryptedFile
from crewmark.organisations.models import Site
from crewmark.organisations.visibility import select_visible_sites
from crewmark.reports.archives.contents import build_submissions_report
from crewmark.reports.archives.schemas import ArchiveInput, ArchiveOutput
from crewmark.reports.models import Archive, ArchiveStatus
from crewmark.reports.rows import count_rows
from crewmark.reports.visibility import select_visible_archives

MAX_SUBMISSION_COUNT = 5000
MAX_PENDING_ARCHIVE_COUNT = 3
PENDING_STATUSES = (ArchiveStatus.QUEUED, ArchiveStatus.BUILDING)
NEWEST_FIRST = Keyset(
    Archive.created_at, Archive.id, value_types=tuple[Timestamp, UUID], descending=True
)


async def enqueue_archive(archive_id: UUID) -> None:
    await get_redis().enqueue_job("build_archive", archive_id)


def get_stored_file(archive: Archive) -> EncryptedFile | None:
    if archive.storage_key is None or archive.file_key is None:
        return None
    return EncryptedFile(archive.storage_key, archive.file_key)


async def list_archives(
    db: AsyncSession, manager: Principal, paging: PageRequest
) -> Page[ArchiveOutput]:
    statement = (
        select_visible_archives(manager)
        .join(Site, col(Site.id) == Archive.site_id)
        .join(User, col(User.id) == Archive.requester_id)
        .add_columns(col(Site.name).label("site_name"), col(User.name).label("requester_name"))
    )
    return await fetch_page(
        db, statement, keyset=NEWEST_FIRST, paging=paging, item_type=ArchiveOutput
    )


async def check_pending_count(db: AsyncSession, manager: Principal) -> None:
    pending = select_visible_archives(manager).where(
        Archive.requester_id == manager.id, col(Archive.status).in_(PENDING_STATUSES)
    )
    pending_count = (await fetch_rows(db, pending.with_only_columns(func.count())))[0][0]
    if pending_count >= MAX_PENDING_ARCHIVE_COUNT:
        raise ConflictError("archives_pending", f"{pending_count} archives are being built")


async def request_archive(
    db: AsyncSession, manager: Principal, body: ArchiveInput, locale: Locale
) -> ArchiveOutput:
    if body.date_from > body.date_to:
        message = f"dateFrom={body.date_from} is after dateTo={body.date_to}"
        raise InvalidInputError("invalid_input", message, fields={"dateTo": "range_reversed"})
    site = await fetch_record(db, select_visible_sites(manager).where(Site.id == body.site_id))
    await check_pending_count(db, manager)
    archive = Archive(
        org_id=manager.org_id,
        requester_id=manager.id,
        locale=locale.tag,
        submission_count=0,
        **body.model_dump(),
    )
    report = build_submissions_report(manager, archive)
    archive.submission_count = await count_rows(db, report, MAX_SUBMISSION_COUNT + 1)
    if archive.submission_count > MAX_SUBMISSION_COUNT:
        raise InvalidInputError(
            "archive_too_large",
            f"more than {MAX_SUBMISSION_COUNT} submissions match; narrow dateFrom and dateTo",
        )
    await add_record(db, archive)
    send_after_commit(db, partial(enqueue_archive, archive.id))
    return ArchiveOutput(**archive.model_dump(), site_name=site.name, requester_name=manager.name)


async def get_archive_file(
    db: AsyncSession, manager: Principal, archive_id: UUID
) -> tuple[EncryptedFile, int]:
    """Return the file and its plaintext size."""
    statement = select_visible_archives(manager).where(Archive.id == archive_id)
    archive = await fetch_record(db, statement)
    if archive.expires_at and archive.expires_at <= get_now():
        raise ConflictError("archive_expired", f"the archive expired at {archive.expires_at}")
    file = get_stored_file(archive)
    if file is None or archive.byte_count is None:
        raise ConflictError("archive_not_ready", f"the archive has status={archive.status}")
    return file, archive.byte_count
