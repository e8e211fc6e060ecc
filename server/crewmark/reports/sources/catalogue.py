"""Finds a report's source: an entity by its name, or a form by its id."""

from collections.abc import Callable
from uuid import UUID

from sqlmodel import col
from sqlmodel.ext.asyncio.session import AsyncSession

from crewmark.api_keys.dependencies import Reader
from crewmark.core.database import fetch_rows
from crewmark.core.errors import ForbiddenError, InvalidInputError
from crewmark.core.language import Language
from crewmark.core.principal import MANAGER_ROLES, Role
from crewmark.forms.models import FormTemplate
from crewmark.forms.value_rules import is_uuid
from crewmark.reports.columns import Source
from crewmark.reports.filters import OPERATORS
from crewmark.reports.names import get_column_name, get_option_names
from crewmark.reports.schemas import Entity, ReportColumn, ReportSource, ReportSourceDetail
from crewmark.reports.sources.acknowledgements import build_acknowledgements_source
from crewmark.reports.sources.actions import build_actions_source
from crewmark.reports.sources.equipment import build_device_events_source, build_equipment_source
from crewmark.reports.sources.people import (
    build_companies_source,
    build_employees_source,
    build_training_source,
)
from crewmark.reports.sources.schedules import build_scheduled_forms_source
from crewmark.reports.sources.submissions import build_submissions_source, load_form_source
from crewmark.reports.visibility import select_reportable_forms

SOURCE_BUILDERS: dict[Entity, Callable[[Reader], Source]] = {
    Entity.SUBMISSIONS: build_submissions_source,
    Entity.EMPLOYEES: build_employees_source,
    Entity.TRAINING: build_training_source,
    Entity.EQUIPMENT: build_equipment_source,
    Entity.COMPANIES: build_companies_source,
    Entity.ACTIONS: build_actions_source,
    Entity.ACKNOWLEDGEMENTS: build_acknowledgements_source,
    Entity.SCHEDULED_FORMS: build_scheduled_forms_source,
    Entity.DEVICE_EVENTS: build_device_events_source,
}


def list_entities(role: Role) -> list[Entity]:
    return list(Entity) if role in MANAGER_ROLES else [Entity.SUBMISSIONS]


async def load_source(db: AsyncSession, reader: Reader, source_id: str) -> Source:
    if is_uuid(source_id):
        return await load_form_source(db, reader, UUID(source_id))
    if source_id not in list(Entity):
        raise InvalidInputError(
            "unknown_source", f"unknown source {source_id!r}", fields={"source": "unknown_source"}
        )
    entity, principal = Entity(source_id), reader.principal
    if entity not in list_entities(principal.role):
        raise ForbiddenError("forbidden", f"role={principal.role} cannot read source={entity}")
    return SOURCE_BUILDERS[entity](reader)


async def list_sources(db: AsyncSession, reader: Reader) -> list[ReportSource]:
    title = col(FormTemplate.title)
    forms = select_reportable_forms(reader).with_only_columns(col(FormTemplate.id), title)
    rows = await fetch_rows(db, forms.order_by(title))
    return [
        *(ReportSource(id=str(row.id), title=row.title) for row in rows),
        *(ReportSource(id=entity, title=None) for entity in list_entities(reader.principal.role)),
    ]


async def describe_source(
    db: AsyncSession, reader: Reader, source_id: str, language: Language
) -> ReportSourceDetail:
    source = await load_source(db, reader, source_id)
    columns = [
        ReportColumn(
            key=column.key,
            type=column.type,
            name=get_column_name(column, language),
            label=column.label,
            unit=column.unit,
            operators=OPERATORS[column.type],
            options=list(column.options),
            option_names=get_option_names(column, language),
            flagged_options=list(column.flagged_options),
            unscored_options=list(column.unscored_options),
            is_groupable=column.is_groupable,
            is_repeated=column.is_repeated,
        )
        for column in source.columns
    ]
    return ReportSourceDetail(
        id=source_id, title=source.title, columns=columns, date_column=source.date_column
    )
