from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query

from crewmark.accounts.dependencies import CurrentAdmin, CurrentUser
from crewmark.core.database import Database
from crewmark.core.pagination import Page, Paging
from crewmark.forms import queries, service
from crewmark.forms.schemas import FormDetail, FormInput, FormSummary, PublishedForm

router = APIRouter(prefix="/forms", tags=["forms"])


@router.get("")
async def list_forms(
    db: Database,
    principal: CurrentUser,
    paging: Paging,
    site_id: Annotated[UUID | None, Query(alias="siteId")] = None,
) -> Page[PublishedForm]:
    """The published forms that the caller may fill in, whole, for offline use."""
    return await queries.list_published_forms(db, principal, paging, site_id)


@router.get("/summaries")
async def list_form_summaries(
    db: Database, admin: CurrentAdmin, paging: Paging
) -> Page[FormSummary]:
    """Every form of the organisation, in any status."""
    return await queries.list_form_summaries(db, admin, paging)


@router.post("", status_code=201)
async def create_form(db: Database, admin: CurrentAdmin, body: FormInput) -> FormDetail:
    return await service.create_form(db, admin, body)


@router.get("/{id}")
async def get_form(db: Database, principal: CurrentUser, id: UUID) -> FormDetail:
    return await service.get_form(db, principal, id)


@router.put("/{id}")
async def update_form(db: Database, admin: CurrentAdmin, id: UUID, body: FormInput) -> FormDetail:
    return await service.update_form(db, admin, id, body)


@router.post("/{id}/publish")
async def publish_form(db: Database, admin: CurrentAdmin, id: UUID) -> FormDetail:
    return await service.publish_form(db, admin, id)
