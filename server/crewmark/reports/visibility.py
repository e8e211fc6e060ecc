"""Who may read saved reports, archives and the forms that reports can use."""

from sqlalchemy import false, not_, or_, true
from sqlmodel import col, select
from sqlmodel.sql.expression import SelectOfScalar

from crewmark.api_keys.dependencies import Reader
from crewmark.core.principal import MANAGER_ROLES, Principal, Role
from crewmark.forms.models import FormTemplate
from crewmark.forms.queries import select_organisation_forms, select_visible_forms
from crewmark.reports.models import Archive, SavedReport
from crewmark.submissions.models import Submission
from crewmark.submissions.visibility import IS_CONFIDENTIAL, select_visible_submissions

REPORT_ROLES = (*MANAGER_ROLES, Role.CLIENT)


def select_visible_reports(principal: Principal) -> SelectOfScalar[SavedReport]:
    conditions = {
        Role.ADMIN: true(),
        Role.SUPERVISOR: col(SavedReport.shared_with_supervisors),
        Role.CLIENT: col(SavedReport.shared_client_ids).bool_op("@>")([principal.company_id]),
    }
    return select(SavedReport).where(
        SavedReport.org_id == principal.org_id, conditions.get(principal.role, false())
    )


def select_visible_archives(principal: Principal) -> SelectOfScalar[Archive]:
    """An archive holds what its requester could read, so only they and admins may open it."""
    statement = select(Archive).where(Archive.org_id == principal.org_id)
    if principal.role is Role.ADMIN:
        return statement
    return statement.where(
        Archive.requester_id == principal.id,
        principal.match_sites(Archive.site_id) if principal.role in MANAGER_ROLES else false(),
    )


def select_readable_submissions(reader: Reader) -> SelectOfScalar[Submission]:
    statement = select_visible_submissions(reader.principal)
    return statement.where(not_(IS_CONFIDENTIAL)) if reader.is_api_key else statement


def select_reportable_forms(reader: Reader) -> SelectOfScalar[FormTemplate]:
    """Published forms that the reader fills in, has submissions of or has a shared report on."""
    principal = reader.principal
    statement = select_organisation_forms(principal.org_id).where(FormTemplate.version > 0)
    if reader.is_api_key or principal.role is Role.CLIENT:
        statement = statement.where(not_(col(FormTemplate.confidential)))
    if principal.role is Role.ADMIN:
        return statement
    form_id = col(FormTemplate.id)
    return statement.where(
        or_(
            form_id.in_(select_visible_forms(principal).with_only_columns(form_id).correlate(None)),
            select_visible_submissions(principal).where(Submission.template_id == form_id).exists(),
            select_visible_reports(principal).where(SavedReport.form_id == form_id).exists(),
        )
    )
