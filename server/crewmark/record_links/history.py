"""Everything that is linked to an equipment item, as one list, newest first."""

from collections.abc import Callable
from dataclasses import dataclass
from typing import Any
from uuid import UUID

from sqlalchemy import Select, literal, select, tuple_
from sqlmodel import col
from sqlmodel.ext.asyncio.session import AsyncSession

from crewmark.accounts.models import User
from crewmark.actions.models import Action
from crewmark.actions.visibility import select_visible_actions
from crewmark.core.pagination import Keyset, Page, PageRequest, fetch_page
from crewmark.core.principal import Principal
from crewmark.core.schemas import ApiModel
from crewmark.device_events.queries import fetch_event_pages
from crewmark.device_events.timeline import create_keyset, merge_pages
from crewmark.equipment.models import Inspection, ServiceChange
from crewmark.equipment.service import get_visible_item
from crewmark.forms.models import FormTemplate
from crewmark.record_links.history_schemas import (
    EquipmentActionEntry,
    EquipmentHistory,
    EquipmentHistoryKind,
    InspectionEntry,
    LinkingSubmissionEntry,
    ServiceChangeEntry,
)
from crewmark.submissions.models import Submission, SubmissionLink
from crewmark.submissions.visibility import select_visible_submissions

Statement = Select[*tuple[Any, ...]]


def select_submitters(principal: Principal) -> Statement:
    return (
        select_visible_submissions(principal)
        .join(User, col(User.id) == Submission.user_id)
        .with_only_columns(col(User.name).label("user_name"))
    )


def select_inspections(principal: Principal, item_id: UUID) -> Statement:
    """Whoever sees the item sees that it passed or failed, even without the submission."""
    submitter = select_submitters(principal).where(col(Submission.id) == Inspection.submission_id)
    return select(
        col(Inspection.submission_id).label("id"),
        col(Inspection.inspected_at).label("at"),
        col(Inspection.failed),
        submitter.scalar_subquery().label("user_name"),
    ).where(col(Inspection.equipment_id) == item_id)


def select_other_submissions(principal: Principal, item_id: UUID) -> Statement:
    inspections = select(col(Inspection.submission_id)).where(
        col(Inspection.equipment_id) == item_id,
        col(Inspection.submission_id) == SubmissionLink.submission_id,
    )
    links = select(col(SubmissionLink.submission_id), col(SubmissionLink.revision)).where(
        col(SubmissionLink.record_id) == item_id, ~inspections.exists()
    )
    return (
        select_submitters(principal)
        .join(FormTemplate, col(FormTemplate.id) == Submission.template_id)
        .add_columns(
            col(Submission.id), col(Submission.submitted_at).label("at"), col(FormTemplate.title)
        )
        .where(tuple_(col(Submission.id), col(Submission.revision)).in_(links))
    )


def select_actions(principal: Principal, item_id: UUID) -> Statement:
    return (
        select_visible_actions(principal)
        .where(Action.equipment_id == item_id)
        .with_only_columns(
            col(Action.id),
            col(Action.created_at).label("at"),
            col(Action.description),
            col(Action.status),
        )
    )


def select_service_changes(_principal: Principal, item_id: UUID) -> Statement:
    return (
        select(ServiceChange, col(User.name).label("user_name"))
        .join(User, col(User.id) == ServiceChange.user_id)
        .where(col(ServiceChange.equipment_id) == item_id)
    )


@dataclass(frozen=True)
class HistorySource:
    select_entries: Callable[[Principal, UUID], Statement]
    keyset: Keyset
    entry_type: type[ApiModel]


SOURCES = {
    EquipmentHistoryKind.INSPECTION: HistorySource(
        select_inspections,
        create_keyset(Inspection.inspected_at, Inspection.submission_id),
        InspectionEntry,
    ),
    EquipmentHistoryKind.SUBMISSION: HistorySource(
        select_other_submissions,
        create_keyset(Submission.submitted_at, Submission.id),
        LinkingSubmissionEntry,
    ),
    EquipmentHistoryKind.ACTION: HistorySource(
        select_actions, create_keyset(Action.created_at, Action.id), EquipmentActionEntry
    ),
    EquipmentHistoryKind.SERVICE_CHANGE: HistorySource(
        select_service_changes,
        create_keyset(ServiceChange.at, ServiceChange.id),
        ServiceChangeEntry,
    ),
}


async def list_history(
    db: AsyncSession,
    principal: Principal,
    item_id: UUID,
    paging: PageRequest,
    only_kind: EquipmentHistoryKind | None,
) -> EquipmentHistory:
    await get_visible_item(db, principal, item_id)
    pages: list[Page[Any]] = []
    for kind, source in SOURCES.items():
        if only_kind in (None, kind):
            entries = source.select_entries(principal, item_id)
            statement = entries.add_columns(literal(kind.value).label("kind"))
            pages.append(
                await fetch_page(
                    db, statement, keyset=source.keyset, paging=paging, item_type=source.entry_type
                )
            )
    if only_kind in (None, EquipmentHistoryKind.DEVICE_EVENT):
        pages += await fetch_event_pages(db, "equipment_id", item_id, paging)
    return EquipmentHistory(**merge_pages(pages, paging))
