"""Editing and publishing forms."""

from typing import Any
from uuid import UUID

from sqlalchemy import column, table, update
from sqlmodel.ext.asyncio.session import AsyncSession

from crewmark.core.clock import get_now
from crewmark.core.database import add_record, fetch_record
from crewmark.core.errors import ConflictError
from crewmark.core.live_events import TargetType, announce_change
from crewmark.core.principal import Principal, Role
from crewmark.forms.definition import FormDefinition
from crewmark.forms.models import FormStatus, FormTemplate, FormVersion
from crewmark.forms.publish_checks import check_publishable
from crewmark.forms.queries import (
    get_form_definition,
    select_organisation_forms,
    select_visible_forms,
)
from crewmark.forms.schemas import FormDetail, FormInput
from crewmark.organisations.references import check_site_ids

# Not the model, because the submissions domain imports this one.
SUBMISSIONS = table("submissions", column("template_id"), column("confidential"))


def serialise_definition(definition: FormDefinition) -> dict[str, Any]:
    return definition.model_dump(mode="json", include=set(FormDefinition.model_fields))


def build_form_detail(template: FormTemplate, definition: dict[str, Any]) -> FormDetail:
    return FormDetail.model_validate({**template.model_dump(), **definition})


async def lock_form(db: AsyncSession, admin: Principal, form_id: UUID) -> FormTemplate:
    statement = select_organisation_forms(admin.org_id).where(FormTemplate.id == form_id)
    return await fetch_record(db, statement.with_for_update(key_share=True))


def check_draft_revision(template: FormTemplate, draft_revision: int | None) -> None:
    if draft_revision not in (None, template.draft_revision):
        raise ConflictError(
            "stale_draft",
            f"draftRevision={draft_revision} is not the stored {template.draft_revision}",
        )


def announce_availability(db: AsyncSession, template: FormTemplate) -> None:
    """Names no record, so that the event also reaches the users who have just lost the form."""
    announce_change(db, template.org_id, TargetType.FORM)


async def get_form(db: AsyncSession, principal: Principal, form_id: UUID) -> FormDetail:
    if principal.role is Role.ADMIN:
        statement = select_organisation_forms(principal.org_id)
        template = await fetch_record(db, statement.where(FormTemplate.id == form_id))
        return build_form_detail(template, template.draft)
    statement = select_visible_forms(principal)
    template = await fetch_record(db, statement.where(FormTemplate.id == form_id))
    definition = await get_form_definition(
        db, org_id=principal.org_id, template_id=form_id, version=template.version
    )
    return build_form_detail(template, serialise_definition(definition))


async def create_form(db: AsyncSession, admin: Principal, body: FormDefinition) -> FormDetail:
    await check_site_ids(db, admin.org_id, body.site_ids)
    template = FormTemplate(org_id=admin.org_id, title=body.title, draft=serialise_definition(body))
    await add_record(db, template)
    announce_change(db, admin.org_id, TargetType.FORM, template.id)
    return build_form_detail(template, template.draft)


async def update_form(
    db: AsyncSession, admin: Principal, form_id: UUID, body: FormInput
) -> FormDetail:
    template = await lock_form(db, admin, form_id)
    check_draft_revision(template, body.draft_revision)
    await check_site_ids(db, admin.org_id, body.site_ids)
    template.draft = serialise_definition(body)
    template.draft_revision += 1
    template.has_unpublished_changes = True
    template.updated_at = get_now()
    if template.version == 0:
        template.title = body.title
    return build_form_detail(template, template.draft)


async def duplicate_form(
    db: AsyncSession, admin: Principal, form_id: UUID, title: str
) -> FormDetail:
    source = await get_form(db, admin, form_id)
    return await create_form(db, admin, source.model_copy(update={"title": title}))


async def retain_confidentiality(db: AsyncSession, template: FormTemplate) -> None:
    """Store the flag on the submissions that only `template.confidential` has covered so far."""
    await db.exec(
        update(SUBMISSIONS)
        .where(SUBMISSIONS.c.template_id == template.id, SUBMISSIONS.c.confidential.is_(False))
        .values(confidential=True)
    )


async def publish_form(
    db: AsyncSession, admin: Principal, form_id: UUID, draft_revision: int | None = None
) -> FormDetail:
    template = await lock_form(db, admin, form_id)
    check_draft_revision(template, draft_revision)
    definition = FormDefinition.model_validate(template.draft)
    check_publishable(definition)
    if template.confidential and not definition.confidential:
        await retain_confidentiality(db, template)
    template.version += 1
    template.status = FormStatus.PUBLISHED
    template.title = definition.title
    template.confidential = definition.confidential
    template.has_unpublished_changes = False
    template.updated_at = get_now()
    version = FormVersion(
        template_id=template.id,
        version=template.version,
        definition=template.draft,
        published_by=admin.id,
    )
    await add_record(db, version)
    announce_availability(db, template)
    return build_form_detail(template, template.draft)


async def set_form_retired(
    db: AsyncSession, admin: Principal, form_id: UUID, *, is_retired: bool
) -> FormDetail:
    template = await lock_form(db, admin, form_id)
    if (template.status is FormStatus.RETIRED) == is_retired:
        raise ConflictError("form_status_changed", f"the form has status={template.status}")
    restored_status = FormStatus.PUBLISHED if template.version else FormStatus.DRAFT
    template.status = FormStatus.RETIRED if is_retired else restored_status
    template.updated_at = get_now()
    announce_availability(db, template)
    return build_form_detail(template, template.draft)
