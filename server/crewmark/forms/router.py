from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query

from crewmark.accounts.dependencies import CurrentAdmin, CurrentUser
from crewmark.audit.models import AuditResource, AuditVerb
from crewmark.audit.recording import record_audit_entry
from crewmark.core.database import Database
from crewmark.core.language import RequestLanguage
from crewmark.core.pagination import Page, Paging
from crewmark.core.schemas import Ordinal
from crewmark.forms import queries, service
from crewmark.forms.definition import FormDefinition
from crewmark.forms.schemas import (
    FormCopyInput,
    FormDetail,
    FormInput,
    FormSummary,
    FormVersionSummary,
    PublishedForm,
    StarterForm,
)
from crewmark.forms.starters.library import STARTER_FORMS
from crewmark.forms.starters.translation import translate_starter_form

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


@router.get("/starters")
async def list_starter_forms(_: CurrentAdmin, language: RequestLanguage) -> Page[StarterForm]:
    """Ready-made definitions, each a body that `POST /forms` accepts."""
    forms = [translate_starter_form(form, language) for form in STARTER_FORMS]
    return Page(items=forms, next_cursor=None)


@router.post("", status_code=201)
async def create_form(db: Database, admin: CurrentAdmin, body: FormInput) -> FormDetail:
    form = await service.create_form(db, admin, body)
    record_audit_entry(db, admin, AuditResource.FORM, AuditVerb.CREATED, form.title)
    return form


@router.get("/{id}")
async def get_form(db: Database, principal: CurrentUser, id: UUID) -> FormDetail:
    return await service.get_form(db, principal, id)


@router.put("/{id}")
async def update_form(db: Database, admin: CurrentAdmin, id: UUID, body: FormInput) -> FormDetail:
    return await service.update_form(db, admin, id, body)


@router.post("/{id}/publish")
async def publish_form(
    db: Database,
    admin: CurrentAdmin,
    id: UUID,
    draft_revision: Annotated[Ordinal | None, Query(alias="draftRevision")] = None,
) -> FormDetail:
    """With `draftRevision`, publishing a draft that has changed since is a 409."""
    form = await service.publish_form(db, admin, id, draft_revision)
    record_audit_entry(db, admin, AuditResource.FORM, AuditVerb.PUBLISHED, form.title)
    return form


@router.post("/{id}/duplicate", status_code=201)
async def duplicate_form(
    db: Database, admin: CurrentAdmin, id: UUID, body: FormCopyInput
) -> FormDetail:
    form = await service.duplicate_form(db, admin, id, body.title)
    record_audit_entry(db, admin, AuditResource.FORM, AuditVerb.CREATED, form.title)
    return form


@router.post("/{id}/retire")
async def retire_form(db: Database, admin: CurrentAdmin, id: UUID) -> FormDetail:
    form = await service.set_form_retired(db, admin, id, is_retired=True)
    record_audit_entry(db, admin, AuditResource.FORM, AuditVerb.DEACTIVATED, form.title)
    return form


@router.post("/{id}/restore")
async def restore_form(db: Database, admin: CurrentAdmin, id: UUID) -> FormDetail:
    form = await service.set_form_retired(db, admin, id, is_retired=False)
    record_audit_entry(db, admin, AuditResource.FORM, AuditVerb.RESTORED, form.title)
    return form


@router.get("/{id}/versions")
async def list_form_versions(
    db: Database, admin: CurrentAdmin, id: UUID, paging: Paging
) -> Page[FormVersionSummary]:
    return await queries.list_form_versions(db, admin, id, paging)


@router.get("/{id}/versions/{version}")
async def get_form_version(
    db: Database, admin: CurrentAdmin, id: UUID, version: Ordinal
) -> FormDefinition:
    return await queries.get_form_definition(
        db, org_id=admin.org_id, template_id=id, version=version
    )
