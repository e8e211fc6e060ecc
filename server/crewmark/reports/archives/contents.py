"""The reports that an audit archive holds, with the visibility of its requester."""

from dataclasses import replace

from sqlalchemy import ColumnElement, func, literal, or_
from sqlmodel import col

from crewmark.actions.models import Action
from crewmark.api_keys.dependencies import Reader
from crewmark.core.principal import Principal
from crewmark.organisations.references import COMPANY_SITE_IDS
from crewmark.reports.columns import Source
from crewmark.reports.date_ranges import Period
from crewmark.reports.models import Archive
from crewmark.reports.rows import Report
from crewmark.reports.schemas import ReportQuery
from crewmark.reports.service import build_report
from crewmark.reports.sources.acknowledgements import (
    build_acknowledgements_source,
    match_site_members,
)
from crewmark.reports.sources.actions import build_actions_source
from crewmark.reports.sources.people import build_training_source
from crewmark.reports.sources.submissions import build_submissions_source
from crewmark.roster.models import Employee
from crewmark.submissions.models import Submission


def build_archive_report(
    principal: Principal,
    source: Source,
    period: Period,
    is_at_site: ColumnElement[bool],
    *,
    end_column: str | None = None,
) -> Report:
    """With `end_column`, a row lasts from its date to that one, and must overlap `period`."""
    conditions = [is_at_site]
    if end_column:
        end = source.get_column(end_column)
        has_not_ended = Period(period.first_day, None).build_conditions(end, principal.timezone)
        conditions.append(or_(end.expression.is_(None), *has_not_ended))
        period = Period(None, period.last_day)
    query = ReportQuery(source="archive", date_from=period.first_day, date_to=period.last_day)
    return build_report(
        principal, replace(source, statement=source.statement.where(*conditions)), query
    )


def build_submissions_report(principal: Principal, archive: Archive) -> Report:
    source = build_submissions_source(Reader(principal, is_api_key=False))
    period = Period(archive.date_from, archive.date_to)
    return build_archive_report(
        principal, source, period, col(Submission.site_id) == archive.site_id
    )


def build_csv_reports(principal: Principal, archive: Archive) -> dict[str, Report]:
    """By file stem. Training, acknowledgements and actions include what carried into the period."""
    reader = Reader(principal, is_api_key=False)
    period, site_id = Period(archive.date_from, archive.date_to), archive.site_id
    is_site_holder = or_(
        col(Employee.site_id) == site_id, literal(site_id) == func.any(COMPANY_SITE_IDS)
    )
    return {
        "submissions": build_submissions_report(principal, archive),
        "training": build_archive_report(
            principal,
            build_training_source(reader),
            period,
            is_site_holder,
            end_column="expiresOn",
        ),
        "acknowledgements": build_archive_report(
            principal,
            build_acknowledgements_source(reader),
            Period(None, period.last_day),
            match_site_members(site_id),
        ),
        "actions": build_archive_report(
            principal,
            build_actions_source(reader),
            period,
            col(Action.site_id) == site_id,
            end_column="closedAt",
        ),
    }
