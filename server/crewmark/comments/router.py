from uuid import UUID

from fastapi import APIRouter

from crewmark.accounts.dependencies import CurrentUser
from crewmark.comments import service
from crewmark.comments.schemas import CommentInput, CommentOutput
from crewmark.core.database import Database
from crewmark.core.pagination import Page, Paging

# Tagged like the submission, whose live event also covers its comments.
router = APIRouter(prefix="/submissions/{id}/comments", tags=["submissions"])


@router.get("")
async def list_comments(
    db: Database, principal: CurrentUser, id: UUID, paging: Paging
) -> Page[CommentOutput]:
    return await service.list_comments(db, principal, id, paging)


@router.post("", status_code=201)
async def create_comment(
    db: Database, principal: CurrentUser, id: UUID, body: CommentInput
) -> CommentOutput:
    """Repeating a comment's id and body returns the stored comment."""
    return await service.create_comment(db, principal, id, body)
