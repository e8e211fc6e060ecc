"""Creating, editing and stopping schedules."""

from typing import Any
from uuid import UUID

from sqlalchemy import ARRAY, Select, String, any_, func, select, union_all
from sqlmodel import col
from sqlmodel.ext.asyncio.session import AsyncSession

from crewmark.accounts.models import User
from crewmark.core.clock import get_now
from crewmark.core.database import add_record, fetch_record, fetch_rows
from crewmark.core.errors import ConflictError, ForbiddenError
from crewmark.core.live_events import TargetType, announce_change
from crewmark.core.pagination import Keyset, Page, PageRequest, fetch_page
from crewmark.core.principal import Principal
from crewmark.core.schemas import Line
from crewmark.forms.models import FormStatus, FormTemplate
from crewmark.forms.queries import BY_TITLE, match_form_sites
from crewmark.organisations.models import Company
from crewmark.schedules import generation
from crewmark.schedules.assignments import select_schedulable_forms
from crewmark.schedules.input_checks import check_schedule_input, check_start_date
from crewmark.schedules.models import Schedule
from crewmark.schedules.schemas import SchedulableForm, ScheduleInput, ScheduleOutput
from crewmark.schedules.visibility import match_editable_schedules, select_visible_schedules

MAX_LISTED_NAMES = 3
RUNNING_FIRST = Keyset(
    col(Schedule.stopped_at).is_not(None),
    col(FormTemplate.title),
    col(Schedule.id),
    value_types=tuple[bool, Line, UUID],
)


def select_schedule_outputs(manager: Principal) -> Select[*tuple[Any, ...]]:
    people = select(col(User.name)).where(col(User.id) == any_(col(Schedule.user_ids)))
    company = select(col(Company.name)).where(col(Company.id) == Schedule.company_id)
    names = union_all(people.correlate(Schedule), company.correlate(Schedule))
    first_names = names.order_by("name").limit(MAX_LISTED_NAMES).scalar_subquery()
    return (
        select_visible_schedules(manager)
        .with_only_columns(
            *(getattr(Schedule, name) for name in ScheduleInput.model_fields),
            col(Schedule.id),
            col(Schedule.stopped_at),
            col(FormTemplate.title).label("form_title"),
            (col(FormTemplate.status) == FormStatus.RETIRED).label("is_form_retired"),
            func.array(first_names, type_=ARRAY(String)).label("assignee_names"),
            match_editable_schedules(manager).label("can_edit"),
        )
        .join_from(Schedule, FormTemplate, col(FormTemplate.id) == Schedule.form_id)
    )


async def list_schedules(
    db: AsyncSession, manager: Principal, form_id: UUID | None, paging: PageRequest
) -> Page[ScheduleOutput]:
    statement = select_schedule_outputs(manager)
    if form_id:
        statement = statement.where(col(Schedule.form_id) == form_id)
    return await fetch_page(
        db, statement, keyset=RUNNING_FIRST, paging=paging, item_type=ScheduleOutput
    )


async def list_schedulable_forms(
    db: AsyncSession, manager: Principal, paging: PageRequest
) -> Page[SchedulableForm]:
    statement = select_schedulable_forms(manager.org_id).where(match_form_sites(manager))
    return await fetch_page(
        db, statement, keyset=BY_TITLE, paging=paging, item_type=SchedulableForm
    )


async def get_schedule(db: AsyncSession, manager: Principal, schedule_id: UUID) -> ScheduleOutput:
    statement = select_schedule_outputs(manager).where(col(Schedule.id) == schedule_id)
    return ScheduleOutput.model_validate((await fetch_rows(db, statement))[0])


def announce_schedules(db: AsyncSession, org_id: UUID) -> None:
    """Names no record, because assignees cannot read schedules and must refetch all the same."""
    announce_change(db, org_id, TargetType.SCHEDULE)


def build_columns(body: ScheduleInput) -> dict[str, Any]:
    return body.model_dump() | {"recurrence": body.recurrence.model_dump(mode="json")}


async def lock_running_schedule(
    db: AsyncSession, manager: Principal, schedule_id: UUID
) -> Schedule:
    """Also stores the occurrences that are pending under the schedule's present settings."""
    statement = select_visible_schedules(manager).where(Schedule.id == schedule_id)
    schedule = await fetch_record(db, statement.with_for_update(key_share=True))
    if not (await get_schedule(db, manager, schedule_id)).can_edit:
        raise ForbiddenError("forbidden", f"schedule id={schedule_id} covers other sites")
    if schedule.stopped_at:
        raise ConflictError("schedule_stopped", f"schedule id={schedule_id} is stopped")
    await generation.generate_occurrences(db, schedule, manager.timezone, get_now())
    return schedule


async def create_schedule(
    db: AsyncSession, manager: Principal, body: ScheduleInput
) -> ScheduleOutput:
    check_start_date(manager, body)
    await check_schedule_input(db, manager, body)
    schedule = await add_record(db, Schedule(org_id=manager.org_id, **build_columns(body)))
    await generation.generate_occurrences(db, schedule, manager.timezone, get_now())
    announce_schedules(db, manager.org_id)
    return await get_schedule(db, manager, schedule.id)


async def update_schedule(
    db: AsyncSession, manager: Principal, schedule_id: UUID, body: ScheduleInput
) -> ScheduleOutput:
    """The change applies from the current period; earlier periods keep their occurrences."""
    schedule = await lock_running_schedule(db, manager, schedule_id)
    await check_schedule_input(db, manager, body)
    schedule.sqlmodel_update(build_columns(body))
    await generation.regenerate_current_period(db, schedule, manager.timezone, get_now())
    announce_schedules(db, manager.org_id)
    return await get_schedule(db, manager, schedule_id)


async def stop_schedule(db: AsyncSession, manager: Principal, schedule_id: UUID) -> ScheduleOutput:
    schedule = await lock_running_schedule(db, manager, schedule_id)
    schedule.stopped_at = get_now()
    await generation.delete_occurrences(
        db, schedule, schedule.stopped_at, generation.match_incomplete()
    )
    announce_schedules(db, manager.org_id)
    return await get_schedule(db, manager, schedule_id)
