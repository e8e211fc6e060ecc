"""Refuses a schedule that its assignees could not complete, or that its author may not make."""

from datetime import timedelta
from uuid import UUID

from sqlmodel import col
from sqlmodel.ext.asyncio.session import AsyncSession

from crewmark.accounts.models import User
from crewmark.core.clock import get_today
from crewmark.core.database import fetch_rows
from crewmark.core.errors import ForbiddenError, InvalidInputError
from crewmark.core.principal import Principal, Role
from crewmark.forms.models import FormTemplate
from crewmark.organisations.models import Company, CompanyKind
from crewmark.organisations.references import build_reference_error, check_site_ids
from crewmark.organisations.visibility import select_visible_companies
from crewmark.schedules.assignments import select_schedulable_forms
from crewmark.schedules.schemas import SchedulableForm, ScheduleInput
from crewmark.users.service import select_visible_colleagues

MAX_BACKDATING = timedelta(days=31)


def build_field_error(field: str, code: str, message: str) -> InvalidInputError:
    return InvalidInputError(code, message, fields={field: code})


def check_start_date(manager: Principal, body: ScheduleInput) -> None:
    if body.recurrence.starts_on < get_today(manager.timezone) - MAX_BACKDATING:
        message = f"startsOn is more than {MAX_BACKDATING.days} days ago"
        raise build_field_error("recurrence.startsOn", "start_too_early", message)


def check_assignee_sites(field: str, body: ScheduleInput, site_ids: list[UUID]) -> None:
    if body.site_ids and set(body.site_ids).isdisjoint(site_ids):
        message = f"{field} names an assignee who is at none of siteIds"
        raise build_field_error(field, "assignee_not_at_site", message)


async def check_assignees(
    db: AsyncSession, manager: Principal, body: ScheduleInput, form: SchedulableForm
) -> None:
    field = "role"
    roles: set[Role | None] = {body.role}
    if body.user_ids:
        colleagues = select_visible_colleagues(manager).where(col(User.id).in_(body.user_ids))
        users = (await db.exec(colleagues)).all()
        field, roles = "userIds", {user.role for user in users}
        if len(users) < len(body.user_ids):
            raise build_reference_error(field)
        for user in users:
            if user.role is not Role.ADMIN:
                check_assignee_sites(field, body, user.site_ids)
    elif body.company_id:
        field, roles = "companyId", {Role.VENDOR}
        vendors = select_visible_companies(manager).where(
            Company.id == body.company_id, Company.kind == CompanyKind.VENDOR
        )
        company = (await db.exec(vendors)).first()
        if company is None:
            raise build_reference_error(field)
        check_assignee_sites(field, body, company.vendor_site_ids)
    if not roles.issubset(form.audience_roles):
        message = f"{field} names a role outside the audienceRoles of formId={form.id}"
        raise build_field_error(field, "assignee_not_in_audience", message)


async def check_schedule_input(db: AsyncSession, manager: Principal, body: ScheduleInput) -> None:
    await check_site_ids(db, manager.org_id, body.site_ids)
    if manager.role is not Role.ADMIN and not body.site_ids:
        raise build_field_error("siteIds", "site_required", "a supervisor must give siteIds")
    if not all(map(manager.has_site, body.site_ids)):
        raise ForbiddenError("forbidden", "siteIds names a site of another supervisor")
    forms = select_schedulable_forms(manager.org_id).where(col(FormTemplate.id) == body.form_id)
    rows = await fetch_rows(db, forms)
    if not rows:
        raise build_reference_error("formId")
    form = SchedulableForm.model_validate(rows[0])
    if form.site_ids and not set(body.site_ids).issubset(form.site_ids):
        message = f"siteIds names a site that formId={form.id} does not apply to"
        raise build_field_error("siteIds", "form_not_at_site", message)
    await check_assignees(db, manager, body, form)
