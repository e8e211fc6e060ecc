from typing import Any

from arq import cron
from sqlalchemy import Date, cast, func, not_
from sqlmodel import col, select

from crewmark.core.clock import get_now
from crewmark.core.database import begin_transaction
from crewmark.core.live_events import TargetType, announce_change
from crewmark.documents.models import Document, DocumentVersion
from crewmark.documents.queries import IS_SCHEDULED
from crewmark.documents.releases import release_due_version
from crewmark.organisations.models import Organisation


async def release_scheduled_versions(ctx: dict[Any, Any]) -> None:
    local_date = cast(func.timezone(Organisation.timezone, get_now()), Date)
    statement = (
        select(Document.id, local_date)
        .join(Organisation, col(Organisation.id) == Document.org_id)
        .join(DocumentVersion, col(DocumentVersion.document_id) == Document.id)
        .where(IS_SCHEDULED, not_(col(Document.archived)))
        .where(col(DocumentVersion.effective_on) <= local_date)
        .distinct()
    )
    async with begin_transaction() as db:
        due_documents = (await db.exec(statement)).all()
    for document_id, today in due_documents:
        async with begin_transaction() as db:
            document = await db.get_one(Document, document_id, with_for_update=True)
            await release_due_version(db, document, today)
            announce_change(db, document.org_id, TargetType.DOCUMENT, document.id)


# Midnight falls on a quarter hour in every time zone.
CRON_JOBS = [cron(release_scheduled_versions, minute={0, 15, 30, 45}, run_at_startup=True)]
