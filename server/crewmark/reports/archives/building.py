"""Builds an audit archive in the worker."""

import logging
import re
from datetime import timedelta
from typing import Any
from uuid import UUID
from zoneinfo import ZoneInfo

from sqlalchemy import and_, or_
from sqlmodel import col, select
from sqlmodel.ext.asyncio.session import AsyncSession

from crewmark.accounts.models import User
from crewmark.accounts.principals import SELECT_ACTIVE_PRINCIPALS, build_principal
from crewmark.core.clock import get_now
from crewmark.core.database import begin_transaction, fetch_record, fetch_rows
from crewmark.core.language import Language, TextContext, get_translation, parse_accept_language
from crewmark.core.live_events import TargetType, announce_change
from crewmark.core.principal import MANAGER_ROLES, Principal
from crewmark.media.storage import EncryptedFile
from crewmark.notifications.models import NotificationType
from crewmark.notifications.sending import Message, match_recipients, notify_users
from crewmark.organisations.models import Site
from crewmark.reports.archives.contents import build_csv_reports
from crewmark.reports.archives.service import get_stored_file
from crewmark.reports.archives.zip_writer import EncryptedZipWriter
from crewmark.reports.encoding import stream_csv
from crewmark.reports.models import Archive, ArchiveStatus
from crewmark.reports.rows import Report, RowReader, begin_snapshot
from crewmark.submission_pdfs.service import render_submission_pdf

ARCHIVE_LIFETIME = timedelta(days=7)
# A build without progress for this long has lost its worker.
STALL_TIMEOUT = timedelta(minutes=10)
PROGRESS_INTERVAL = timedelta(seconds=1)
MAX_ATTEMPT_COUNT = 3
MAX_TITLE_LENGTH = 40
UNSAFE_NAME_PATTERN = re.compile(r"[^\w-]+")

logger = logging.getLogger(__name__)


def match_claimable_archives() -> Any:
    is_stalled = and_(
        col(Archive.status) == ArchiveStatus.BUILDING,
        col(Archive.updated_at) < get_now() - STALL_TIMEOUT,
    )
    return or_(col(Archive.status) == ArchiveStatus.QUEUED, is_stalled)


async def delete_stored_file(archive: Archive) -> None:
    if file := get_stored_file(archive):
        await file.delete_file()
    archive.sqlmodel_update({"storage_key": None, "file_key": None})


async def claim_archive(archive_id: UUID, file: EncryptedFile) -> Archive | None:
    """Return None when another job has the archive or has finished it."""
    async with begin_transaction() as db:
        statement = select(Archive).where(Archive.id == archive_id, match_claimable_archives())
        archive = (await db.exec(statement.with_for_update())).first()
        if archive is None:
            return None
        await delete_stored_file(archive)
        archive.status, archive.updated_at = ArchiveStatus.BUILDING, get_now()
        archive.storage_key, archive.file_key = file.storage_key, file.file_key
        archive.attempt_count += 1
        return archive


async def update_archive(db: AsyncSession, archive: Archive, **columns: Any) -> bool:
    """Return False, and change nothing, once a later attempt has claimed the archive."""
    stored = await db.get_one(Archive, archive.id, with_for_update=True)
    if stored.attempt_count != archive.attempt_count:
        return False
    stored.sqlmodel_update({**columns, "updated_at": get_now()})
    announce_change(db, archive.org_id, TargetType.ARCHIVE, user_ids=[archive.requester_id])
    return True


async def load_requester(db: AsyncSession, archive: Archive) -> Principal:
    statement = SELECT_ACTIVE_PRINCIPALS.where(col(User.id) == archive.requester_id)
    rows = await fetch_rows(db, statement)
    if not rows:
        raise PermissionError(f"requester_id={archive.requester_id} is no longer active")
    requester = build_principal(rows[0])
    if requester.role not in MANAGER_ROLES or not requester.has_site(archive.site_id):
        raise PermissionError(f"the requester no longer manages site_id={archive.site_id}")
    return requester


async def list_pdf_names(db: AsyncSession, report: Report, language: Language) -> dict[UUID, str]:
    directory = get_translation("submissions", language, TextContext.ARCHIVE)
    keys = ("submissionId", "submittedAt", "form")
    names = {}
    async for batch in RowReader(db, report, map(report.source.get_column, keys)).iterate_batches():
        for submission_id, submitted_at, title in zip(*(batch[key] for key in keys), strict=True):
            day = submitted_at.partition("T")[0]
            safe_title = UNSAFE_NAME_PATTERN.sub(" ", title)[:MAX_TITLE_LENGTH].strip()
            names[UUID(submission_id)] = f"{directory}/{day} {safe_title} {submission_id}.pdf"
    return names


async def write_archive(archive: Archive, file: EncryptedFile) -> dict[str, Any]:
    """Return the columns that describe the finished file."""
    locale = parse_accept_language(archive.locale)
    async with begin_transaction() as db:
        await begin_snapshot(db)
        requester = await load_requester(db, archive)
        writer = EncryptedZipWriter(file, get_now().astimezone(ZoneInfo(requester.timezone)))
        reports = build_csv_reports(requester, archive)
        for stem, report in reports.items():
            name = f"{get_translation(stem, locale.language, TextContext.ARCHIVE)}.csv"
            await writer.add_stream(name, stream_csv(db, report, locale.language))
        pdf_names = await list_pdf_names(db, reports["submissions"], locale.language)
    reported_at = get_now()
    for index, (submission_id, name) in enumerate(pdf_names.items()):
        async with begin_transaction() as db:
            document = await render_submission_pdf(db, requester, submission_id, locale)
            await writer.add_bytes(name, document)
            if get_now() - reported_at >= PROGRESS_INTERVAL:
                reported_at = get_now()
                await update_archive(
                    db, archive, rendered_count=index + 1, submission_count=len(pdf_names)
                )
    return {
        "byte_count": await writer.finish_file(),
        "submission_count": len(pdf_names),
        "rendered_count": len(pdf_names),
        "expires_at": get_now() + ARCHIVE_LIFETIME,
    }


async def finish_archive(
    archive: Archive, notification_type: NotificationType, **columns: Any
) -> bool:
    async with begin_transaction() as db:
        if not await update_archive(db, archive, **columns):
            return False
        site = await fetch_record(db, select(Site).where(Site.id == archive.site_id))
        message = Message(
            type=notification_type,
            target_type=TargetType.ARCHIVE,
            target_id=archive.id,
            subject=site.name,
        )
        recipients = match_recipients(user_ids=[archive.requester_id])
        await notify_users(db, archive.org_id, recipients, message)
        return True


async def build_archive(ctx: dict[Any, Any], archive_id: UUID) -> None:
    file = EncryptedFile()
    archive = await claim_archive(archive_id, file)
    if archive is None:
        return
    try:
        if archive.attempt_count > MAX_ATTEMPT_COUNT:
            raise TimeoutError(f"the build stalled {MAX_ATTEMPT_COUNT} times")
        columns = await write_archive(archive, file)
    except Exception:
        logger.exception("building archive_id=%s failed", archive_id)
        await file.delete_file()
        columns = {"status": ArchiveStatus.FAILED, "storage_key": None, "file_key": None}
        await finish_archive(archive, NotificationType.ARCHIVE_FAILED, **columns)
        return
    columns["status"] = ArchiveStatus.READY
    if not await finish_archive(archive, NotificationType.ARCHIVE_READY, **columns):
        await file.delete_file()
