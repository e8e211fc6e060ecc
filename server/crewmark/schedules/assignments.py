"""Decides who owes a scheduled form, and at which sites."""

from dataclasses import dataclass
from typing import Any
from uuid import UUID

from sqlalchemy import ColumnElement, Select, any_, or_, select
from sqlmodel import col
from sqlmodel.ext.asyncio.session import AsyncSession

from crewmark.accounts.models import User
from crewmark.accounts.principals import SELECT_ACTIVE_PRINCIPALS, build_principal
from crewmark.core.database import fetch_rows
from crewmark.core.principal import Principal, Role
from crewmark.forms.models import FormStatus, FormTemplate, FormVersion
from crewmark.forms.queries import IS_CURRENT_VERSION
from crewmark.organisations.models import Site
from crewmark.schedules.models import Schedule
from crewmark.schedules.schemas import SchedulableForm


def select_schedulable_forms(org_id: UUID) -> Select[*tuple[Any, ...]]:
    definition = col(FormVersion.definition)
    return (
        select(
            col(FormTemplate.id),
            col(FormTemplate.title),
            definition["site_ids"].label("site_ids"),
            definition["audience_roles"].label("audience_roles"),
        )
        .join_from(FormTemplate, FormVersion, IS_CURRENT_VERSION)
        .where(col(FormTemplate.org_id) == org_id, col(FormTemplate.status) == FormStatus.PUBLISHED)
    )


@dataclass(frozen=True)
class AssignmentScope:
    """The published forms and active sites of an organisation. Sites are in name order."""

    forms: dict[UUID, SchedulableForm]
    site_ranks: dict[UUID, int]

    def find_assigned_sites(self, schedule: Schedule, assignee: Principal) -> list[UUID]:
        """Return the sites of `schedule` at which `assignee` may fill in its form."""
        form = self.forms.get(schedule.form_id)
        if form is None or assignee.role not in form.audience_roles:
            return []
        site_ids = set(self.site_ranks if assignee.role is Role.ADMIN else assignee.site_ids)
        for restriction in (schedule.site_ids, form.site_ids):
            if restriction:
                site_ids.intersection_update(restriction)
        return sorted(site_ids & self.site_ranks.keys(), key=self.site_ranks.__getitem__)


async def load_scope(db: AsyncSession, org_id: UUID, form_ids: list[UUID]) -> AssignmentScope:
    forms = select_schedulable_forms(org_id).where(col(FormTemplate.id).in_(form_ids))
    sites = select(col(Site.id)).where(col(Site.org_id) == org_id, col(Site.active))
    site_rows = await fetch_rows(db, sites.order_by(col(Site.name)))
    return AssignmentScope(
        forms={row.id: SchedulableForm.model_validate(row) for row in await fetch_rows(db, forms)},
        site_ranks={row.id: rank for rank, row in enumerate(site_rows)},
    )


def match_assignees() -> ColumnElement[bool]:
    """The join condition between a `Schedule` and each `User` that it names."""
    return (col(User.org_id) == Schedule.org_id) & or_(
        col(User.id) == any_(col(Schedule.user_ids)),
        col(User.role) == Schedule.role,
        col(User.company_id) == Schedule.company_id,
    )


async def load_assignments(db: AsyncSession, schedule: Schedule) -> dict[UUID, list[UUID]]:
    """Return the sites of each assignee who has any, by user id."""
    scope = await load_scope(db, schedule.org_id, [schedule.form_id])
    statement = SELECT_ACTIVE_PRINCIPALS.join(Schedule, match_assignees()).where(
        col(Schedule.id) == schedule.id
    )
    return {
        row.id: site_ids
        for row in await fetch_rows(db, statement)
        if (site_ids := scope.find_assigned_sites(schedule, build_principal(row)))
    }
