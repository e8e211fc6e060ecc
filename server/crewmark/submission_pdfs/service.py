from uuid import UUID

from fastapi.concurrency import run_in_threadpool
from sqlmodel import col, select
from sqlmodel.ext.asyncio.session import AsyncSession

from crewmark.core.language import Locale
from crewmark.core.principal import Principal
from crewmark.media.models import Media
from crewmark.record_links.service import list_linked_records
from crewmark.submission_pdfs.content import PdfContent
from crewmark.submission_pdfs.document import render_document
from crewmark.submissions.details import get_submission, load_location
from crewmark.submissions.models import SubmissionMedia


async def load_pdf_content(
    db: AsyncSession, principal: Principal, submission_id: UUID, locale: Locale
) -> PdfContent:
    submission = await get_submission(db, principal, submission_id)
    links = await list_linked_records(db, principal, submission_id)
    media = select(Media).join(SubmissionMedia, col(SubmissionMedia.media_id) == Media.id)
    media = media.where(
        SubmissionMedia.submission_id == submission_id,
        SubmissionMedia.revision == submission.revision,
    )
    return PdfContent(
        organisation_name=principal.organisation_name,
        timezone=principal.timezone,
        submission=submission,
        location=await load_location(db, submission),
        links={link.path: link for link in links},
        media={item.id: item for item in await db.exec(media)},
        locale=locale,
    )


async def render_submission_pdf(
    db: AsyncSession, principal: Principal, submission_id: UUID, locale: Locale
) -> bytes:
    """The current revision as `principal` may read it. Raises NotFoundError outside that."""
    content = await load_pdf_content(db, principal, submission_id, locale)
    return await run_in_threadpool(render_document, content)
