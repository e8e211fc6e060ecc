"""Read access to forms."""

from typing import Any
from uuid import UUID

from sqlalchemy import ColumnElement, Select, and_, cast, exists, func, or_, true
from sqlalchemy.dialects.postgresql import JSONPATH, array
from sqlmodel import col, select
from sqlmodel.ext.asyncio.session import AsyncSession
from sqlmodel.sql.expression import SelectOfScalar

from crewmark.accounts.models import User
from crewmark.core.database import fetch_record, fetch_rows
from crewmark.core.errors import NotFoundError
from crewmark.core.pagination import Keyset, Page, PageRequest, fetch_page
from crewmark.core.principal import Principal, Role
from crewmark.core.schemas import Line, Ordinal
from crewmark.forms.definition import FieldType, FormDefinition, LinkEntity
from crewmark.forms.models import FormStatus, FormTemplate, FormVersion
from crewmark.forms.schemas import FormSummary, FormVersionSummary, PublishedForm

MAX_CACHED_DEFINITIONS = 500
REQUIRED_COURSES_PATH = 'lax $.fields.**.required_courses[*] ? (@.type() == "string")'
BY_TITLE = Keyset(FormTemplate.title, FormTemplate.id, value_types=tuple[Line, UUID])
LATEST_FIRST = Keyset(col(FormVersion.version), value_types=tuple[Ordinal], descending=True)
IS_CURRENT_VERSION = and_(
    col(FormVersion.template_id) == FormTemplate.id,
    col(FormVersion.version) == FormTemplate.version,
)

definition_cache: dict[tuple[UUID, UUID, int], FormDefinition] = {}


def select_organisation_forms(org_id: UUID) -> SelectOfScalar[FormTemplate]:
    return select(FormTemplate).where(FormTemplate.org_id == org_id)


def match_form_sites(principal: Principal) -> ColumnElement[bool]:
    """Match each `FormVersion` that applies to a site of `principal`."""
    if principal.role is Role.ADMIN:
        return true()
    form_sites = col(FormVersion.definition)["site_ids"]
    site_ids = array([str(site_id) for site_id in principal.site_ids] or [""])
    return or_(form_sites.astext == "[]", form_sites.has_any(site_ids))


def select_visible_forms(principal: Principal) -> SelectOfScalar[FormTemplate]:
    """Published forms that `principal` may fill in, joined to their current version."""
    return (
        select_organisation_forms(principal.org_id)
        .join(FormVersion, IS_CURRENT_VERSION)
        .where(
            FormTemplate.status == FormStatus.PUBLISHED,
            col(FormVersion.definition)["audience_roles"].has_key(principal.role.value),
            match_form_sites(principal),
        )
    )


async def list_published_forms(
    db: AsyncSession, principal: Principal, paging: PageRequest, site_id: UUID | None
) -> Page[PublishedForm]:
    definition = col(FormVersion.definition)
    statement = select_visible_forms(principal).with_only_columns(
        col(FormTemplate.id), col(FormTemplate.version), col(FormTemplate.status), definition
    )
    if site_id:
        form_sites = definition["site_ids"]
        statement = statement.where(
            or_(form_sites.astext == "[]", form_sites.has_key(str(site_id)))
        )
    return await fetch_page(db, statement, keyset=BY_TITLE, paging=paging, item_type=PublishedForm)


async def list_form_summaries(
    db: AsyncSession, admin: Principal, paging: PageRequest
) -> Page[FormSummary]:
    equipment_field = {"type": FieldType.RECORD_LINK, "link_entity": LinkEntity.EQUIPMENT}
    has_equipment_field = exists().where(
        IS_CURRENT_VERSION, col(FormVersion.definition)["fields"].contains([equipment_field])
    )
    names = FormSummary.model_fields.keys() & FormTemplate.model_fields.keys()
    statement = select_organisation_forms(admin.org_id).with_only_columns(
        *(getattr(FormTemplate, name) for name in sorted(names)),
        has_equipment_field.label("has_equipment_field"),
    )
    return await fetch_page(db, statement, keyset=BY_TITLE, paging=paging, item_type=FormSummary)


async def fetch_required_course_names(
    db: AsyncSession, org_id: UUID, *conditions: ColumnElement[bool]
) -> list[str]:
    """The courses that record links require, in the published versions that meet `conditions`."""
    names = func.jsonb_path_query(FormVersion.definition, cast(REQUIRED_COURSES_PATH, JSONPATH))
    statement = (
        select(names)
        .join_from(FormVersion, FormTemplate, col(FormTemplate.id) == FormVersion.template_id)
        .where(col(FormTemplate.org_id) == org_id, *conditions)
        .distinct()
    )
    return [name for (name,) in await fetch_rows(db, statement)]


async def list_form_versions(
    db: AsyncSession, admin: Principal, form_id: UUID, paging: PageRequest
) -> Page[FormVersionSummary]:
    await fetch_record(
        db, select_organisation_forms(admin.org_id).where(FormTemplate.id == form_id)
    )
    statement: Select[*tuple[Any, ...]] = (
        select(
            col(FormVersion.version),
            col(FormVersion.definition)["title"].astext.label("title"),
            col(FormVersion.published_at),
            col(User.name).label("published_by_name"),
        )
        .join(User, col(User.id) == FormVersion.published_by)
        .where(FormVersion.template_id == form_id)
    )
    return await fetch_page(
        db, statement, keyset=LATEST_FIRST, paging=paging, item_type=FormVersionSummary
    )


async def get_form_definition(
    db: AsyncSession, *, org_id: UUID, template_id: UUID, version: int
) -> FormDefinition:
    """Published versions are immutable, so each process caches them. Do not mutate the result."""
    cache_key = (org_id, template_id, version)
    if cached := definition_cache.get(cache_key):
        return cached
    statement = (
        select(FormVersion.definition)
        .join(FormTemplate, col(FormTemplate.id) == FormVersion.template_id)
        .where(FormTemplate.org_id == org_id, FormTemplate.id == template_id)
        .where(FormVersion.version == version)
    )
    stored = (await db.exec(statement)).first()
    if stored is None:
        raise NotFoundError(f"form templateId={template_id} version={version}")
    if len(definition_cache) >= MAX_CACHED_DEFINITIONS:
        del definition_cache[next(iter(definition_cache))]
    definition_cache[cache_key] = FormDefinition.model_validate(stored)
    return definition_cache[cache_key]
