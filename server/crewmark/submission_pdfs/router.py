from uuid import UUID

from anyio import CapacityLimiter, to_thread
from fastapi import APIRouter, Response

from crewmark.accounts.dependencies import CurrentUserWithoutTransaction
from crewmark.core.database import begin_transaction
from crewmark.core.language import RequestLocale
from crewmark.core.responses import FILE_RESPONSES, TRANSLATED_FILE_HEADERS
from crewmark.submission_pdfs.document import render_document
from crewmark.submission_pdfs.service import load_pdf_content

router = APIRouter(tags=["submission_pdfs"])
# Bounds memory, and leaves the shared threads to uploads.
pdf_limiter = CapacityLimiter(2)


@router.get("/submissions/{id}/pdf", response_class=Response, responses=FILE_RESPONSES)
async def get_submission_pdf(
    principal: CurrentUserWithoutTransaction, locale: RequestLocale, id: UUID
) -> Response:
    # The transaction ends first, so that rendering holds no database connection.
    async with begin_transaction() as db:
        content = await load_pdf_content(db, principal, id, locale)
    headers = {
        **TRANSLATED_FILE_HEADERS,
        "Content-Disposition": f'attachment; filename="submission-{id}.pdf"',
    }
    document = await to_thread.run_sync(render_document, content, limiter=pdf_limiter)
    return Response(document, media_type="application/pdf", headers=headers)
