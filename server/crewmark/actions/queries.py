"""Lists, counts and details of corrective actions."""

from dataclasses import dataclass
from typing import Any
from uuid import UUID

from sqlalchemy import ColumnElement, Select, and_, func
from sqlalchemy.orm import aliased
from sqlmodel import col
from sqlmodel.ext.asyncio.session import AsyncSession

from crewmark.accounts.models import User
from crewmark.actions.models import Action, ActionStatus
from crewmark.actions.schemas import ActionCounts, ActionDetail, ActionSummary
from crewmark.actions.visibility import is_action_editor, select_visible_actions
from crewmark.core.clock import get_today
from crewmark.core.database import fetch_rows
from crewmark.core.errors import NotFoundError
from crewmark.core.pagination import Keyset, Page, PageRequest, fetch_page
from crewmark.core.principal import Principal
from crewmark.core.schemas import CalendarDate, Timestamp
from crewmark.equipment.models import Equipment
from crewmark.forms.models import FormTemplate
from crewmark.organisations.models import Site
from crewmark.submissions.models import Submission
from crewmark.submissions.visibility import select_visible_submissions

EARLIEST_DUE_FIRST = Keyset(Action.due_on, Action.id, value_types=tuple[CalendarDate, UUID])
LAST_CLOSED_FIRST = Keyset(
    Action.closed_at, Action.id, value_types=tuple[Timestamp, UUID], descending=True
)
IS_OPEN = col(Action.status) == ActionStatus.OPEN


@dataclass(frozen=True)
class ActionFilter:
    status: ActionStatus | None
    site_id: UUID | None
    assignee_id: UUID | None
    submission_id: UUID | None
    is_overdue: bool


def match_overdue(timezone: str) -> ColumnElement[bool]:
    return and_(IS_OPEN, col(Action.due_on) < get_today(timezone))


def select_summaries(principal: Principal) -> Select[*tuple[Any, ...]]:
    return (
        select_visible_actions(principal)
        .join(Site, col(Site.id) == Action.site_id)
        .join(User, col(User.id) == Action.assignee_id)
        .add_columns(
            col(Site.name).label("site_name"),
            col(User.name).label("assignee_name"),
            match_overdue(principal.timezone).label("is_overdue"),
        )
    )


async def list_actions(
    db: AsyncSession, principal: Principal, filters: ActionFilter, paging: PageRequest
) -> Page[ActionSummary]:
    statement = select_summaries(principal)
    for name in ("status", "site_id", "assignee_id", "submission_id"):
        if value := getattr(filters, name):
            statement = statement.where(getattr(Action, name) == value)
    if filters.is_overdue:
        statement = statement.where(match_overdue(principal.timezone))
    keyset = LAST_CLOSED_FIRST if filters.status is ActionStatus.CLOSED else EARLIEST_DUE_FIRST
    return await fetch_page(db, statement, keyset=keyset, paging=paging, item_type=ActionSummary)


async def count_actions(db: AsyncSession, principal: Principal) -> ActionCounts:
    is_overdue = match_overdue(principal.timezone)
    is_assigned = col(Action.assignee_id) == principal.id
    statement = select_visible_actions(principal).with_only_columns(
        func.count().label("open_count"),
        func.count().filter(is_overdue).label("overdue_count"),
        func.count().filter(is_assigned).label("assigned_count"),
        func.count().filter(is_assigned, is_overdue).label("assigned_overdue_count"),
    )
    return ActionCounts.model_validate((await fetch_rows(db, statement.where(IS_OPEN)))[0])


async def get_action(db: AsyncSession, principal: Principal, action_id: UUID) -> ActionDetail:
    creator, closer = aliased(User), aliased(User)
    form_title = (
        select_visible_submissions(principal)
        .join(FormTemplate, col(FormTemplate.id) == Submission.template_id)
        .where(Submission.id == Action.submission_id)
        .with_only_columns(col(FormTemplate.title))
    )
    statement = (
        select_summaries(principal)
        .join(creator, col(creator.id) == Action.creator_id)
        .outerjoin(closer, col(closer.id) == Action.closer_id)
        .outerjoin(Equipment, col(Equipment.id) == Action.equipment_id)
        .add_columns(
            col(creator.name).label("creator_name"),
            col(closer.name).label("closer_name"),
            col(Equipment.name).label("equipment_name"),
            col(Equipment.serial).label("equipment_serial"),
            form_title.scalar_subquery().label("form_title"),
        )
    )
    rows = await fetch_rows(db, statement.where(col(Action.id) == action_id))
    if not rows:
        raise NotFoundError("Action")
    row = rows[0]
    can_edit = row.status is ActionStatus.OPEN and is_action_editor(
        principal, site_id=row.site_id, creator_id=row.creator_id
    )
    return ActionDetail.model_validate({**row._asdict(), "can_edit": can_edit})
