from uuid import UUID

from fastapi import APIRouter, Response
from fastapi.concurrency import run_in_threadpool

from crewmark.accounts.dependencies import CurrentUploader
from crewmark.core.database import begin_transaction
from crewmark.core.responses import FILE_HEADERS, FILE_RESPONSES
from crewmark.submission_pdfs.document import render_document
from crewmark.submission_pdfs.service import load_pdf_content

router = APIRouter(tags=["submission_pdfs"])


@router.get("/submissions/{id}/pdf", response_class=Response, responses=FILE_RESPONSES)
async def get_submission_pdf(principal: CurrentUploader, id: UUID) -> Response:
    # The transaction ends first, so that rendering holds no database connection.
    async with begin_transaction() as db:
        content = await load_pdf_content(db, principal, id)
    headers = {**FILE_HEADERS, "Content-Disposition": f'attachment; filename="submission-{id}.pdf"'}
    document = await run_in_threadpool(render_document, content)
    return Response(document, media_type="application/pdf", headers=headers)
